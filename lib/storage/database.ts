import { z } from 'zod';

import { createQueue } from '../queue';
import type { KeyValueStorage } from '../services';
import { byteLength, MAX_VALUE_BYTES } from './size';

const FORMAT = 1;
/** iOS rewrites its list of keys on every write, so many new values go in together. */
const BATCH_SIZE = 250;

const envelopeSchema = z.object({ format: z.literal(FORMAT), data: z.unknown() });

/** A key, and the shape of what is stored under it. */
export interface Slot<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export type Reading<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

export class UnreadableValueError extends Error {}

function serialise(data: unknown): string {
  return JSON.stringify({ format: FORMAT, data });
}

export function fitsInOneValue(data: unknown): boolean {
  return byteLength(serialise(data)) <= MAX_VALUE_BYTES;
}

/**
 * Versioned, validated values on top of key-value storage. Writes run one at a time, never
 * replace a value that cannot be read, and are refused once `closed` has aborted.
 */
export function createDatabase(storage: KeyValueStorage, closed: AbortSignal) {
  const enqueue = createQueue();

  async function read<Value>({ key, schema }: Slot<Value>): Promise<Reading<Value>> {
    try {
      const text = await storage.getItem(key);
      if (text === null) return { status: 'missing' };
      return { status: 'found', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
    } catch {
      return { status: 'unreadable' };
    }
  }

  async function write<Value>(items: [Slot<Value>, Value][]) {
    if (closed.aborted) throw new Error('The database is closed');
    const pairs = items.map(([{ key }, value]): [string, string] => [key, serialise(value)]);
    for (const [key, text] of pairs) {
      if (byteLength(text) > MAX_VALUE_BYTES) throw new Error(`${key} is too large to store`);
    }
    await storage.multiSet(pairs);
  }

  return {
    /** Waits for earlier writes, so a slow read cannot bring back what they replaced. */
    read: <Value>(slot: Slot<Value>) => enqueue(() => read(slot)),

    readAll: <Value>(slots: Slot<Value>[]) => enqueue(() => Promise.all(slots.map(read))),

    /** In ascending order. */
    async keysStartingWith(prefix: string): Promise<string[]> {
      const keys = await enqueue(() => storage.getAllKeys());
      return keys.filter((key) => key.startsWith(prefix)).sort();
    },

    /** Stores what `change` makes of the current value, unless it returns that same value. */
    update<Value, Next extends Value | null>(
      slot: Slot<Value>,
      change: (current: Value | null) => Next,
    ): Promise<Next> {
      return enqueue(async () => {
        const reading = await read(slot);
        if (reading.status === 'unreadable') throw new UnreadableValueError(slot.key);
        const current = valueOf(reading);
        const next = change(current);
        // Parsing first means that nothing is stored which the next launch would reject.
        if (next !== current) await write([[slot, slot.schema.parse(next)]]);
        return next;
      });
    },

    /** Stores each value whose slot is empty, and leaves the other slots as they are. */
    async addMissing<Value>(items: [Slot<Value>, Value][]): Promise<void> {
      for (let start = 0; start < items.length; start += BATCH_SIZE) {
        const batch = items.slice(start, start + BATCH_SIZE);
        await enqueue(async () => {
          const stored = await Promise.all(batch.map(([{ key }]) => storage.getItem(key)));
          const missing = batch.filter((_, index) => stored[index] === null);
          if (missing.length > 0) await write(missing);
        });
      }
    },

    remove: (key: string) => enqueue(() => storage.multiRemove([key])),

    /** Not `clear()`, which on iOS also drops the folder's exclusion from iCloud backups. */
    removeEverything: () =>
      enqueue(async () => {
        const keys = await storage.getAllKeys();
        if (keys.length > 0) await storage.multiRemove(keys);
      }),
  };
}

export type Database = ReturnType<typeof createDatabase>;

export function valueOf<Value>(reading: Reading<Value>): Value | null {
  return reading.status === 'found' ? reading.value : null;
}

export function foundValues<Value>(readings: Reading<Value>[]): Value[] {
  return readings.flatMap((reading) => (reading.status === 'found' ? [reading.value] : []));
}
