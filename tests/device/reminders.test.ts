import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createReminders } from '../../lib/device/reminders';

// Written out, because the real module cannot be loaded under the Android preset.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = jest.mocked(Notifications);
const { GRANTED, DENIED, UNDETERMINED } = Notifications.PermissionStatus;
const onAndroid = Platform.OS === 'android';

function permission(
  status: Notifications.PermissionStatus,
  granted = status === GRANTED,
): Notifications.NotificationPermissionsStatus {
  return { status, granted, canAskAgain: true, expires: 'never' };
}

beforeEach(() => {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue(permission(GRANTED));
  system.requestPermissionsAsync.mockResolvedValue(permission(GRANTED));
  system.getNotificationChannelAsync.mockResolvedValue(null);
});

test.each([
  ['granted', true, permission(GRANTED)],
  ['denied', false, permission(DENIED)],
  ['never asked for', false, permission(UNDETERMINED)],
  ['granted but switched off in the settings', false, permission(DENIED, true)],
])('a permission that is %s reads as %s', async (_, allowed, status) => {
  system.getPermissionsAsync.mockResolvedValue(status);

  expect(await createReminders().hasPermission()).toBe(allowed);
});

test('a permission withdrawn while the app runs is noticed', async () => {
  const reminders = createReminders();
  await reminders.hasPermission();

  system.getPermissionsAsync.mockResolvedValue(permission(DENIED));

  expect(await reminders.hasPermission()).toBe(false);
});

test('a blocked channel is no permission, on Android only', async () => {
  system.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);

  expect(await createReminders().hasPermission()).toBe(!onAndroid);
});

test.each([
  [GRANTED, true],
  [DENIED, false],
])('a request that is %s gives %s', async (status, allowed) => {
  system.requestPermissionsAsync.mockResolvedValue(permission(status));

  expect(await createReminders().requestPermission()).toBe(allowed);
});

test('Android has its channel before the permission is asked for', async () => {
  let channelsWhenAsked;
  system.requestPermissionsAsync.mockImplementation(async () => {
    channelsWhenAsked = system.setNotificationChannelAsync.mock.calls.length;
    return permission(GRANTED);
  });

  await createReminders().requestPermission();

  expect(channelsWhenAsked).toBe(onAndroid ? 1 : 0);
});

test.each([
  ['00:00', 0, 0],
  ['08:09', 8, 9],
  ['23:59', 23, 59],
])('%s becomes a daily trigger', async (time, hour, minute) => {
  await createReminders().schedule(time);

  const [{ trigger }] = system.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ type: 'daily', channelId: 'daily-reminder', hour, minute });
});

test('the same time is scheduled anew under the same id, as a new time zone needs', async () => {
  const reminders = createReminders();

  await reminders.schedule('08:00');
  await reminders.schedule('08:00');

  const ids = system.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
  expect(ids).toEqual(['daily-reminder', 'daily-reminder']);
});

test('no push token is asked for', async () => {
  const reminders = createReminders();

  await reminders.requestPermission();
  await reminders.schedule('08:00');

  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(system.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('cancelling removes the reminder, also where it is already showing', async () => {
  await createReminders().cancel();

  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  expect(system.dismissNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('the system settings open at the app’s own page', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createReminders().openSystemSettings();

  expect(openSettings).toHaveBeenCalled();
});

test('a tap on the reminder reaches the listener', () => {
  const listener = jest.fn();
  createReminders().onOpened(listener);

  const [tap] = system.addNotificationResponseReceivedListener.mock.calls[0];
  tap({} as Notifications.NotificationResponse);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the system’s listener', () => {
  const remove = jest.fn();
  system.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = createReminders().onOpened(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test('a reminder that falls due while the app is open is shown', async () => {
  createReminders();
  const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
