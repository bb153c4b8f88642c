import { createStore } from 'zustand/vanilla';

import type { IsoDate } from '../calendar/date';
import { itemAt } from '../item-at';
import { withNewEntries, yearOf, type PracticeEntry } from '../practice/entry';
import { entryForChoice } from '../practice/scenarios';
import { foundValues, type Database, type Reading } from '../storage/database';
import { practiceSlot, practiceYears } from '../storage/slots';
import type { DayStore } from './day-store';

export type ChoiceOutcome = 'saved' | 'not-saved' | 'day-turned';

interface PracticeState {
  /** The years read so far. Launch reads only the current one. */
  years: Record<string, Reading<PracticeEntry[]>>;
  history: 'not-loaded' | 'loaded' | 'failed';
  loadYear(year: string): Promise<void>;
  loadHistory(): Promise<void>;
  /** `openedOn` is the date whose scenario the user is looking at. */
  choose(openedOn: IsoDate, choiceIndex: number): Promise<ChoiceOutcome>;
}

/** The entries of the years that could be read, oldest first. */
export function entriesIn(years: PracticeState['years']): PracticeEntry[] {
  const oldestFirst = Object.entries(years).sort(([a], [b]) => Number(a) - Number(b));
  return foundValues(oldestFirst.map(([, reading]) => reading)).flat();
}

export function createPracticeStore(database: Database, day: DayStore, newId: () => string) {
  return createStore<PracticeState>((set, get) => {
    function remember(years: PracticeState['years']) {
      set({ years: { ...get().years, ...years } });
    }

    return {
      years: {},
      history: 'not-loaded',

      async loadYear(year) {
        remember({ [year]: await database.read(practiceSlot(year)) });
      },

      async loadHistory() {
        try {
          const years = await practiceYears(database);
          const readings = await database.readAll(years.map(practiceSlot));
          remember(Object.fromEntries(years.map((year, index) => [year, itemAt(readings, index)])));
          set({ history: 'loaded' });
        } catch {
          set({ history: 'failed' });
        }
      },

      async choose(openedOn, choiceIndex) {
        day.getState().readClock();
        const { today, now } = day.getState();
        if (today !== openedOn) return 'day-turned';

        const entry = entryForChoice({
          id: newId(),
          localDate: today,
          choiceIndex,
          createdAt: now.toISOString(),
        });
        const year = yearOf(today);
        try {
          const entries = await database.update(practiceSlot(year), (saved) =>
            withNewEntries(saved ?? [], [entry]),
          );
          remember({ [year]: { status: 'found', value: entries } });
          return 'saved';
        } catch {
          return 'not-saved';
        }
      },
    };
  });
}
