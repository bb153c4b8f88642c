import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/app-context';
import { useEntitlement } from '../../hooks/use-entitlement';
import { usePurchases } from '../../hooks/use-purchases';
import { plural } from '../../lib/plural';
import type { Entitlement } from '../../lib/subscription/entitlement';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function describe(entitlement: Entitlement): string {
  switch (entitlement.status) {
    case 'active':
      return 'Subscribed monthly';
    case 'trial':
      return `Free trial: ${plural(entitlement.daysLeft, 'day')} left`;
    case 'grace':
      return 'Subscribed when we last reached the store';
    case 'checking':
      return 'Checking with the store';
    case 'expired':
      return 'No active subscription';
  }
}

export function SubscriptionSettings() {
  const entitlement = useEntitlement();
  const { answer, cacheFailed } = useStore(useStores().subscription);
  const { working, restore, manage } = usePurchases();
  const canSubscribe = entitlement.status === 'trial' || entitlement.status === 'expired';
  return (
    <Section title="Subscription">
      <Text>{describe(entitlement)}</Text>
      {answer?.status === 'unreachable' && (
        <Text variant="caption" color="muted">
          The store could not be reached just now.
        </Text>
      )}
      {cacheFailed && (
        <Text variant="caption" color="cochineal">
          This phone’s record of your subscription could not be read or saved, so Citlali needs a
          connection to confirm it.
        </Text>
      )}
      {canSubscribe && (
        <Button
          label="See the monthly plan"
          kind="main"
          onPress={() => router.navigate('/subscribe')}
        />
      )}
      <Button label="Restore purchases" busy={working === 'restore'} onPress={restore} />
      <Button label="Manage subscription" onPress={manage} />
    </Section>
  );
}
