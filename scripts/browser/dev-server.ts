import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser } from 'playwright-core';

import { freePort } from '../free-port';
import { launchChromium } from './chromium';

const START_SECONDS = 120;

async function waitUntilServing(url: string) {
  for (let second = 0; second < START_SECONDS; second += 1) {
    const [attempt] = await Promise.allSettled([fetch(`${url}/status`)]);
    if (attempt.status === 'fulfilled') return;
    await sleep(1000);
  }
  throw new Error(`The dev server did not start within ${START_SECONDS} seconds.`);
}

/** Runs the task with a Chromium and a dev server of its own, and stops both afterwards. */
export async function withDevServer(task: (browser: Browser, url: string) => Promise<void>) {
  const browser = await launchChromium();
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const server = spawn('expo', ['start', 'dev', '--localhost', '--port', String(port)], {
    // Without a server address, the dev entry answers with its stand-in.
    env: { ...process.env, CI: '1', EXPO_PUBLIC_ASK_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  try {
    await waitUntilServing(url);
    await task(browser, url);
  } finally {
    server.kill();
    await browser.close();
  }
}
