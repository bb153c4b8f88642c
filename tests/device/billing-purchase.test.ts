import { ErrorCode } from 'expo-iap';

import { createBilling } from '../../lib/device/billing';
import {
  DAY_MS,
  googleProduct,
  listenerCount,
  NOW,
  purchase,
  sendError,
  sendPurchase,
  settled,
  silence,
  SKU,
  store,
  storeError,
  subscription,
} from './mock-store';

jest.mock('expo-iap');

const launch = () => createBilling({ isOnline: async () => true, onChange: () => () => {} });

/** Opens the purchase sheet, lets the store act, and gives the outcome. */
async function subscribeWhile(storeActs: () => unknown) {
  const outcome = launch().subscribe();
  await settled();
  await storeActs();
  return outcome;
}

describe('the price', () => {
  test('is the monthly one as the store writes it, not a promotion’s', async () => {
    expect(await launch().getPrice()).toBe('MX$49.00');
  });

  test.each([
    ['does not know the product', async () => []],
    ['offers no plan', async () => [{ ...googleProduct, subscriptionOffers: [] }]],
    ['fails', () => Promise.reject(storeError(ErrorCode.QueryProduct))],
    ['hangs', silence],
  ])('is null when the store %s', async (_, fetchProducts) => {
    store.fetchProducts.mockImplementation(fetchProducts);

    const price = launch().getPrice();
    await jest.runAllTimersAsync();

    expect(await price).toBeNull();
  });
});

describe('subscribing', () => {
  test('gives Google the base plan’s offer token', async () => {
    store.fetchProducts.mockResolvedValue([googleProduct]);

    await subscribeWhile(() => sendPurchase(purchase()));

    expect(store.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: SKU },
        google: { skus: [SKU], subscriptionOffers: [{ sku: SKU, offerToken: 'monthly-token' }] },
      },
    });
  });

  test.each(['purchased', 'pending'] as const)('follows a purchase that is %s', async (state) => {
    expect(await subscribeWhile(() => sendPurchase(purchase({ purchaseState: state })))).toBe(
      state,
    );
  });

  describe.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.Pending, 'pending'],
    [ErrorCode.AlreadyOwned, 'purchased'],
    [ErrorCode.BillingUnavailable, 'refused'],
  ])('takes %s as %s', (code, outcome) => {
    test('from an event', async () => {
      expect(await subscribeWhile(() => sendError(code))).toBe(outcome);
    });

    test('from a rejection', async () => {
      store.requestPurchase.mockRejectedValue(storeError(code));

      expect(await launch().subscribe()).toBe(outcome);
    });
  });

  test('accepts a purchase that comes back with no event', async () => {
    store.requestPurchase.mockResolvedValue(purchase());

    expect(await launch().subscribe()).toBe('purchased');
  });

  test('does not take a replay of a past month for a purchase', async () => {
    const outcome = await subscribeWhile(() => {
      sendPurchase(purchase({ expirationDateIOS: NOW - DAY_MS }));
      sendError(ErrorCode.UserCancelled);
    });

    expect(outcome).toBe('cancelled');
  });

  test('is refused when there is nothing to sell', async () => {
    store.fetchProducts.mockResolvedValue([]);

    expect(await launch().subscribe()).toBe('refused');
  });

  test('ends as pending when the store never answers', async () => {
    store.requestPurchase.mockImplementation(silence);

    expect(await subscribeWhile(() => jest.runAllTimersAsync())).toBe('pending');
  });

  test('leaves only the listener from launch behind', async () => {
    await subscribeWhile(() => sendError(ErrorCode.UserCancelled));

    expect(listenerCount()).toBe(1);
  });
});

describe('finishing', () => {
  const unacknowledged = purchase({ isAcknowledgedAndroid: false });

  test('covers a purchase that the store delivers while connecting at launch', async () => {
    store.initConnection.mockImplementation(async () => {
      sendPurchase(purchase());
      return true;
    });

    launch();
    await settled();

    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase: purchase(),
      isConsumable: false,
    });
  });

  test.each([
    ['purchased', 1],
    ['pending', 0],
  ] as const)('a new purchase that is %s takes %d calls', async (purchaseState, calls) => {
    await subscribeWhile(() => sendPurchase(purchase({ purchaseState })));

    expect(store.finishTransaction).toHaveBeenCalledTimes(calls);
  });

  test('sweeps up only paid and unacknowledged purchases at launch', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      purchase({ isAcknowledgedAndroid: true }),
      purchase({ isAcknowledgedAndroid: false, purchaseState: 'pending' }),
      unacknowledged,
    ]);

    launch();
    await settled();

    expect(store.finishTransaction.mock.calls).toEqual([
      [{ purchase: unacknowledged, isConsumable: false }],
    ]);
  });

  test('sweeps again when a later check finds a subscription', async () => {
    const billing = launch();
    await settled();
    store.getActiveSubscriptions.mockResolvedValue([subscription()]);
    store.getAvailablePurchases.mockResolvedValue([unacknowledged]);

    await billing.getEntitlement();
    await settled();

    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('that fails does not undo the purchase', async () => {
    store.finishTransaction.mockRejectedValue(storeError(ErrorCode.NetworkError));

    expect(await subscribeWhile(() => sendPurchase(purchase()))).toBe('purchased');
  });
});

describe('a listener', () => {
  test('hears of a payment once it is approved, and not before', () => {
    const listener = jest.fn();
    launch().onChange(listener);

    sendPurchase(purchase({ purchaseState: 'pending' }));
    sendPurchase(purchase());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('hears nothing once removed', () => {
    const listener = jest.fn();
    const unsubscribe = launch().onChange(listener);

    unsubscribe();
    sendPurchase(purchase());

    expect(listener).not.toHaveBeenCalled();
  });
});
