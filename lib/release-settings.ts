import { z } from 'zod';

// The routes are appended to the address, which a query or a fragment would break. A password in it
// would ship inside the app.
const askUrlSchema = z.url({ protocol: /^https$/ }).regex(/^https:\/\/[^?#@]+$/);

/** The address of the Ask server that a release build talks to. */
export function parseAskUrl(value: string | undefined): string {
  const result = askUrlSchema.safeParse(value?.trim());
  if (!result.success) {
    throw new Error(
      'Set EXPO_PUBLIC_ASK_URL to the HTTPS address of the Ask server, such as https://ask.example.com, with no query or password.',
    );
  }
  return result.data;
}
