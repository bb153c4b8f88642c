import { MAX_EXCHANGES } from '../../../lib/ask/conversation';
import { askRequestSchema } from '../../../lib/ask/protocol';
import { range } from '../../../lib/range';
import {
  backupOf,
  holdBack,
  importInto,
  launchStores,
  onboardedPhone,
  storedKeys,
} from '../../support/phone';

async function openChat(profile = {}) {
  const phone = await onboardedPhone(profile);
  const server = jest.spyOn(phone.askServer, 'ask');
  const { chat, conversations } = await launchStores(phone);
  return {
    phone,
    server,
    conversations,
    ...chat.getState(),
    current: () => chat.getState(),
    lastRequest: () => server.mock.lastCall[0],
  };
}

describe('the request', () => {
  test('it holds exactly what the server’s schema names', async () => {
    const { send, lastRequest } = await openChat({ birthDate: '2000-01-01' });
    await send('Who is Tlaloc?');
    expect(lastRequest()).toEqual(askRequestSchema.parse(lastRequest()));
  });

  test('it gives the birth pair and never the birth details', async () => {
    const birth = { birthDate: '1956-09-16', birthTime: '04:47', birthPlaceLabel: 'Tromsø' };
    const { send, lastRequest } = await openChat(birth);
    await send('What does my sign mean?');
    expect(lastRequest().birthPair).toEqual({ number: 7, signIndex: 9 });
    expect(JSON.stringify(lastRequest())).not.toMatch(/1956-09|04:47|Tromsø/);
  });

  test('its history is the last ten messages', async () => {
    const { send, lastRequest } = await openChat();
    for (const index of range(8)) await send(`Question ${index}`);
    expect(lastRequest().history).toHaveLength(10);
    expect(lastRequest().history[0]).toEqual({ role: 'user', text: 'Question 2' });
  });

  test('its history leaves out a question that failed', async () => {
    const { phone, send, lastRequest } = await openChat();
    phone.switches.setState({ answers: 'refusal' });
    await send('First');
    await send('Second');
    expect(lastRequest().history).toEqual([]);
  });

  test('none is made without consent', async () => {
    const { send, server } = await openChat({ aiConsent: false });
    await send('Who is Tlaloc?');
    expect(server).not.toHaveBeenCalled();
  });

  test.each([' \n ', 'a'.repeat(501)])(
    'none is made for a blank or over-long question',
    async (text) => {
      const { send, server } = await openChat();
      await send(text);
      expect(server).not.toHaveBeenCalled();
    },
  );

  test('a double tap makes one', async () => {
    const { send, server } = await openChat();
    await Promise.all([send('Who is Tlaloc?'), send('Who is Tlaloc?')]);
    expect(server).toHaveBeenCalledTimes(1);
  });
});

test('a title is the first 40 code points of the first question', async () => {
  const { send, current } = await openChat();
  await send('🌵'.repeat(41));
  expect(current().conversation.title).toBe(`${'🌵'.repeat(39)}…`);
});

test('a retried question keeps its place', async () => {
  const { phone, send, retry, current } = await openChat();
  phone.switches.setState({ answers: '429' });
  await send('First');
  phone.switches.setState({ answers: 'answer' });
  await send('Second');
  await retry(current().conversation.exchanges[0].question);
  expect(current().conversation.exchanges).toMatchObject([
    { status: 'sent', question: { text: 'First' } },
    { status: 'sent', question: { text: 'Second' } },
  ]);
});

test('a passage cited twice is stored once', async () => {
  const { phone, send, startNew } = await openChat();
  await send('Who is Tlaloc?');
  const afterFirst = storedKeys(phone, 'passage/');
  startNew();
  await send('Who is Tlaloc?');
  expect(afterFirst).not.toEqual([]);
  expect(storedKeys(phone, 'passage/')).toEqual(afterFirst);
});

test('a full conversation of the longest messages is stored, and the next question starts another', async () => {
  const { phone, server, send, current } = await openChat();
  // A control character takes six bytes in JSON, more than any other.
  server.mockResolvedValue({ text: '\u0001'.repeat(4000), citations: [], refusal: false });
  for (let asked = 0; asked < MAX_EXCHANGES; asked += 1) await send('\u0001'.repeat(500));
  expect(current().conversation.exchanges.at(-1).status).toBe('sent');
  await send('One more');
  expect(storedKeys(phone, 'conversation/')).toHaveLength(2);
});

test('a new conversation whose first question cannot be saved is not left open', async () => {
  const { phone, send, current } = await openChat();
  phone.switches.setState({ writes: 'fail' });
  await send('Who is Tlaloc?');
  expect(current()).toMatchObject({ openKey: null, problem: 'not-saved' });
});

describe('an answer that arrives late', () => {
  const LATE = { text: 'Late.', citations: [], refusal: false };

  async function askAndHold() {
    const chat = await openChat();
    const answer = holdBack(chat.phone.askServer, 'ask');
    const sending = chat.send('Who is Tlaloc?');
    await answer.called;
    const arrive = () => (answer.release(LATE), sending);
    return { ...chat, key: chat.current().openKey, arrive };
  }

  test('goes to its own conversation, not the one now open', async () => {
    const { startNew, open, current, key, arrive } = await askAndHold();
    startNew();
    await arrive();
    expect(current().conversation).toBeNull();
    await open(key);
    expect(current().conversation.exchanges[0].answer.text).toBe('Late.');
  });

  test('does not bring back a deleted conversation', async () => {
    const { phone, conversations, key, arrive } = await askAndHold();
    await conversations.getState().remove(key);
    await arrive();
    expect(storedKeys(phone, 'conversation/')).toEqual([]);
  });

  test('is shown as failed if it cannot be saved', async () => {
    const { phone, current, arrive } = await askAndHold();
    phone.switches.setState({ writes: 'fail' });
    await arrive();
    expect(current()).toMatchObject({
      problem: 'not-saved',
      conversation: { exchanges: [{ status: 'failed' }] },
    });
  });
});

test('conversations are listed newest first, a page at a time', async () => {
  const { phone, conversations } = await openChat();
  const backup = backupOf(phone, { days: 45, conversations: 45 });
  await importInto(phone, backup);
  await conversations.getState().load();
  expect(conversations.getState().listed).toHaveLength(30);
  await conversations.getState().loadMore();
  expect(conversations.getState().listed.map(({ summary }) => summary.createdAt)).toEqual(
    backup.conversations.map(({ createdAt }) => createdAt),
  );
});
