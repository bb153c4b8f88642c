import { act, screen } from '@testing-library/react-native';

import {
  ask,
  bringToForeground,
  choicesOn,
  flip,
  heading,
  openApp,
  openTab,
  tap,
  type,
} from '../support/app';
import {
  backupOf,
  importInto,
  newPhone,
  onboardedPhone,
  storedEntries,
  TODAY,
} from '../support/phone';

const HINT = 'Enable notifications in system settings';
const reminderSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

describe('the reminder', () => {
  test('check 11: with permission denied, the toggle reverts and the hint shows', async () => {
    const phone = await onboardedPhone();
    await openApp(phone, '/settings');
    await flip(phone, { notifications: 'denied' });
    await tap('Daily reminder', 'switch');
    expect(reminderSwitch()).not.toBeChecked();
    expect(screen.getByText(HINT)).toBeVisible();
  });

  test('turning it on schedules it for 08:00', async () => {
    const phone = await onboardedPhone();
    await openApp(phone, '/settings');
    await tap('Daily reminder', 'switch');
    expect(phone.reminders.scheduledTime()).toBe('08:00');
  });

  test('the toggle reverts if the reminder cannot be scheduled', async () => {
    const phone = await onboardedPhone();
    jest.spyOn(phone.reminders, 'schedule').mockRejectedValue(new Error('No service'));
    await openApp(phone, '/settings');
    await tap('Daily reminder', 'switch');
    expect(reminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/could not be set/)).toBeVisible();
  });

  test('turning it off cancels it', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    await openApp(phone, '/settings');
    await tap('Daily reminder', 'switch');
    expect(phone.reminders.scheduledTime()).toBeNull();
  });

  test('a new time reschedules it', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    await openApp(phone, '/settings');
    await type('Reminder time', '21:15');
    expect(phone.reminders.scheduledTime()).toBe('21:15');
  });

  test('it turns off when the permission was withdrawn in the background', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    await openApp(phone, '/settings');
    await flip(phone, { notifications: 'denied' });
    await bringToForeground();
    expect(reminderSwitch()).not.toBeChecked();
  });

  test('tapping it opens Today', async () => {
    const phone = await onboardedPhone({ reminderEnabled: true });
    await openApp(phone, '/settings');
    await tap('About Citlali');
    await act(async () => phone.reminders.tap());
    expect(heading('6 Xochitl')).toBeVisible();
  });
});

describe('deletion', () => {
  test('check 10: deleting returns to onboarding, with Star and Ask empty', async () => {
    await openApp(await onboardedPhone(), '/scenario');
    await tap(choicesOn(TODAY)[0].label);
    await tap('Return to Today');
    await openTab('Ask');
    await ask('Who is Tlaloc?');

    await openTab('Settings');
    await tap('Delete all my data');
    expect(heading('Every day has a name')).toBeVisible();

    await tap('Skip');
    await openTab('Star');
    expect(screen.getByText('Your star begins with your first choice.')).toBeVisible();
    await openTab('Ask');
    expect(screen.queryByText('Who is Tlaloc?')).toBeNull();
    await tap('Past conversations');
    expect(screen.getByText(/No conversations yet/)).toBeVisible();
  });

  test('nothing is deleted without confirmation', async () => {
    const phone = { ...(await onboardedPhone()), confirm: async () => false };
    await openApp(phone, '/settings');
    await tap('Delete all my data');
    expect(phone.values.has('profile')).toBe(true);
  });

  test('a deletion that fails says so', async () => {
    const phone = await onboardedPhone();
    await openApp(phone, '/settings');
    await flip(phone, { writes: 'fail' });
    await tap('Delete all my data');
    expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('400 entries, exported and imported twice on a fresh install, are the same 400', async () => {
    const oldPhone = await onboardedPhone();
    await importInto(oldPhone, backupOf(oldPhone, { days: 400 }));
    await openApp(oldPhone, '/settings');
    await tap('Export a backup');
    screen.unmount();

    const phone = newPhone();
    phone.files.toPick = oldPhone.files.shared;
    await openApp(phone);
    await tap('Next');
    await tap('Next');
    await tap(/Import a backup/);
    expect(screen.getByText('Added 400 days of practice.')).toBeOnTheScreen();
    await openTab('Settings');
    await tap('Import a backup');

    await openTab('Star');
    expect(screen.getByText('400 days practised')).toBeVisible();
    expect(storedEntries(phone)).toEqual(storedEntries(oldPhone));
  });

  test('a wrong file gets a message naming the cause', async () => {
    const phone = await onboardedPhone();
    phone.files.toPick = 'name,date\n';
    await openApp(phone, '/settings');
    await tap('Import a backup');
    expect(screen.getByText(/not a Citlali backup/)).toBeVisible();
  });
});
