import type { ReactElement } from 'react';

import { useEntitlement } from '../../hooks/use-entitlement';
import { Loading } from '../ui/loading';
import { Paywall } from './paywall';

const PAID_ROUTES = ['scenario', 'star', 'entry/[date]', 'ask', 'conversations'];

function Gate({ children }: { children: ReactElement }) {
  const { status } = useEntitlement();
  if (status === 'checking') return <Loading label="Checking your subscription" />;
  return status === 'expired' ? <Paywall /> : children;
}

/** Every navigator's `screenLayout`, so a paid route is gated however it is reached. */
export function gatePaidRoutes({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  return PAID_ROUTES.includes(route.name) ? <Gate>{children}</Gate> : children;
}
