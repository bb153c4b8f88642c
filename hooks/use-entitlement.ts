import { useStore } from 'zustand';

import { decideEntitlement, type Entitlement } from '../lib/subscription/entitlement';
import { useStores } from './app-context';
import { useProfile } from './use-profile';

export function useEntitlement(): Entitlement {
  const { day, subscription } = useStores();
  const now = useStore(day, (state) => state.now);
  const { answer, cache } = useStore(subscription);
  const firstLaunchAt = useProfile().profile?.firstLaunchAt ?? null;
  return decideEntitlement({ now, firstLaunchAt, answer, cache });
}
