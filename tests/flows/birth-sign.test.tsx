import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { heading, openApp, tap, type } from '../support/app';
import { onboardedPhone } from '../support/phone';

test('edited birth details change the sign', async () => {
  await openApp(await onboardedPhone({ birthDate: '2000-01-01' }), '/birth-sign');
  await tap('Edit birth details');
  await type('Birth date', '1956-09-16');
  await tap('Save');
  expect(heading('7 Itzcuintli')).toBeVisible();
});

test('the birth time is shown and does not change the pair', async () => {
  await openApp(
    await onboardedPhone({ birthDate: '2000-01-01', birthTime: '23:59' }),
    '/birth-sign',
  );
  expect(screen.getByText('1 January 2000 · 23:59')).toBeVisible();
  expect(heading('11 Ehecatl')).toBeVisible();
});

test('without a birth date, the screen offers to add one', async () => {
  await openApp(await onboardedPhone(), '/birth-sign');
  expect(screen.getByRole('button', { name: 'Add birth details' })).toBeVisible();
});

test('unsaved changes stay if the user declines to discard them', async () => {
  await openApp({ ...(await onboardedPhone()), confirm: async () => false }, '/birth-details');
  await type('Birthplace (optional)', 'Puebla');
  await act(async () => router.back());
  expect(screen.getByDisplayValue('Puebla')).toBeVisible();
});

test('the screen gives the date on which the birth pair returns', async () => {
  await openApp(await onboardedPhone({ birthDate: '2026-01-01' }), '/birth-sign');
  expect(screen.getByText('Your pair returns on 18 September 2026')).toBeVisible();
});

test('Today marks the day on which the birth pair returns', async () => {
  await openApp(await onboardedPhone({ at: '2026-09-18T09:00', birthDate: '2026-01-01' }));
  expect(screen.getByText(/Your birth pair/)).toBeVisible();
});

test('the birth date is shown under each fixed-offset count', async () => {
  await openApp(await onboardedPhone({ birthDate: '2022-03-21' }), '/birth-sign');
  await tap(/Why does another calendar/);
  for (const pair of ['1 Ollin', '2 Tecpatl', '12 Cuauhtli', '11 Ocelotl', '4 Xochitl']) {
    expect(screen.getByText(pair)).toBeVisible();
  }
});
