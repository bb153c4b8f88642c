import { fireEvent, screen } from '@testing-library/react-native';

import { goToDate, heading, openApp, restartApp, tap, type, wait } from '../support/app';
import { newPhone, stored } from '../support/phone';

async function openBirthPage(phone) {
  await openApp(phone);
  await tap('Next');
  await tap('Next');
}

test('a new user is told of the trial before they can skip', async () => {
  await openApp(newPhone());
  expect(screen.getByText(/7-day trial.*stay free/)).toBeVisible();
});

test('a swipe leads to the correlation notice', async () => {
  await openApp(newPhone());
  fireEvent(heading('Every day has a name'), 'pageSelected', { nativeEvent: { position: 1 } });
  await wait();
  expect(heading('For reflection, not prediction')).toBeVisible();
});

test('skipping leads to Today', async () => {
  await openApp(newPhone());
  await tap('Skip');
  expect(heading('6 Xochitl')).toBeVisible();
});

test('onboarding shows on the first launch only', async () => {
  const phone = newPhone();
  await openApp(phone);
  await tap('Skip');
  await restartApp(phone);
  expect(heading('6 Xochitl')).toBeVisible();
});

test('a deep link does not lead a new user past onboarding', async () => {
  await openApp(newPhone(), '/scenario');
  expect(heading('Every day has a name')).toBeVisible();
});

test('check 3: the birth sign of 1 January 2000 is the pair that Today shows for that date', async () => {
  const phone = newPhone();
  await openBirthPage(phone);
  await type('Birth date', '2000-01-01');
  await tap('Begin');

  await goToDate(1, 1, 2000);
  expect(heading('11 Ehecatl')).toBeVisible();
  await tap('Back to today');
  await tap(/^Your birth sign/);
  expect(heading('11 Ehecatl')).toBeVisible();
});

test('check 4: tomorrow as a birth date is blocked with an error', async () => {
  const phone = newPhone();
  await openBirthPage(phone);
  await type('Birth date', '2026-01-03');
  await tap('Begin');
  expect(screen.getByText('A birth date cannot be in the future.')).toBeVisible();
  expect(phone.values.has('profile')).toBe(false);
});

test('birth details are kept through a failed save', async () => {
  const phone = newPhone();
  await openBirthPage(phone);
  await type('Birth date', '2000-01-01');
  phone.switches.setState({ writes: 'fail' });
  await tap('Begin');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

  phone.switches.setState({ writes: 'succeed' });
  await tap('Begin');
  expect(stored(phone, 'profile').birthDate).toBe('2000-01-01');
});

test('onboarding starts the trial', async () => {
  await openApp(newPhone());
  await tap('Skip');
  await tap('Today’s scenario');
  expect(heading('What do you do?')).toBeVisible();
});
