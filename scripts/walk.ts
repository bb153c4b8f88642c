/** A new user's first day in Chromium, through the dev entry. */
import assert from 'node:assert/strict';

import { pairForDate } from '../lib/calendar/count';
import { itemAt } from '../lib/item-at';
import { scenarioFor } from '../lib/practice/scenarios';
import { withDevServer } from './browser/dev-server';
import { openPreview } from './browser/preview';

const DATE = '2026-01-02';

void withDevServer(async (browser, url) => {
  const app = await openPreview(browser, url, { viewport: { width: 375, height: 667 } });
  const choice = itemAt(scenarioFor(pairForDate(DATE)).choices, 1);

  await app.tap('Next');
  await app.tap('Next');
  await app.type('Birth date', '2000-01-01');
  await app.tap('Begin');
  await app.see('Go to date');
  await app.setDate(DATE);
  await app.see('6 Xochitl');

  const button = await app.control('Today’s scenario').boundingBox();
  const tabs = await app.control('Star').boundingBox();
  assert(button && tabs && button.y + button.height <= tabs.y, 'The main button is below the fold');

  await app.tap(/^Correlation/);
  await app.see('13 August 1521');
  await app.tap('Close');

  await app.tap(/^Your birth sign/);
  await app.see('11 Ehecatl');
  await app.back();

  await app.tap('Today’s scenario');
  await app.tap(choice.label);
  await app.see(choice.reflection);
  await app.tap('Return to Today');

  await app.tap('Ask about today');
  await app.tap('Send');
  await app.tap('Agree and send');
  await app.see('Show the whole');

  await app.page.goto(url);
  await app.tap('Star');
  await app.see(choice.label);

  assert.deepEqual(await app.close(), []);
  console.log('The walk passed.');
});
