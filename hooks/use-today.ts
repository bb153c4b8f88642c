import { useStore } from 'zustand';

import type { IsoDate } from '../lib/calendar/date';
import { useStores } from './app-context';

export function useToday(): IsoDate {
  return useStore(useStores().day, (state) => state.today);
}
