import { useCallback } from 'react';

import type { IsoDate } from '../lib/calendar/date';
import { useStores } from './app-context';
import { openTab } from './open-tab';

/** Returns to the Today tab with the dial turned to a date, or to today for null. */
export function useShowOnDial() {
  const { day } = useStores();
  return useCallback(
    (date: IsoDate | null) => {
      day.getState().browseTo(date);
      openTab('/');
    },
    [day],
  );
}
