import { createStore } from 'zustand/vanilla';

import { createRequests } from '../ask/requests';
import { yearOf } from '../practice/entry';
import { openLibrary, type Library } from '../search/library';
import type { Services } from '../services';
import { createDatabase } from '../storage/database';
import { createAnswerer } from './answerer';
import { createBackupStore } from './backup-store';
import { createChatStore } from './chat-store';
import { createConversationsStore } from './conversations-store';
import { createDayStore } from './day-store';
import { createPracticeStore } from './practice-store';
import { createProfileStore } from './profile-store';
import { createReminderStore } from './reminder-store';
import { createSubscriptionStore } from './subscription-store';

/** The stores of one run of the app. Once `closed` aborts they send, save and schedule nothing. */
export function createStores(services: Services, closed: AbortSignal) {
  const { clock, newId, billing, backupFiles } = services;
  const database = createDatabase(services.storage, closed);
  const requests = createRequests(services, closed);

  let openedLibrary: Library | undefined;
  const library = () => (openedLibrary ??= openLibrary(services.loadCorpus()));

  const connection = createStore(() => ({ online: true }));
  const day = createDayStore(clock);
  const profile = createProfileStore(database, clock);
  const practice = createPracticeStore(database, day, newId);
  const subscription = createSubscriptionStore({ billing, database, day, profile });
  const reminder = createReminderStore(services.reminders, profile, closed);
  const answer = createAnswerer({ clock, newId, database, profile, requests, library });
  const chat = createChatStore({ database, answer, clock, newId });
  const conversations = createConversationsStore(database, chat);
  const backup = createBackupStore({ backupFiles, clock, database, closed, reload });

  async function reload() {
    await practice.getState().loadHistory();
    await profile.getState().load();
    const { openKey, open } = chat.getState();
    if (openKey) await open(openKey);
  }

  return {
    connection,
    day,
    profile,
    practice,
    subscription,
    reminder,
    chat,
    conversations,
    backup,
    library,
    reportAnswer: requests.report,

    /** Reads what Today needs and no more, so that launch does not slow with the years. */
    async loadForToday() {
      await Promise.all([
        profile.getState().load(),
        subscription.getState().load(),
        practice.getState().loadYear(yearOf(day.getState().today)),
      ]);
    },

    /** Catches up with whatever changed while the app was not in front. */
    async refresh() {
      const checks = [
        subscription.getState().check(),
        reminder.getState().sync(),
        services.connectivity.isOnline().then((online) => connection.setState({ online })),
      ];
      // Only now: with an old failed check still standing, a later time could show the paywall.
      day.getState().readClock();
      await Promise.all(checks);
    },

    /** Tries every part, and resolves to whether all of them succeeded. */
    async erase(): Promise<boolean> {
      const results = await Promise.allSettled([
        database.removeEverything(),
        reminder.getState().cancel(),
        backupFiles.clearCache(),
      ]);
      return results.every(({ status }) => status === 'fulfilled');
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
