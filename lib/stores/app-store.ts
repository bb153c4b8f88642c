import { createStore } from 'zustand/vanilla';

import type { Services } from '../services';
import { createStores, type Stores } from './create-stores';

interface AppState {
  /** Null until the first launch has read what Today needs. */
  stores: Stores | null;
  /** Starts the app from what is stored, ending any run before it. */
  launch(): Promise<Stores>;
  /** Resolves to whether everything was deleted. */
  deleteAllData(): Promise<boolean>;
}

function followServices({ billing, connectivity }: Services, stores: Stores, closed: AbortSignal) {
  const { subscription, connection } = stores;
  const stopBilling = billing.onChange(() => void subscription.getState().check());
  const stopConnectivity = connectivity.onChange((online) => {
    const cameBack = online && !connection.getState().online;
    connection.setState({ online });
    if (cameBack) void subscription.getState().check();
  });
  closed.addEventListener('abort', stopBilling);
  closed.addEventListener('abort', stopConnectivity);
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
      const stores = createStores(services, run.signal);
      followServices(services, stores, run.signal);
      await stores.loadForToday();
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
