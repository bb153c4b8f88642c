import { ErrorCode } from 'expo-iap';

import appConfig from '../../app.json';
import { createBilling } from '../../lib/device/billing';
import { DAY_MS, NOW, silence, SKU, store, storeError, subscription } from './mock-store';

jest.mock('expo-iap');

function launch({ online = true } = {}) {
  return createBilling({ isOnline: async () => online, onChange: () => () => {} });
}

function lapsedWithGraceUntil(gracePeriodExpirationDate: number) {
  return subscription({
    isActive: false,
    expirationDateIOS: NOW - 2 * DAY_MS,
    renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate },
  });
}

test('the store is asked about our product by its id', async () => {
  await launch().getEntitlement();

  expect(store.getActiveSubscriptions).toHaveBeenCalledWith([SKU]);
});

test.each([
  ['no subscription', [], { status: 'none' }],
  [
    'Apple’s, with its expiry',
    [subscription({ expirationDateIOS: NOW + DAY_MS })],
    { status: 'active', expiresAt: '2026-01-11T00:00:00.000Z' },
  ],
  ['Google’s, which has no expiry', [subscription()], { status: 'active', expiresAt: null }],
  ['one not yet paid for', [subscription({ isActive: false })], { status: 'none' }],
  [
    'Apple’s, in billing grace',
    [lapsedWithGraceUntil(NOW + 3 * DAY_MS)],
    { status: 'active', expiresAt: '2026-01-13T00:00:00.000Z' },
  ],
  ['Apple’s, after billing grace', [lapsedWithGraceUntil(NOW)], { status: 'none' }],
  [
    'a lapsed one and a live one',
    [subscription({ isActive: false }), subscription()],
    { status: 'active', expiresAt: null },
  ],
])('the store’s answer is read: %s', async (_, subscriptions, answer) => {
  store.getActiveSubscriptions.mockResolvedValue(subscriptions);

  expect(await launch().getEntitlement()).toEqual(answer);
});

test('an empty answer while offline is unreachable', async () => {
  expect(await launch({ online: false }).getEntitlement()).toEqual({ status: 'unreachable' });
});

test('a subscription that the store remembers offline is active', async () => {
  store.getActiveSubscriptions.mockResolvedValue([subscription()]);

  expect(await launch({ online: false }).getEntitlement()).toMatchObject({ status: 'active' });
});

test('a store that declines the connection is unreachable', async () => {
  store.initConnection.mockResolvedValue(false);

  expect(await launch().getEntitlement()).toEqual({ status: 'unreachable' });
});

describe.each([
  ['getEntitlement', 'initConnection'],
  ['getEntitlement', 'getActiveSubscriptions'],
  ['restore', 'restorePurchases'],
] as const)('%s is unreachable when %s', (method, call) => {
  test('fails', async () => {
    store[call].mockRejectedValue(storeError(ErrorCode.ServiceError));

    expect(await launch()[method]()).toEqual({ status: 'unreachable' });
  });

  test('hangs', async () => {
    store[call].mockImplementation(silence);

    const answer = launch()[method]();
    await jest.runAllTimersAsync();

    expect(await answer).toEqual({ status: 'unreachable' });
  });
});

test('calls share one connection', async () => {
  const billing = launch();

  await Promise.all([billing.getEntitlement(), billing.getPrice()]);

  expect(store.initConnection).toHaveBeenCalledTimes(1);
});

test('a connection that failed at launch is tried again', async () => {
  store.initConnection.mockRejectedValueOnce(storeError(ErrorCode.InitConnection));
  const billing = launch();
  await billing.getEntitlement();

  expect(await billing.getEntitlement()).toEqual({ status: 'none' });
});

test('restoring asks the store afterwards what it found', async () => {
  store.restorePurchases.mockImplementation(async () => {
    store.getActiveSubscriptions.mockResolvedValue([subscription()]);
  });

  expect(await launch().restore()).toMatchObject({ status: 'active' });
});

test('restoring nothing does not claim success', async () => {
  expect(await launch().restore()).toEqual({ status: 'none' });
});

test('managing opens the store’s page for our subscription', async () => {
  await launch().manage();

  expect(store.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: SKU,
    packageNameAndroid: appConfig.expo.android.package,
  });
});

test('closing the sign-in sheet of Restore is not taken for an unreachable store', async () => {
  store.restorePurchases.mockRejectedValue(storeError(ErrorCode.UserCancelled));

  expect(await launch().restore()).toEqual({ status: 'none' });
});
