import { screen } from '@testing-library/react-native';

import { ask, openApp, restartApp, tap } from '../support/app';
import { launchStores, onboardedPhone, storedKeys, TODAY } from '../support/phone';

test('a new conversation starts empty', async () => {
  await openApp(await onboardedPhone(), '/ask');
  await ask('Who is Tlaloc?');
  await tap('New conversation');
  expect(screen.queryByText('Who is Tlaloc?')).toBeNull();
});

test('a past conversation opens with its quotations, without the corpus', async () => {
  const phone = await onboardedPhone();
  await openApp(phone, '/ask');
  await ask('Who is Tlaloc?');
  phone.switches.setState({ corpus: 'crashes' });
  await restartApp(phone, '/ask');
  await tap('Past conversations');
  await tap(/^Who is Tlaloc/);
  expect(screen.getByText(/^Invented test text.*Tlaloc/)).toBeVisible();
});

test('a deleted conversation is gone from the list and from storage', async () => {
  const phone = await onboardedPhone();
  await openApp(phone, '/ask');
  await ask('Who is Tlaloc?');
  await tap('Past conversations');
  await tap('Delete: Who is Tlaloc?');
  expect(screen.getByText(/No conversations yet/)).toBeVisible();
  expect(storedKeys(phone, 'conversation/')).toEqual([]);
});

test('a damaged conversation is listed as such', async () => {
  const phone = await onboardedPhone();
  phone.values.set('conversation/2026-01-01T12:00:00.000Z/x', '{"format":1,"da');
  await openApp(phone, '/conversations');
  expect(screen.getByText('A conversation that could not be read')).toBeVisible();
});

test('after 3,000 messages of 1 KB and a restart, every chat loads and practice is untouched', async () => {
  const phone = await onboardedPhone();
  // As on Android, which cannot read back a value over about 2 MB.
  phone.storage.getItem = async (key) => {
    if (Buffer.byteLength(phone.values.get(key) ?? '') > 2_000_000) throw new Error('Row too big');
    return phone.values.get(key) ?? null;
  };
  phone.askServer.ask = async () => ({ text: 'a'.repeat(1024), citations: [], refusal: false });
  const before = await launchStores(phone);
  await before.practice.getState().choose(TODAY, 0);
  for (let asked = 0; asked < 1500; asked += 1) await before.chat.getState().send('¿'.repeat(500));

  const { chat } = await launchStores(phone);
  let messages = 0;
  for (const key of storedKeys(phone, 'conversation/')) {
    await chat.getState().open(key);
    messages += 2 * chat.getState().conversation.exchanges.filter(({ answer }) => answer).length;
  }
  await openApp(phone, '/star');

  expect(messages).toBe(3000);
  expect(screen.getByText('1 day practised')).toBeVisible();
});
