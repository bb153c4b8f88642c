import { createStore } from 'zustand/vanilla';

import type { BirthDetails } from '../profile/birth-details';
import { newProfile, type Profile } from '../profile/profile';
import type { Clock } from '../services';
import { valueOf, type Database } from '../storage/database';
import { profileSlot } from '../storage/slots';

interface ProfileState {
  /** Only `missing` means a new user. An unreadable profile must not lead to onboarding. */
  status: 'found' | 'missing' | 'unreadable';
  profile: Profile | null;
  load(): Promise<void>;
  finishOnboarding(birth: BirthDetails): Promise<void>;
  change(changes: Partial<Profile>): Promise<void>;
}

export function createProfileStore(database: Database, clock: Clock) {
  return createStore<ProfileState>((set) => {
    async function save(change: (current: Profile | null) => Profile) {
      set({ status: 'found', profile: await database.update(profileSlot, change) });
    }

    return {
      status: 'missing',
      profile: null,

      async load() {
        const reading = await database.read(profileSlot);
        set({ status: reading.status, profile: valueOf(reading) });
      },

      finishOnboarding: (birth) => save((current) => current ?? newProfile(birth, clock.now())),

      change: (changes) =>
        save((current) => {
          if (current === null) throw new Error('There is no profile to change');
          return { ...current, ...changes };
        }),
    };
  });
}

export type ProfileStore = ReturnType<typeof createProfileStore>;
