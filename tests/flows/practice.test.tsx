import { screen } from '@testing-library/react-native';

import { choicesOn, flip, heading, openApp, openTab, restartApp, tap } from '../support/app';
import {
  backupOf,
  HOUR,
  importInto,
  onboardedPhone,
  passTime,
  storedEntries,
  TODAY,
} from '../support/phone';

const [first, second] = choicesOn(TODAY);

test('check 5: choice 2 is saved with its aspect, reopens read-only, and is one row on the star', async () => {
  const phone = await onboardedPhone();
  await openApp(phone);
  await tap('Today’s scenario');
  await tap(second.label);
  expect(storedEntries(phone)).toMatchObject([
    { localDate: TODAY, choiceIndex: 1, aspect: second.aspect },
  ]);

  await tap('Return to Today');
  await tap('Today’s scenario · done');
  expect(screen.getByText(second.reflection)).toBeVisible();
  expect(screen.queryByRole('button', { name: first.label })).toBeNull();

  await tap('Return to Today');
  await openTab('Star');
  expect(screen.getAllByText('2 January 2026 · 6 Xochitl')).toHaveLength(1);
});

test('check 6: with no entries, Star shows the outline and the starter message', async () => {
  await openApp(await onboardedPhone(), '/star');
  expect(screen.getByRole('img', { name: 'An empty star outline' })).toBeVisible();
  expect(screen.getByText('Your star begins with your first choice.')).toBeVisible();
});

test('after a restart, a row of the history opens its entry', async () => {
  const phone = await onboardedPhone();
  await openApp(phone, '/scenario');
  await tap(first.label);
  await restartApp(phone, '/star');
  await tap(/2 January 2026/);
  expect(screen.getByText(first.reflection)).toBeVisible();
});

test('a screen reader hears the reflection', async () => {
  const phone = { ...(await onboardedPhone()), announce: jest.fn() };
  await openApp(phone, '/scenario');
  await tap(first.label);
  expect(phone.announce.mock.calls).toEqual([[first.reflection]]);
});

test('a failed write shows an error and no reflection', async () => {
  const phone = await onboardedPhone();
  await openApp(phone, '/scenario');
  await flip(phone, { writes: 'fail' });
  await tap(first.label);
  expect(screen.getByText(/Your choice could not be saved/)).toBeVisible();
  expect(screen.queryByText(first.reflection)).toBeNull();
});

test('a tap after midnight saves nothing and shows the new day', async () => {
  const phone = await onboardedPhone({ at: `${TODAY}T23:30` });
  await openApp(phone, '/scenario');
  passTime(phone, HOUR);
  await tap(first.label);
  expect(storedEntries(phone)).toEqual([]);
  expect(screen.getByText(/The day has turned/)).toBeVisible();
  expect(heading('7 Cipactli')).toBeVisible();
});

test('tapping an arm’s name says what the aspect means', async () => {
  await openApp(await onboardedPhone(), '/star');
  await tap('Resolve');
  expect(screen.getByText(/Taking a stand or keeping your word/)).toBeVisible();
});

test('a long history renders only its first rows', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, backupOf(phone, { days: 2000 }));
  await openApp(phone, '/star');
  expect(screen.getByText('2,000 days practised')).toBeVisible();
  expect(screen.getAllByText(/^\d+ \w+ \d{4} · /).length).toBeLessThan(50);
});

describe('damaged data', () => {
  test('a damaged year is reported, and the other years still open', async () => {
    const phone = await onboardedPhone();
    await importInto(phone, backupOf(phone, { days: 30 }));
    phone.values.set('practice/2025', '{"format":1,"da');
    await openApp(phone, '/star');
    expect(screen.getByText(/could not read your practice of 2025/)).toBeVisible();
    expect(screen.getByText('1 day practised')).toBeVisible();
  });

  test('a damaged current year offers no choices', async () => {
    const phone = await onboardedPhone();
    phone.values.set('practice/2026', '{"format":1,"da');
    await openApp(phone, '/scenario');
    expect(screen.getByText(/could not read your practice of 2026/)).toBeVisible();
    expect(screen.queryByText(first.label)).toBeNull();
  });

  test('a damaged profile is reported on Today and does not restart onboarding', async () => {
    const phone = await onboardedPhone();
    phone.values.set('profile', '{"format":1,"da');
    await openApp(phone);
    expect(screen.getByText(/could not read your profile/)).toBeVisible();
    expect(heading('6 Xochitl')).toBeVisible();
  });
});
