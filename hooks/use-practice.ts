import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '../lib/calendar/date';
import { yearOf, type PracticeEntry } from '../lib/practice/entry';
import { valueOf } from '../lib/storage/database';
import { entriesIn } from '../lib/stores/practice-store';
import { useStores } from './app-context';

export type UnreadDay =
  { status: 'loading' } | { status: 'unreadable'; year: string; readAgain(): void };

type DayOfPractice =
  UnreadDay | { status: 'unanswered' } | { status: 'answered'; entry: PracticeEntry };

export function usePracticeOn(date: IsoDate): DayOfPractice {
  const { years, loadYear } = useStore(useStores().practice);
  const year = yearOf(date);
  const reading = years[year];

  useEffect(() => {
    if (!reading) void loadYear(year);
  }, [reading, loadYear, year]);

  if (!reading) return { status: 'loading' };
  if (reading.status === 'unreadable') return { ...reading, year, readAgain: () => loadYear(year) };
  const entry = valueOf(reading)?.find(({ localDate }) => localDate === date);
  return entry ? { status: 'answered', entry } : { status: 'unanswered' };
}

export function usePracticeHistory() {
  const { years, history, loadHistory } = useStore(useStores().practice);

  useEffect(() => {
    if (history === 'not-loaded') void loadHistory();
  }, [history, loadHistory]);

  const newestFirst = useMemo(() => entriesIn(years).reverse(), [years]);
  const unreadableYears = Object.keys(years).filter((year) => years[year]?.status === 'unreadable');

  return { status: history, newestFirst, unreadableYears, readAgain: loadHistory };
}
