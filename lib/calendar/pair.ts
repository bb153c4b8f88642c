import { z } from 'zod';

import { mod } from './mod';

export const SIGN_COUNT = 20;
export const NUMBER_COUNT = 13;
export const DAYS_IN_COUNT = SIGN_COUNT * NUMBER_COUNT;

export const pairSchema = z.object({
  number: z.int().min(1).max(NUMBER_COUNT),
  signIndex: z.int().min(0).lt(SIGN_COUNT),
});

/** A day's name: a number from 1 to 13 and one of the twenty signs. */
export type Pair = z.infer<typeof pairSchema>;

/** The pair so many days on, or back. Each day moves the number and the sign by one. */
export function pairAfter({ number, signIndex }: Pair, days: number): Pair {
  return {
    number: mod(number - 1 + days, NUMBER_COUNT) + 1,
    signIndex: mod(signIndex + days, SIGN_COUNT),
  };
}
