/** What format 1 stored and exported must open, whole, in every release. Never edit the samples. */
import { scenarioOfEntry } from '../../../lib/practice/scenarios';
import { entriesIn } from '../../../lib/stores/practice-store';
import { importInto, launchStores, newPhone } from '../../support/phone';
import backup from '../../support/samples/backup-format-1.json';
import storedValues from '../../support/samples/stored-format-1.json';

async function phoneWithStoredData() {
  const phone = newPhone();
  for (const [key, value] of Object.entries(storedValues))
    phone.values.set(key, JSON.stringify(value));
  return phone;
}

async function phoneWithImportedBackup() {
  const phone = newPhone();
  await importInto(phone, backup);
  return phone;
}

describe.each([
  ['stored data', phoneWithStoredData],
  ['a backup file', phoneWithImportedBackup],
])('%s of format 1', (_name, createPhone) => {
  test('opens with its profile', async () => {
    const { profile } = await launchStores(await createPhone());
    const { onboardedAt, ...travelling } = backup.profile;
    expect(profile.getState().profile).toMatchObject(travelling);
  });

  test('opens with its practice', async () => {
    const { practice } = await launchStores(await createPhone());
    await practice.getState().loadHistory();
    expect(entriesIn(practice.getState().years)).toEqual(backup.practice);
  });

  test('opens with its conversation and quotation', async () => {
    const { chat, conversations } = await launchStores(await createPhone());
    await conversations.getState().load();
    await chat.getState().open(conversations.getState().listed[0].key);
    const [answered, refused, interrupted] = backup.conversations[0].exchanges;
    expect(chat.getState()).toMatchObject({
      conversation: { exchanges: [answered, refused, { ...interrupted, status: 'failed' }] },
      passages: backup.passages,
    });
  });
});

test('a stored entitlement of format 1 opens', async () => {
  const phone = await phoneWithStoredData();
  phone.switches.setState({ store: 'unreachable' });
  const { subscription } = await launchStores(phone);
  expect(subscription.getState().cache).toEqual(storedValues.entitlement.data);
});

test.each(backup.practice)(
  'the entry of $localDate still points at a choice of its aspect',
  (entry) => {
    expect(scenarioOfEntry(entry).choices[entry.choiceIndex].aspect).toBe(entry.aspect);
  },
);
