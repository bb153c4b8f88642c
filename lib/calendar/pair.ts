import { z } from 'zod';

export const SIGN_COUNT = 20;
export const NUMBER_COUNT = 13;
export const DAYS_IN_COUNT = SIGN_COUNT * NUMBER_COUNT;

export const pairSchema = z.object({
  number: z.int().min(1).max(NUMBER_COUNT),
  signIndex: z.int().min(0).lt(SIGN_COUNT),
});

/** A day's name: a number from 1 to 13 and one of the twenty signs. */
export type Pair = z.infer<typeof pairSchema>;
