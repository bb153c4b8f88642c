import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { IsoDate } from '../lib/calendar/date';

/** A ref for Today's page, which returns to the dial when its date changes or its tab is tapped. */
export function useScrollToDial(date: IsoDate) {
  const page = useRef<ScrollView>(null);
  const dateLastSeen = useRef(date);
  const isFocused = useIsFocused();
  useScrollToTop(page);

  useEffect(() => {
    if (!isFocused || dateLastSeen.current === date) return;
    dateLastSeen.current = date;
    page.current?.scrollTo({ y: 0, animated: false });
  }, [date, isFocused]);

  return page;
}
