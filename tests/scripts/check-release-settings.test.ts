import { spawnSync } from 'node:child_process';
import path from 'node:path';

function check(askUrl?: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/check-release-settings.ts'], {
    cwd: path.join(__dirname, '..', '..'),
    env: { NODE_ENV: 'production', EXPO_PUBLIC_ASK_URL: askUrl },
    encoding: 'utf8',
  });
}

test('a release build stops without the server’s address', () => {
  expect(check()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_ASK_URL'),
  });
});

test('a release build goes on with an HTTPS address', () => {
  expect(check('https://ask.example.com').status).toBe(0);
});
