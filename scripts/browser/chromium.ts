import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

/** Left to itself, Chromium calls Google's hosts at every start. */
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function chromiumOnPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.map((folder) => join(folder, 'chromium')).find((file) => existsSync(file));
}

/** A headless Chromium, which the caller closes. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || chromiumOnPath();
  if (!executablePath) {
    throw new Error('Found no chromium on PATH. Install it, or set CHROMIUM_PATH to its program.');
  }
  return chromium.launch({ executablePath, args: QUIET_FLAGS });
}
