import type { Reminders } from '../../lib/services';
import type { Switches } from '../switches';

interface StandInReminders extends Reminders {
  scheduledTime(): string | null;
  tap(): void;
}

export function createReminders(switches: Switches): StandInReminders {
  let scheduledTime: string | null = null;
  const listeners = new Set<() => void>();
  const hasPermission = async () => switches.getState().notifications === 'granted';

  return {
    hasPermission,
    requestPermission: hasPermission,
    openSystemSettings: async () => switches.setState({ notifications: 'granted' }),
    async schedule(time) {
      scheduledTime = time;
    },
    async cancel() {
      scheduledTime = null;
    },
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    scheduledTime: () => scheduledTime,
    tap: () => listeners.forEach((listener) => listener()),
  };
}
