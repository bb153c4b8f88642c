/** @jest-environment ./tests/support/time-zone-environment.js */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField, TimeField } from '../../components/native/date-and-time-fields';
import {
  bringToForeground,
  choicesOn,
  goToDate,
  heading,
  openApp,
  tap,
  wait,
} from '../support/app';
import { HOUR, onboardedPhone, passTime, stored, storedEntries } from '../support/phone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function systemPicker() {
  const opener = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return opener.mock.lastCall[0];
}

async function pickBirthDate(localTime) {
  await openApp(await onboardedPhone(), '/birth-sign', { DateField });
  await tap('Add birth details');
  await tap(/^Birth date/);
  await act(async () => systemPicker().onValueChange({}, new Date(localTime)));
  await tap('Save');
}

async function answerScenarioOf(date) {
  await tap('Today’s scenario');
  await tap(choicesOn(date)[0].label);
  await tap('Return to Today');
}

beforeEach(() => setTimeZone('America/Los_Angeles'));

test('these tests really run in their time zone', () => {
  expect(new Date('2026-01-02T20:00').toISOString()).toBe('2026-01-03T04:00:00.000Z');
});

test.each(['00:00', '23:59'])('a birth date picked at %s is not read as UTC', async (time) => {
  await pickBirthDate(`2000-01-01T${time}`);
  expect(heading('11 Ehecatl')).toBeVisible();
});

test('an evening choice is not filed under tomorrow', async () => {
  const phone = await onboardedPhone({ at: '2026-01-02T20:00' });
  await openApp(phone);
  await answerScenarioOf('2026-01-02');
  expect(storedEntries(phone)).toMatchObject([
    { localDate: '2026-01-02', number: 6, signIndex: 19 },
  ]);

  passTime(phone, 12 * HOUR);
  await bringToForeground();
  expect(heading('7 Cipactli')).toBeVisible();
  expect(screen.getByText('Today’s scenario')).toBeVisible();
});

test('a step over the start of summer time is one day', async () => {
  await openApp(await onboardedPhone({ at: '2026-03-08T00:30' }));
  expect(heading('6 Coatl')).toBeVisible();
  await tap('Next day');
  expect(heading('7 Miquiztli')).toBeVisible();
});

test('the day turns in Santiago on a night with no midnight', async () => {
  setTimeZone('America/Santiago');
  const phone = await onboardedPhone({ at: '2027-09-04T23:57' });
  await openApp(phone);
  expect(heading('5 Itzcuintli')).toBeVisible();
  await wait(3 * 60_000);
  expect(phone.clock.now().getHours()).toBe(1);
  expect(heading('6 Ozomatli')).toBeVisible();
});

test('after flying west, the entry for tomorrow stays and is read-only when its day comes', async () => {
  setTimeZone('Asia/Tokyo');
  const phone = await onboardedPhone({ at: '2026-01-03T05:00' });
  await openApp(phone);
  await answerScenarioOf('2026-01-03');

  setTimeZone('America/Los_Angeles');
  passTime(phone, 10 * HOUR);
  await bringToForeground();
  expect(heading('6 Xochitl')).toBeVisible();
  await answerScenarioOf('2026-01-02');

  passTime(phone, 12 * HOUR);
  await bringToForeground();
  await tap('Today’s scenario · done');
  expect(screen.getByText(choicesOn('2026-01-03')[0].reflection)).toBeVisible();
});

test('the anchor is shown in both calendars', async () => {
  await openApp(await onboardedPhone());
  await goToDate(23, 8, 1521);
  expect(heading('1 Coatl')).toBeVisible();
  expect(screen.getByText('23 August 1521 Gregorian')).toBeVisible();
  expect(screen.getByText(/13 August 1521 Julian/)).toBeVisible();
});

test('a birth date before 1970 can be picked', async () => {
  await pickBirthDate('1956-09-16T12:00');
  expect(systemPicker()).toMatchObject({
    minimumDate: new Date('1900-01-01T12:00'),
    maximumDate: new Date('2026-01-02T12:00'),
  });
  expect(heading('7 Itzcuintli')).toBeVisible();
});

test('the reminder time is saved as the system’s picker shows it', async () => {
  const phone = await onboardedPhone();
  await openApp(phone, '/settings', { TimeField });
  await tap(/^Reminder time/);
  expect(systemPicker()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T08:00Z'),
  });
  await act(async () => systemPicker().onValueChange({}, new Date('2000-01-01T21:30Z')));
  expect(stored(phone, 'profile').reminderTime).toBe('21:30');
});
