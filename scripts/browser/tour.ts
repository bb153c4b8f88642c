import { pairForDate } from '../../lib/calendar/count';
import { itemAt } from '../../lib/item-at';
import { scenarioFor } from '../../lib/practice/scenarios';
import type { Preview } from './preview';

interface Camera extends Preview {
  capture(name: string, scrollTo?: string | RegExp): Promise<void>;
}

const DATE = '2026-01-16';

async function onboarding({ tap, type, setDate, capture }: Camera) {
  await setDate(DATE);
  await capture('onboarding-count');
  await tap('Next');
  await capture('onboarding-correlation');
  await tap('Next');
  await capture('onboarding-birth');
  await type('Birth date', '2099-01-01');
  await tap('Begin');
  await capture('onboarding-birth-error');
  await tap('Clear these details');
  await tap('Begin');
}

async function today({ page, tap, type, back, capture }: Camera) {
  await capture('today');
  await capture('today-reading', /^Correlation/);
  await capture('today-depth', /of 260/);
  await capture('today-trecena', /^Trecena of/);
  await tap(/^Spence 1923.*362/);
  await capture('source-page');
  await back();
  await tap(/^Correlation/);
  await capture('sources');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1300);
  await capture('sources-books');
  await tap('Close');
  await tap(/^The dial shows/);
  await capture('sign');
  await capture('sign-note', 'Citlali’s reading');
  await back();
  await tap('Go to date');
  await type('Day', '32');
  await type('Month', '8');
  await type('Year', '1521');
  await tap('Go');
  await capture('go-to-date-error');
  await type('Day', '23');
  await tap('Go');
  await capture('today-1521');
  await tap('Back to today');
  await tap(/^The guide/);
  await capture('guide');
  await tap(/Tezcatlipocas/);
  await capture('guide-note');
  await back();
  await back();
}

async function birthSign({ tap, type, back, capture }: Camera) {
  await tap(/^Your birth sign/);
  await capture('birth-sign-empty');
  await tap('Add birth details');
  await type('Birth date', '1956-09-22');
  await type('Birthplace (optional)', 'San Cristóbal de las Casas, Chiapas');
  await capture('birth-details');
  await tap('Save');
  await capture('birth-sign');
  await capture('birth-sign-more', 'Citlali’s reading');
  await tap(/^Why does another calendar/);
  await capture('other-counts');
  await back();
  await tap(/^Your pair returns/);
  await capture('today-birth-pair');
  await tap('Back to today');
}

async function practice({ tap, flip, back, capture }: Camera) {
  const { label } = itemAt(scenarioFor(pairForDate(DATE)).choices, 1);
  await tap('Star');
  await capture('star-empty');
  await tap('Open today’s scenario');
  await capture('scenario');
  await flip('writes: fail');
  await tap(label);
  await capture('scenario-not-saved', 'What do you do?');
  await flip('writes: succeed');
  await tap(label);
  await capture('scenario-answered');
  await tap('Return to Today');
  await capture('today-done');
  await tap('Star');
  await capture('star-first-day');
  await flip('history: a year');
  await capture('star-after-a-year');
  await tap('Wisdom');
  await capture('star-aspect-and-history', /^Resolve$/);
  await tap(/15 January 2026/);
  await capture('entry');
  await back();
}

async function ask({ tap, type, flip, see, back, capture }: Camera) {
  await tap('Ask');
  await capture('ask-empty');
  await tap('Past conversations');
  await capture('conversations-empty');
  await back();
  await flip('answers: delay');
  await tap('What does today mean?');
  await capture('ask-consent');
  await tap('Agree and send');
  await capture('ask-waiting');
  await see('AI-written answer');
  await capture('ask-answer');
  await capture('ask-quotation', 'Show the whole');
  await tap('New conversation');
  await flip('answers: refusal');
  await type('Your question', 'Will I be lucky this year?');
  await tap('Send');
  await capture('ask-refusal');
  await flip('answers: 429');
  await tap('Retry');
  await capture('ask-failed');
  await flip('network: offline');
  await tap('Retry');
  await capture('ask-offline');
  await flip('network: online');
  await flip('answers: answer');
  await tap('Retry');
  await capture('ask-prediction-note');
  await type('Your question', 'Why thirteen? '.repeat(37));
  await capture('ask-too-long');
  await tap('Past conversations');
  await capture('conversations');
  await back();
}

async function settings({ page, tap, flip, back, capture }: Camera) {
  await tap('Settings');
  await capture('settings');
  await flip('notifications: denied');
  await tap('Daily reminder');
  await capture('settings-notifications-denied');
  const chooser = page.waitForEvent('filechooser');
  await tap('Import a backup');
  await (await chooser).setFiles('package.json');
  await capture('settings-wrong-backup', /^Your data/);
  await tap('About Citlali');
  await capture('about');
  await tap('Privacy policy');
  await capture('privacy');
  await back();
  await tap('Terms of use');
  await capture('terms');
  await back();
  await back();
}

async function subscription({ tap, flip, back, capture }: Camera) {
  await flip('store: unreachable');
  await tap('See the monthly plan');
  await capture('plan-without-price');
  await back();
  await flip('store: reachable');
  await flip('subscription: expired');
  await tap('Star');
  await capture('paywall');
  await flip('purchase: refused');
  await tap('Subscribe');
  await capture('paywall-refused');
}

async function faults({ page, tap, flip, capture }: Camera) {
  await page.goto(new URL('/nowhere', page.url()).href);
  await capture('not-found', 'That link');
  await tap('Go to Today');
  await flip('subscription: trial');
  await flip('damage: practice');
  await tap('Star');
  await capture('star-damaged-year');
  await flip('damage: profile');
  await tap('Today');
  await capture('today-damaged-profile');
  await flip('corpus: crashes');
  await tap(/^The dial shows/);
  await capture('error');
}

/** Each part starts where the one before it ends. */
export const TOUR = [onboarding, today, birthSign, ask, practice, settings, subscription, faults];
