import type { Billing, StoreAnswer } from '../../lib/services';
import type { Switches } from '../switches';

export function createBilling(switches: Switches): Billing {
  function isReachable(): boolean {
    const { store, network } = switches.getState();
    return store === 'reachable' && network === 'online';
  }

  async function getEntitlement(): Promise<StoreAnswer> {
    if (!isReachable()) return { status: 'unreachable' };
    return switches.getState().subscribed
      ? { status: 'active', expiresAt: null }
      : { status: 'none' };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getPrice: async () => (isReachable() ? '$3.99' : null),

    async subscribe() {
      const outcome = isReachable() ? switches.getState().purchase : 'refused';
      if (outcome === 'purchased') switches.setState({ subscribed: true });
      return outcome;
    },

    async manage() {
      throw new Error('The stand-in store has no page');
    },

    onChange: (listener) =>
      switches.subscribe(({ subscribed }, before) => {
        if (subscribed !== before.subscribed) listener();
      }),
  };
}
