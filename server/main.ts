import { createApp } from './app';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await createApp(settings, process.stdout);
  // Closing lets the questions in flight finish, so a deployment fails none of them.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: unknown) => {
  console.error('The server cannot start.');
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
