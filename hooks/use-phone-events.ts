import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { mod } from '../lib/calendar/mod';
import { useApp, useStores } from './app-context';
import { useShowOnDial } from './use-show-on-dial';

/** Keeps the stores in step with the clock, the foreground and taps on the reminder. */
export function usePhoneEvents() {
  const { clock, reminders } = useApp().services;
  const { day, refresh } = useStores();
  const showOnDial = useShowOnDial();

  // On every full minute, not at midnight: some days have no 00:00 and some have 25 hours.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function readClockEveryMinute() {
      day.getState().readClock();
      const pastTheMinute = mod(clock.now().getTime(), millisecondsInMinute);
      timer = setTimeout(readClockEveryMinute, millisecondsInMinute - pastTheMinute);
    }
    readClockEveryMinute();
    return () => clearTimeout(timer);
  }, [clock, day]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => listener.remove();
  }, [refresh]);

  useEffect(() => reminders.onOpened(() => showOnDial(null)), [reminders, showOnDial]);
}
