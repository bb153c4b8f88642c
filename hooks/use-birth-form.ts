import { useState } from 'react';

import {
  birthProblems,
  tidyBirthDetails,
  type BirthDetails,
  type BirthProblems,
} from '../lib/profile/birth-details';
import { useToday } from './use-today';

export function useBirthForm(saved: BirthDetails) {
  const today = useToday();
  const [details, setDetails] = useState(saved);
  const [problems, setProblems] = useState<BirthProblems>({});

  function change(changes: Partial<BirthDetails>) {
    setDetails((current) => ({ ...current, ...changes }));
    setProblems({});
  }

  /** The details ready to save, or null after showing what is wrong with them. */
  function validate(): BirthDetails | null {
    const tidied = tidyBirthDetails(details);
    const found = birthProblems(tidied, today);
    setProblems(found);
    return Object.keys(found).length === 0 ? tidied : null;
  }

  return { details, problems, change, validate };
}

export type BirthForm = ReturnType<typeof useBirthForm>;
