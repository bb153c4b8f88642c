/** What the stores' answers mean to the app. */
import type { ActiveSubscription, ProductOrSubscription, Purchase } from 'expo-iap';

import type { PurchaseOutcome, StoreAnswer } from '../services';

export interface Plan {
  price: string;
  /** Google Play sells nothing without one. The App Store has none. */
  offerToken: string | null;
}

export function readSubscriptions(subscriptions: ActiveSubscription[], now: number): StoreAnswer {
  for (const { isActive, expirationDateIOS, renewalInfoIOS } of subscriptions) {
    // While Apple retries a failed payment, `isActive` is false but the user is still owed access.
    const graceEnd = renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
    const inGrace = graceEnd > now;
    if (!isActive && !inGrace) continue;
    // Google Play tells the device no expiry date.
    const end = inGrace ? graceEnd : expirationDateIOS;
    return { status: 'active', expiresAt: end ? new Date(end).toISOString() : null };
  }
  return { status: 'none' };
}

export function readPlan(product: ProductOrSubscription | undefined): Plan | null {
  if (product?.type !== 'subs') return null;
  if (product.platform === 'ios') {
    return product.displayPrice ? { price: product.displayPrice, offerToken: null } : null;
  }
  // Promotions put a cheaper phase first. The paywall shows one price, so it sells the base plan.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) return null;
  return { price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

/** Null for a transaction that settles nothing, such as a past month's, which StoreKit replays. */
export function readPurchase(purchase: Purchase, now: number): PurchaseOutcome | null {
  const expiry = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
  if (expiry && expiry <= now) return null;
  return purchase.purchaseState === 'unknown' ? null : purchase.purchaseState;
}

export function readPurchaseError(error: unknown): PurchaseOutcome {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  switch (code) {
    case 'user-cancelled':
      return 'cancelled';
    case 'deferred-payment':
    case 'pending':
      return 'pending';
    case 'already-owned':
      return 'purchased';
    default:
      return 'refused';
  }
}

export function awaitsAcknowledgement(purchase: Purchase): boolean {
  return (
    purchase.purchaseState === 'purchased' &&
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === false
  );
}
