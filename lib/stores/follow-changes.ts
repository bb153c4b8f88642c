import { isSameMinute } from 'date-fns/isSameMinute';

import type { Services } from '../services';
import type { Stores } from './create-stores';

/** Until `closed` aborts, checks the entitlement whenever something happens that bears on it. */
export function followChanges(
  { billing, connectivity }: Services,
  stores: Stores,
  closed: AbortSignal,
) {
  if (closed.aborted) return;
  const { subscription, connection, profile, day } = stores;
  const check = () => void subscription.getState().check();

  const subscriptions = [
    billing.onChange(check),

    connectivity.onChange((online) => {
      const cameBack = online && !connection.getState().online;
      connection.setState({ online });
      if (cameBack) check();
    }),

    profile.subscribe((state, before) => {
      if (state.profile?.firstLaunchAt !== before.profile?.firstLaunchAt) check();
    }),

    // The end of the trial is cached as it happens, before the clock can be set back.
    day.subscribe(({ now }, before) => {
      const end = subscription.getState().cache?.trialEndsAt;
      if (end && before.now.toISOString() < end && end <= now.toISOString()) check();
    }),

    // One timeout must not leave a subscriber at the paywall.
    day.subscribe(({ now }, before) => {
      const { answer, checkQuietly } = subscription.getState();
      if (answer?.status === 'unreachable' && !isSameMinute(now, before.now)) void checkQuietly();
    }),
  ];
  for (const unsubscribe of subscriptions) closed.addEventListener('abort', unsubscribe);
}
