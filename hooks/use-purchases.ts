import { useState } from 'react';

import type { PurchaseOutcome, StoreAnswer } from '../lib/services';
import { useApp, useStores } from './app-context';
import { showToast } from './show-toast';

const PURCHASE_MESSAGES: Record<Exclude<PurchaseOutcome, 'cancelled'>, string> = {
  purchased: 'Thank you for subscribing.',
  pending: 'Your payment is pending. Citlali unlocks when the store confirms it.',
  refused: 'The store did not complete the purchase. Nothing has changed.',
};

const RESTORE_MESSAGES: Record<StoreAnswer['status'], string> = {
  active: 'Your subscription is restored.',
  none: 'No active subscription was found for this store account.',
  unreachable: 'The store could not be reached. Check your connection and try again.',
};

export function usePurchases() {
  const { billing } = useApp().services;
  const { subscription } = useStores();
  const [working, setWorking] = useState<'subscribe' | 'restore' | null>(null);

  async function subscribe() {
    setWorking('subscribe');
    const outcome = await subscription.getState().subscribe();
    setWorking(null);
    if (outcome !== 'cancelled') showToast(PURCHASE_MESSAGES[outcome]);
  }

  async function restore() {
    setWorking('restore');
    const { status } = await subscription.getState().restore();
    setWorking(null);
    showToast(RESTORE_MESSAGES[status]);
  }

  function manage() {
    billing.manage().catch(() => showToast('The store’s subscriptions page could not be opened.'));
  }

  return { working, subscribe, restore, manage };
}
