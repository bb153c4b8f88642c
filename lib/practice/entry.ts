import { z } from 'zod';

import { isoDateSchema, type IsoDate } from '../calendar/date';
import { instantSchema } from '../calendar/instant';
import { DAYS_IN_COUNT, pairSchema } from '../calendar/pair';
import { aspectSchema } from './aspects';

export const practiceEntrySchema = z.object({
  id: z.guid(),
  localDate: isoDateSchema,
  countDay: z.int().min(0).lt(DAYS_IN_COUNT),
  ...pairSchema.shape,
  scenarioId: z.string().min(1).max(40),
  choiceIndex: z.int().min(0).max(2),
  aspect: aspectSchema,
  createdAt: instantSchema,
});

export type PracticeEntry = z.infer<typeof practiceEntrySchema>;

export function yearOf(date: IsoDate): string {
  return date.slice(0, 4);
}

export function groupByYear(entries: PracticeEntry[]): Map<string, PracticeEntry[]> {
  const years = new Map<string, PracticeEntry[]>();
  for (const entry of entries) {
    const year = yearOf(entry.localDate);
    const ofYear = years.get(year) ?? [];
    ofYear.push(entry);
    years.set(year, ofYear);
  }
  return years;
}

/**
 * Adds entries for dates that have none, in date order. A saved entry is never replaced.
 * Returns `saved` itself if there is nothing to add.
 */
export function withNewEntries(saved: PracticeEntry[], offered: PracticeEntry[]): PracticeEntry[] {
  const answered = new Set(saved.map((entry) => entry.localDate));
  const added = offered.filter((entry) => !answered.has(entry.localDate));
  if (added.length === 0) return saved;
  return [...saved, ...added].sort((a, b) => (a.localDate < b.localDate ? -1 : 1));
}
