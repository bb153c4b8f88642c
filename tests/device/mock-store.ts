/** Drives a mocked expo-iap with values built from its types, shaped for the preset's platform. */
import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

export const SKU = 'citlali_monthly';
export const NOW = Date.UTC(2026, 0, 10);
export const DAY_MS = 86_400_000;

export const store = jest.mocked(ExpoIap);
export const silence = () => new Promise<never>(() => {});
/** Lets every promise that can settle do so. */
export const settled = () => jest.advanceTimersByTimeAsync(0);

const purchaseListeners = new Set<(purchase: ExpoIap.Purchase) => void>();
const errorListeners = new Set<(error: ExpoIap.ExpoPurchaseError) => void>();

export function listenerCount() {
  return purchaseListeners.size + errorListeners.size;
}

export function sendPurchase(sent: ExpoIap.Purchase) {
  for (const listener of purchaseListeners) listener(sent);
}

export function sendError(code: ExpoIap.ErrorCode) {
  for (const listener of errorListeners) listener(storeError(code));
}

export function storeError(code: ExpoIap.ErrorCode): ExpoIap.ExpoPurchaseError {
  return { name: 'PurchaseError', message: 'From the store', code };
}

export function purchase(
  changes: Partial<ExpoIap.PurchaseAndroid & ExpoIap.PurchaseIOS> = {},
): ExpoIap.Purchase {
  return {
    id: '1',
    transactionId: '1',
    transactionDate: NOW,
    productId: SKU,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    quantity: 1,
    isAutoRenewing: true,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    ...changes,
  };
}

export function subscription(
  changes: Partial<ExpoIap.ActiveSubscription> = {},
): ExpoIap.ActiveSubscription {
  return { productId: SKU, isActive: true, transactionId: '1', transactionDate: NOW, ...changes };
}

const product = {
  id: SKU,
  title: 'Citlali',
  description: '',
  currency: 'MXN',
  type: 'subs',
} as const;

const appleProduct: ExpoIap.ProductSubscriptionIOS = {
  ...product,
  platform: 'ios',
  displayPrice: 'MX$49.00',
  displayNameIOS: 'Citlali',
  introductoryPricePaymentModeIOS: 'empty',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  typeIOS: 'auto-renewable-subscription',
};

function googleOffer(id: string, prices: number[]): ExpoIap.SubscriptionOffer {
  const pricingPhaseList = prices.map((price) => ({
    formattedPrice: `MX$${price}.00`,
    priceAmountMicros: String(price * 1e6),
    priceCurrencyCode: 'MXN',
    billingPeriod: 'P1M',
    billingCycleCount: price === 0 ? 1 : 0,
    recurrenceMode: price === 0 ? 2 : 1,
  }));
  return {
    id,
    type: 'introductory',
    price: prices[0],
    displayPrice: pricingPhaseList[0].formattedPrice,
    basePlanIdAndroid: 'monthly',
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

/** A promotion comes first, and lends the product its price. */
export const googleProduct: ExpoIap.ProductSubscriptionAndroid = {
  ...product,
  platform: 'android',
  displayPrice: 'MX$0.00',
  nameAndroid: 'Citlali',
  subscriptionOffers: [googleOffer('free-month', [0, 49]), googleOffer('monthly', [49])],
};

function listenWith<T>(listeners: Set<T>) {
  return (listener: T) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

/** A reachable store that has sold this user nothing. */
function resetStore() {
  purchaseListeners.clear();
  errorListeners.clear();
  store.purchaseUpdatedListener.mockReset().mockImplementation(listenWith(purchaseListeners));
  store.purchaseErrorListener.mockReset().mockImplementation(listenWith(errorListeners));
  store.initConnection.mockReset().mockResolvedValue(true);
  store.getActiveSubscriptions.mockReset().mockResolvedValue([]);
  store.getAvailablePurchases.mockReset().mockResolvedValue([]);
  store.fetchProducts
    .mockReset()
    .mockResolvedValue([Platform.OS === 'ios' ? appleProduct : googleProduct]);
  store.requestPurchase.mockReset().mockResolvedValue([]);
  store.finishTransaction.mockReset().mockResolvedValue();
  store.restorePurchases.mockReset().mockResolvedValue();
  store.deepLinkToSubscriptions.mockReset().mockResolvedValue();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetStore();
});

afterEach(() => jest.useRealTimers());
