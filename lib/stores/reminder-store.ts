import { createStore } from 'zustand/vanilla';

import type { Profile } from '../profile/profile';
import { createQueue } from '../queue';
import type { Reminders } from '../services';
import type { ProfileStore } from './profile-store';

interface ReminderState {
  problem: 'denied' | 'failed' | null;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  setTime(time: string): Promise<void>;
  /** For launch and foreground: the permission or the time zone may have changed. */
  sync(): Promise<void>;
  /** Cancels the reminder once any change under way has finished. */
  cancel(): Promise<void>;
}

export function createReminderStore(
  reminders: Reminders,
  profile: ProfileStore,
  closed: AbortSignal,
) {
  const enqueue = createQueue();

  return createStore<ReminderState>((set) => {
    async function matchProfile() {
      const { status, profile: saved } = profile.getState();
      if (status === 'unreadable') return;

      const permitted = await reminders.hasPermission();
      if (permitted) set({ problem: null });
      if (permitted && saved?.reminderEnabled) return reminders.schedule(saved.reminderTime);

      await reminders.cancel();
      if (saved?.reminderEnabled) {
        set({ problem: 'denied' });
        await profile.getState().change({ reminderEnabled: false });
      }
    }

    async function change(changes: Partial<Profile>) {
      await profile.getState().change(changes);
      await matchProfile();
    }

    async function turnOn() {
      if (!(await reminders.requestPermission())) return set({ problem: 'denied' });
      try {
        await change({ reminderEnabled: true });
      } catch (error) {
        // The switch must not show a reminder that was never scheduled.
        await change({ reminderEnabled: false });
        throw error;
      }
    }

    async function inTurn(task: () => Promise<void>) {
      if (closed.aborted) return;
      await enqueue(task).catch(() => set({ problem: 'failed' }));
    }

    return {
      problem: null,
      turnOn: () => inTurn(turnOn),
      turnOff: () => inTurn(() => change({ reminderEnabled: false })),
      setTime: (reminderTime) => inTurn(() => change({ reminderTime })),
      sync: () => inTurn(matchProfile),
      cancel: () => enqueue(() => reminders.cancel()),
    };
  });
}
