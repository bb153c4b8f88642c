import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import appConfig from '../../app.json';
import type { Billing, Connectivity, PurchaseOutcome, StoreAnswer } from '../services';
import {
  awaitsAcknowledgement,
  readPlan,
  readPurchase,
  readPurchaseError,
  readSubscriptions,
  type Plan,
} from './billing-results';

/** The monthly subscription's product id, in both stores. */
const SKU = 'citlali_monthly';
const QUERY_TIMEOUT_MS = 10_000;
/** For calls that show the store's own sheet, where the user may have a password to type. */
const SHEET_TIMEOUT_MS = 120_000;

function withinTime<T>(work: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer.')), timeoutMs);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** The screens get a plain outcome, so the store's own reason goes to the device's log. */
function logFailure(error: unknown): void {
  console.warn('A call to the store failed.', error);
}

/** If this fails, Apple sends the purchase again at launch, and the next sweep finds Google's. */
function finish(purchase: Purchase): void {
  finishTransaction({ purchase, isConsumable: false }).catch(logFailure);
}

function showPurchaseSheet({ offerToken }: Plan): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    // A silent store may yet take the payment, so silence is not a refusal.
    const timer = setTimeout(() => settle('pending'), SHEET_TIMEOUT_MS);
    const errors = purchaseErrorListener(fail);
    const updates = purchaseUpdatedListener((purchase) => {
      const outcome = readPurchase(purchase, Date.now());
      if (outcome) settle(outcome);
    });

    function settle(outcome: PurchaseOutcome) {
      clearTimeout(timer);
      errors.remove();
      updates.remove();
      resolve(outcome);
    }

    function fail(error: unknown) {
      const outcome = readPurchaseError(error);
      if (outcome === 'refused') logFailure(error);
      settle(outcome);
    }

    const subscriptionOffers = offerToken ? [{ sku: SKU, offerToken }] : [];
    requestPurchase({
      type: 'subs',
      request: { apple: { sku: SKU }, google: { skus: [SKU], subscriptionOffers } },
    }).then((result) => {
      // On iOS, a transaction that the listeners have already seen comes back only this way.
      const purchase = Array.isArray(result) ? result[0] : result;
      if (purchase) settle(readPurchase(purchase, Date.now()) ?? 'refused');
    }, fail);
  });
}

/** Call this at launch: the store delivers purchases made while the app was closed at once. */
export function createBilling(connectivity: Connectivity): Billing {
  let connection: Promise<boolean> | null = null;

  async function callStore<T>(call: () => Promise<T>, timeoutMs = QUERY_TIMEOUT_MS): Promise<T> {
    try {
      connection ??= withinTime(initConnection(), QUERY_TIMEOUT_MS);
      if (!(await connection)) throw new Error('The store refused the connection.');
      return await withinTime(call(), timeoutMs);
    } catch (error) {
      // Google Play drops the connection when it updates itself, so the next call opens a new one.
      connection = null;
      throw error;
    }
  }

  /** Google refunds a purchase that the app has not acknowledged within three days. */
  function sweep(): void {
    callStore(getAvailablePurchases).then(
      (purchases) => purchases.filter(awaitsAcknowledgement).forEach(finish),
      logFailure,
    );
  }

  async function getEntitlement(): Promise<StoreAnswer> {
    try {
      const subscriptions = await callStore(() => getActiveSubscriptions([SKU]));
      const answer = readSubscriptions(subscriptions, Date.now());
      if (answer.status === 'active') {
        // An app can stay open for longer than three days, so the sweep at launch is not enough.
        sweep();
        return answer;
      }
      // Offline, the store answers from a cache that may be empty for a paying user.
      const online = await withinTime(connectivity.isOnline(), QUERY_TIMEOUT_MS);
      return online ? answer : { status: 'unreachable' };
    } catch (error) {
      logFailure(error);
      return { status: 'unreachable' };
    }
  }

  async function getPlan(): Promise<Plan | null> {
    try {
      const products = await callStore(() => fetchProducts({ skus: [SKU], type: 'subs' }));
      return readPlan(products?.[0]);
    } catch (error) {
      logFailure(error);
      return null;
    }
  }

  purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState === 'purchased') finish(purchase);
  });
  sweep();

  return {
    getEntitlement,

    async subscribe() {
      const plan = await getPlan();
      return plan ? showPurchaseSheet(plan) : 'refused';
    },

    async restore() {
      try {
        await callStore(restorePurchases, SHEET_TIMEOUT_MS);
      } catch (error) {
        // Closing Apple's sign-in sheet says nothing about the connection.
        if (readPurchaseError(error) === 'cancelled') return getEntitlement();
        logFailure(error);
        return { status: 'unreachable' };
      }
      return getEntitlement();
    },

    async getPrice() {
      const plan = await getPlan();
      return plan?.price ?? null;
    },

    manage: () =>
      deepLinkToSubscriptions({
        skuAndroid: SKU,
        packageNameAndroid: appConfig.expo.android.package,
      }),

    onChange(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (purchase.purchaseState === 'purchased') listener();
      });
      return () => subscription.remove();
    },
  };
}
