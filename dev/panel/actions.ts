import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { App } from '../../hooks/app-context';
import { importBackup } from '../../lib/backup/import-backup';
import { localDateAt, type IsoDate } from '../../lib/calendar/date';
import { yearOf } from '../../lib/practice/entry';
import { createDatabase } from '../../lib/storage/database';
import { entitlementSlot, practiceSlot, profileSlot } from '../../lib/storage/slots';
import { TRIAL_DAYS } from '../../lib/subscription/entitlement';
import { sampleHistory } from '../sample-history';
import type { StandIns } from '../stand-ins/create-stand-ins';

/** What the panel's buttons do. Those that change storage relaunch the app to show it. */
export function createActions(
  { store, services }: App,
  { clock, switches, storage, reminders }: StandIns,
) {
  const database = createDatabase(storage, new AbortController().signal);
  const today = () => localDateAt(clock.now());
  const relaunch = () => store.getState().launch();

  function setClock(now: Date) {
    clock.set(now);
    return store.getState().stores?.refresh();
  }

  async function loadHistory(days: number, conversations: number) {
    const history = sampleHistory({ today: today(), days, conversations, newId: services.newId });
    await importBackup(database, history, clock.now());
    await relaunch();
  }

  async function startTrial(daysAgo: number) {
    const firstLaunchAt = subDays(clock.now(), daysAgo).toISOString();
    await database.update(profileSlot, (profile) => profile && { ...profile, firstLaunchAt });
    await storage.multiRemove([entitlementSlot.key]);
    await relaunch();
    switches.setState({ subscribed: false });
  }

  async function damage(key: string) {
    await storage.multiSet([[key, '{"format":1,"da']]);
    await relaunch();
  }

  return {
    setDate: (date: IsoDate) => setClock(parseISO(`${date}T12:00`)),
    groups: {
      clock: {
        'real date': () => setClock(new Date()),
        'next day': () => setClock(subDays(clock.now(), -1)),
      },
      history: {
        'a week': () => loadHistory(7, 3),
        'a year': () => loadHistory(365, 100),
        '50 years': () => loadHistory(18_262, 100),
      },
      subscription: {
        trial: () => startTrial(0),
        active: () => switches.setState({ subscribed: true }),
        expired: () => startTrial(TRIAL_DAYS + 1),
      },
      damage: {
        practice: () => damage(practiceSlot(yearOf(today())).key),
        profile: () => damage(profileSlot.key),
      },
      phone: { relaunch, 'tap the reminder': reminders.tap },
    },
  };
}

export type Actions = ReturnType<typeof createActions>;
