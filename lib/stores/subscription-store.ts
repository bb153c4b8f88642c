import { createStore } from 'zustand/vanilla';

import { createQueue } from '../queue';
import type { Billing, PurchaseOutcome, StoreAnswer } from '../services';
import { valueOf, type Database } from '../storage/database';
import { entitlementSlot } from '../storage/slots';
import { cacheAfterCheck, type EntitlementCache } from '../subscription/entitlement';
import type { DayStore } from './day-store';
import type { ProfileStore } from './profile-store';

interface SubscriptionState {
  answer: StoreAnswer | null;
  cache: EntitlementCache | null;
  /** The cache could not be read or saved, so there may be no grace while offline. */
  cacheFailed: boolean;
  load(): Promise<void>;
  /** Forgets an earlier failure first, so that it shows no paywall while the store is asked. */
  check(): Promise<StoreAnswer>;
  /** Leaves the screen as it is until the store answers. */
  checkQuietly(): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
  subscribe(): Promise<PurchaseOutcome>;
}

interface Dependencies {
  billing: Billing;
  database: Database;
  day: DayStore;
  profile: ProfileStore;
}

export function createSubscriptionStore({ billing, database, day, profile }: Dependencies) {
  // One question to the store at a time, so that a slow old answer cannot undo a purchase.
  const enqueue = createQueue();

  return createStore<SubscriptionState>((set, get) => {
    async function remember(answer: StoreAnswer): Promise<StoreAnswer> {
      // A cache that failed to load is not an empty one. Unless memory holds an answer of the
      // store's, read it again before replacing it.
      if (get().cacheFailed && !get().cache?.checkedAt) await get().load();
      day.getState().readClock();
      const cache = cacheAfterCheck({
        now: day.getState().now,
        firstLaunchAt: profile.getState().profile?.firstLaunchAt ?? null,
        answer,
        cache: get().cache,
      });
      set({ answer, cache });
      if (cache === null) return answer;
      try {
        await database.update(entitlementSlot, () => cache);
        set({ cacheFailed: false });
      } catch {
        set({ cacheFailed: true });
      }
      return answer;
    }

    function forgetFailure() {
      if (get().answer?.status === 'unreachable') set({ answer: null });
    }

    return {
      answer: null,
      cache: null,
      cacheFailed: false,

      async load() {
        const reading = await database.read(entitlementSlot);
        set({
          cache: valueOf(reading) ?? get().cache,
          cacheFailed: reading.status === 'unreadable',
        });
      },

      check() {
        forgetFailure();
        return enqueue(async () => {
          // A check that was ahead in the queue may have failed since.
          forgetFailure();
          return remember(await billing.getEntitlement());
        });
      },

      checkQuietly: () => enqueue(async () => remember(await billing.getEntitlement())),

      restore: () => enqueue(async () => remember(await billing.restore())),

      async subscribe() {
        const outcome = await billing.subscribe();
        if (outcome !== 'purchased') return outcome;
        return (await get().check()).status === 'active' ? 'purchased' : 'pending';
      },
    };
  });
}
