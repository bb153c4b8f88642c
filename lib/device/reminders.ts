import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminders } from '../services';

/** Scheduling under the same id replaces the reminder, so there is never a second one. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android users can turn off the one channel and leave the app's permission on. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function allowsReminder({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<boolean> {
  // On Android 13 and later, only `status`, not `granted`, takes the app's main switch into account.
  return status === Notifications.PermissionStatus.GRANTED && !(await isChannelBlocked());
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that falls due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      return allowsReminder(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android shows no prompt for an app that has no channel.
      await createChannel();
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return allowsReminder(permission);
    },

    openSystemSettings: () => Linking.openSettings(),

    async schedule(time) {
      const [hour, minute] = time.split(':');
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // The system repeats these words every day, so they cannot name the day's sign.
        content: {
          title: 'The count has turned',
          body: 'Take a moment with today’s sign.',
          sound: true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour: Number(hour),
          minute: Number(minute),
        },
      });
    },

    async cancel() {
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.dismissNotificationAsync(REMINDER_ID);
    },

    onOpened(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
