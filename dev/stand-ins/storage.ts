import type { KeyValueStorage } from '../../lib/services';
import type { Switches } from '../switches';

export function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function withWriteSwitch(storage: KeyValueStorage, switches: Switches): KeyValueStorage {
  async function unlessFailing(write: () => Promise<void>) {
    if (switches.getState().writes === 'fail') throw new Error('The disk is full');
    await write();
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiSet: (pairs) => unlessFailing(() => storage.multiSet(pairs)),
    multiRemove: (keys) => unlessFailing(() => storage.multiRemove(keys)),
  };
}
