import type { Services } from '../../lib/services';
import { createSwitches } from '../switches';
import { createAskServer } from './ask-server';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createReminders } from './reminders';
import { withWriteSwitch } from './storage';

/** The services that switches control, for the dev entry, the tests and the benchmark. */
export function createStandIns({ storage, loadCorpus }: Pick<Services, 'storage' | 'loadCorpus'>) {
  const switches = createSwitches();
  return {
    switches,
    clock: createClock(switches),
    storage: withWriteSwitch(storage, switches),
    connectivity: createConnectivity(switches),
    askServer: createAskServer(switches),
    billing: createBilling(switches),
    reminders: createReminders(switches),
    loadCorpus() {
      if (switches.getState().corpus === 'crashes')
        throw new Error('The corpus switch is on “crashes”');
      return loadCorpus();
    },
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
