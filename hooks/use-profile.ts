import { useStore } from 'zustand';

import { pairForDate, type CountedPair } from '../lib/calendar/count';
import { useStores } from './app-context';

export function useProfile() {
  return useStore(useStores().profile);
}

export function useBirthPair(): CountedPair | null {
  const birthDate = useProfile().profile?.birthDate;
  return birthDate ? pairForDate(birthDate) : null;
}
