import * as fc from 'fast-check';

import { readBackup } from '../../../lib/backup/backup-file';
import { SEEDED, withOneValueReplaced } from '../../support/arbitraries';
import { importInto, newPhone, storesOn } from '../../support/phone';
import backup from '../../support/samples/backup-format-1.json';

const text = JSON.stringify(backup);
const indented = JSON.stringify(backup, null, '\t');
const changed = (changes) => JSON.stringify({ ...backup, ...changes });
const [entry] = backup.practice;
const [conversation] = backup.conversations;

test.each([
  ['re-indented', indented],
  ['with its times respelt', text.replaceAll('.000Z', '+00:00')],
  ['with a byte-order mark', `\uFEFF${text}`],
  ['with CRLF', `${indented.replaceAll('\n', '\r\n')}\r\n`],
])('a backup %s reads the same', (_name, variant) => {
  expect(readBackup(variant)).toEqual({ status: 'valid', backup });
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a photo', '\uFFFDPNG\r\n', 'not-a-backup'],
  ['another app’s JSON', '{"app":"other","format":1}', 'not-a-backup'],
  ['a truncated backup', text.slice(0, 200), 'incomplete'],
  ['a newer backup', changed({ format: 2, practice: 'new shape' }), 'newer-format'],
  ['an impossible date', changed({ practice: [{ ...entry, localDate: '2025-02-30' }] }), 'damaged'],
  ['a sign that is not its date’s', changed({ practice: [{ ...entry, signIndex: 0 }] }), 'damaged'],
  ['two choices on one date', changed({ practice: [entry, entry] }), 'damaged'],
  ['one conversation twice', changed({ conversations: [conversation, conversation] }), 'damaged'],
  [
    'a conversation too large to store',
    changed({ conversations: [{ ...conversation, title: 'a'.repeat(1e6) }] }),
    'damaged',
  ],
])('%s is refused for that cause', (_name, file, status) => {
  expect(readBackup(file).status).toBe(status);
});

test('a bad value is named by its place', () => {
  expect(readBackup(changed({ practice: [{ ...entry, aspect: 'luck' }] })).where).toContain(
    'practice.0.aspect',
  );
});

describe('properties', () => {
  test('no backup that is cut short is valid', () => {
    const isRefused = (length) => readBackup(text.slice(0, length)).status !== 'valid';
    fc.assert(fc.property(fc.nat(text.length - 1), isRefused), SEEDED);
  });

  test('arbitrary text or JSON is refused without a crash', () => {
    const anyFile = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
    fc.assert(
      fc.property(anyFile, (file) => readBackup(file).status !== 'valid'),
      SEEDED,
    );
  });

  test('a backup with one value replaced changes nothing, or else imports to readable data', async () => {
    const check = async (damaged) => {
      const phone = newPhone();
      const { summary } = await importInto(phone, damaged);
      const { backup: store } = storesOn(phone);
      await store.getState().exportFile();
      expect(store.getState().problem).toBeNull();
      expect(phone.values.size > 0).toBe(summary !== null);
    };
    await fc.assert(fc.asyncProperty(withOneValueReplaced(backup), check), SEEDED);
  });
});
