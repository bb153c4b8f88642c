import { createStore } from 'zustand/vanilla';

import type { Services } from '../services';
import { createStores, type Stores } from './create-stores';
import { followChanges } from './follow-changes';

interface AppState {
  /** Null until the first launch has read what Today needs. */
  stores: Stores | null;
  /** Starts the app from what is stored, ending any run before it. */
  launch(): Promise<Stores>;
  /** Resolves to whether everything was deleted. */
  deleteAllData(): Promise<boolean>;
}

/**
 * Holds the current run's stores. Deleting replaces them all, so nothing of the user's stays in
 * memory and a late answer lands in stores that can no longer save it.
 */
export function createAppStore(services: Services) {
  let run = new AbortController();

  return createStore<AppState>((set, get) => ({
    stores: null,

    async launch() {
      run.abort();
      run = new AbortController();
      const closed = run.signal;
      const stores = createStores(services, closed);
      await stores.loadForToday();
      followChanges(services, stores, closed);
      set({ stores });
      void stores.refresh();
      return stores;
    },

    async deleteAllData() {
      run.abort();
      const erased = await get().stores?.erase();
      await get().launch();
      return erased === true;
    },
  }));
}

export type AppStore = ReturnType<typeof createAppStore>;
