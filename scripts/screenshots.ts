/** Captures every screen and state on two phones, light and dark: npm run screenshots -- DIR */
import { join } from 'node:path';
import type { Browser } from 'playwright-core';

import { withDevServer } from './browser/dev-server';
import { openPreview } from './browser/preview';
import { TOUR } from './browser/tour';

const PHONES = [
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];
const THEMES = ['light', 'dark'] as const;
const SETTLE_MS = 700;
/** The dev panel's handle, and the badge with which Expo reports a crash in development. */
const HIDE_DEV_TOOLS = '[aria-label="Open the dev panel"], #error-toast { opacity: 0 }';

const folder = process.argv[2];
if (!folder) {
  console.error('Name a folder: npm run screenshots -- DIR');
  process.exit(2);
}

const captureAll = async (browser: Browser, url: string) => {
  for (const viewport of PHONES) {
    const tours = THEMES.map(async (colorScheme) => {
      const app = await openPreview(browser, url, { viewport, colorScheme, deviceScaleFactor: 2 });
      const subfolder = join(folder, `${viewport.width}x${viewport.height}-${colorScheme}`);
      let count = 0;

      async function capture(name: string, scrollTo?: string | RegExp) {
        if (scrollTo) await app.text(scrollTo).evaluate((element) => element.scrollIntoView());
        await app.page.waitForTimeout(SETTLE_MS);
        count += 1;
        const path = join(subfolder, `${String(count).padStart(2, '0')}-${name}.png`);
        await app.page.screenshot({ path, style: HIDE_DEV_TOOLS });
      }

      for (const part of TOUR) await part({ ...app, capture });
      await app.close();
      console.log(`${count} screenshots in ${subfolder}`);
    });
    await Promise.all(tours);
  }
};

void withDevServer(captureAll);
