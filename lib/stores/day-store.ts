import { createStore } from 'zustand/vanilla';

import { addDays, localDateAt, type IsoDate } from '../calendar/date';
import type { Clock } from '../services';

interface DayState {
  now: Date;
  today: IsoDate;
  /** The date on the dial, or null while it follows today. */
  browsedDate: IsoDate | null;
  readClock(): void;
  browseTo(date: IsoDate | null): void;
  step(days: number): void;
}

export function createDayStore(clock: Clock) {
  return createStore<DayState>((set, get) => ({
    now: clock.now(),
    today: localDateAt(clock.now()),
    browsedDate: null,

    readClock() {
      const now = clock.now();
      set({ now, today: localDateAt(now) });
      if (get().browsedDate === get().today) set({ browsedDate: null });
    },

    browseTo(date) {
      set({ browsedDate: date === get().today ? null : date });
    },

    step(days) {
      const { browsedDate, today, browseTo } = get();
      const next = addDays(browsedDate ?? today, days);
      if (next) browseTo(next);
    },
  }));
}

export type DayStore = ReturnType<typeof createDayStore>;
