import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { instantSchema } from '../calendar/instant';
import type { StoreAnswer } from '../services';

export const TRIAL_DAYS = 7;
const GRACE_HOURS = 72;

export const entitlementCacheSchema = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  /** When the store last answered; null if it never has. */
  checkedAt: instantSchema.nullable(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export interface EntitlementFacts {
  now: Date;
  /** Null before onboarding, and if the profile cannot be read. */
  firstLaunchAt: string | null;
  /** Null until the store has answered or failed to. */
  answer: StoreAnswer | null;
  cache: EntitlementCache | null;
}

export type Entitlement =
  | { status: 'active' }
  | { status: 'trial'; daysLeft: number }
  /** A subscriber by the cache, while the store does not answer. */
  | { status: 'grace' }
  /** Too early to tell. Waiting keeps the paywall from flashing at a subscriber. */
  | { status: 'checking' }
  | { status: 'expired' };

function trialEndsAt({ firstLaunchAt, cache }: EntitlementFacts): string | null {
  if (firstLaunchAt === null) return cache?.trialEndsAt ?? null;
  return new Date(Date.parse(firstLaunchAt) + TRIAL_DAYS * millisecondsInDay).toISOString();
}

function trialDaysLeft(facts: EntitlementFacts): number {
  const end = trialEndsAt(facts);
  // Once the trial has been seen to end, setting the clock back does not revive it.
  if (end === null || facts.cache?.status === 'expired') return 0;
  const daysLeft = Math.ceil((Date.parse(end) - facts.now.getTime()) / millisecondsInDay);
  return Math.min(daysLeft, TRIAL_DAYS);
}

function isWithinGrace({ now, cache }: EntitlementFacts): boolean {
  if (cache?.status !== 'active' || cache.checkedAt === null) return false;
  const hours = (now.getTime() - Date.parse(cache.checkedAt)) / millisecondsInHour;
  return hours >= 0 && hours <= GRACE_HOURS;
}

export function decideEntitlement(facts: EntitlementFacts): Entitlement {
  const { answer } = facts;
  if (answer?.status === 'active') return { status: 'active' };

  const daysLeft = trialDaysLeft(facts);
  if (daysLeft > 0) return { status: 'trial', daysLeft };

  if (answer?.status === 'none') return { status: 'expired' };
  if (isWithinGrace(facts)) return { status: 'grace' };
  return answer === null ? { status: 'checking' } : { status: 'expired' };
}

/**
 * What to remember of a check: nothing before the trial has begun. A check that failed can note
 * the end of the trial, but never moves `checkedAt`.
 */
export function cacheAfterCheck(
  facts: EntitlementFacts & { answer: StoreAnswer },
): EntitlementCache | null {
  const { answer, cache, now } = facts;
  const trialEnd = trialEndsAt(facts);
  if (trialEnd === null) return null;

  const unsubscribed: EntitlementCache = {
    status: trialDaysLeft(facts) > 0 ? 'trial' : 'expired',
    trialEndsAt: trialEnd,
    expiresAt: null,
    checkedAt: now.toISOString(),
  };
  switch (answer.status) {
    case 'active':
      return { ...unsubscribed, status: 'active', expiresAt: answer.expiresAt };
    case 'none':
      return unsubscribed;
    case 'unreachable':
      if (cache?.status === 'active') return cache;
      return { ...unsubscribed, checkedAt: cache?.checkedAt ?? null };
  }
}
