import { NothingHere } from '../components/shell/nothing-here';
import { Paywall } from '../components/subscription/paywall';
import { useEntitlement } from '../hooks/use-entitlement';

export default function SubscribeScreen() {
  const { status } = useEntitlement();
  const isSubscribed = status === 'active' || status === 'grace';
  return isSubscribed ? (
    <NothingHere message="You are subscribed. All of Citlali is open to you." />
  ) : (
    <Paywall />
  );
}
