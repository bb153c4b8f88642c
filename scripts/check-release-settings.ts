/** Stops a release build that would have no server to ask. */
import { parseAskUrl } from '../lib/release-settings';

try {
  console.log(`Questions will go to ${parseAskUrl(process.env.EXPO_PUBLIC_ASK_URL)}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
