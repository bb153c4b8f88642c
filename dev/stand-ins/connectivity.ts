import type { Connectivity } from '../../lib/services';
import type { Switches } from '../switches';

export function createConnectivity(switches: Switches): Connectivity {
  return {
    isOnline: async () => switches.getState().network === 'online',
    onChange: (listener) =>
      switches.subscribe(({ network }, before) => {
        if (network !== before.network) listener(network === 'online');
      }),
  };
}
