import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../services';

/** A Wi-Fi network with no way out is offline. A phone that cannot tell is online. */
function reachesInternet(state: NetworkState): boolean {
  return state.isInternetReachable ?? state.isConnected ?? true;
}

export function createConnectivity(): Connectivity {
  return {
    async isOnline() {
      return reachesInternet(await getNetworkStateAsync());
    },
    onChange(listener) {
      let wasOnline: boolean | undefined;
      const subscription = addNetworkStateListener((state) => {
        const online = reachesInternet(state);
        // Android also sends an event when only the network's speed or signal has changed.
        if (online === wasOnline) return;
        wasOnline = online;
        listener(online);
      });
      return () => subscription.remove();
    },
  };
}
