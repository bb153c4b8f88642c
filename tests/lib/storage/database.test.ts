import { z } from 'zod';

import { createMemoryStorage } from '../../../dev/stand-ins/storage';
import { createDatabase, UnreadableValueError } from '../../../lib/storage/database';

const slot = { key: 'words', schema: z.array(z.string()) };
const adding = (word) => (words) => [...(words ?? []), word];

function open(text = undefined) {
  const values = new Map(text === undefined ? [] : [[slot.key, text]]);
  const storage = createMemoryStorage(values);
  const run = new AbortController();
  return { values, storage, run, database: createDatabase(storage, run.signal) };
}

test('a value is stored with its format version', async () => {
  const { database, values } = open();
  await database.update(slot, adding('atl'));
  expect(JSON.parse(values.get(slot.key))).toEqual({ format: 1, data: ['atl'] });
});

describe.each([
  ['cut short', '{"format":1,"da'],
  ['empty', ''],
  ['of the wrong shape', '{"format":1,"data":[7]}'],
  ['without a version', '["atl"]'],
  ['of a newer format', '{"format":2,"data":["atl"]}'],
])('a value that is %s', (_name, text) => {
  test('reads as unreadable', async () => {
    expect(await open(text).database.read(slot)).toEqual({ status: 'unreadable' });
  });

  test('is never written over', async () => {
    const { database, values } = open(text);
    await expect(database.update(slot, adding('atl'))).rejects.toThrow(UnreadableValueError);
    await database.addMissing([[slot, ['atl']]]);
    expect(values.get(slot.key)).toBe(text);
  });
});

test('a read that fails is not taken for an empty value', async () => {
  const { database, storage } = open();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Row too big'));
  await expect(database.update(slot, adding('atl'))).rejects.toThrow(UnreadableValueError);
});

test('updates made at once are all kept', async () => {
  const { database } = open();
  await Promise.all([database.update(slot, adding('atl')), database.update(slot, adding('calli'))]);
  expect((await database.read(slot)).value).toEqual(['atl', 'calli']);
});

test.each([
  ['over 1 MB', 'é'.repeat(500_000)],
  ['that could not be read back', 7],
])('a value %s is refused', async (_name, word) => {
  const { database, values } = open();
  await expect(database.update(slot, adding(word))).rejects.toThrow();
  expect(values.size).toBe(0);
});

test('a write that is waiting when the run ends is refused', async () => {
  const { database, run } = open();
  const write = database.update(slot, adding('atl'));
  run.abort();
  await expect(write).rejects.toThrow('closed');
});
