import * as Network from 'expo-network';

import { createConnectivity } from '../../lib/device/connectivity';

jest.mock('expo-network');

const network = jest.mocked(Network);
const ONLINE: Network.NetworkState = { isConnected: true, isInternetReachable: true };
const OFFLINE: Network.NetworkState = { isConnected: false, isInternetReachable: false };

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['a working network', true, ONLINE],
  ['no network', false, OFFLINE],
  ['Wi-Fi with no way out', false, { isConnected: true, isInternetReachable: false }],
  ['an unknown state', true, {}],
])('with %s, online is %s', async (_, online, state) => {
  network.getNetworkStateAsync.mockResolvedValue(state);

  expect(await createConnectivity().isOnline()).toBe(online);
});

test('a listener hears each change once', () => {
  const listener = jest.fn();
  createConnectivity().onChange(listener);

  const [send] = network.addNetworkStateListener.mock.calls[0];
  for (const state of [OFFLINE, ONLINE, ONLINE, OFFLINE]) send(state);

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

test('unsubscribing removes the system’s listener', () => {
  const remove = jest.fn();
  network.addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = createConnectivity().onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
