import { errorReply, messageReply, textBlock } from '../../dev/mock-model';
import type { AskRequest } from '../../lib/ask/protocol';
import { REQUEST, startServer } from './harness';

const SECRET = 'xyzzy';
const PRIVATE = /xyzzy|Ehecatl|192\.0\.2\.1|127\.0\.0\.1|made-up-key/;
const HEADERS = { 'x-forwarded-for': '192.0.2.1', 'user-agent': SECRET, 'request-id': SECRET };
const settings = { TRUSTED_PROXIES: '127.0.0.1/32', ASK_LIMIT_PER_DAY: '1' };

const question: AskRequest = {
  ...REQUEST,
  question: SECRET,
  history: [{ role: 'user', text: SECRET }],
  passages: [{ id: SECRET, work: SECRET, year: 1923, locator: SECRET, text: SECRET }],
};

const entriesOf = (log: string[]) => log.map((line) => JSON.parse(line));

test.each([
  ['an answer', messageReply([textBlock(SECRET, [SECRET])])],
  ['a refusal', messageReply([textBlock(SECRET)], 'refusal')],
  ['a cut-off answer', messageReply([textBlock(SECRET)], 'max_tokens')],
  [
    'a model error that quotes the question',
    errorReply(400, { type: 'invalid_request_error', message: SECRET }),
  ],
])('%s leaves no content or address in the log', async (_, reply) => {
  const server = await startServer({ settings, respond: () => reply });

  await server.post('/ask', question, HEADERS);

  expect(server.log).not.toEqual([]);
  expect(server.log.join('')).not.toMatch(PRIVATE);
});

test.each([
  ['an invalid question', '/ask', { ...question, todayPair: SECRET }, 400],
  ['broken JSON', '/ask', `{"question": ${SECRET}`, 400],
  ['an invalid report', '/report', { text: [SECRET] }, 400],
  ['an unknown route', `/${SECRET}?q=${SECRET}`, question, 404],
  ['a malformed URL', `/${SECRET}%zz`, question, 400],
  ['a limited question', '/ask', question, 429],
])('%s is neither logged nor echoed', async (_, route, body, status) => {
  const server = await startServer({ settings });
  await server.post('/ask', question, HEADERS);

  const reply = await server.post(route, body, HEADERS);

  expect(reply.status).toBe(status);
  expect(server.log.join('') + reply.text).not.toMatch(PRIVATE);
});

test('a reported answer is logged', async () => {
  const server = await startServer();

  await server.report('A bad\nanswer');

  expect(entriesOf(server.log)).toContainEqual(
    expect.objectContaining({ msg: 'answer reported', reportedAnswer: 'A bad\nanswer' }),
  );
});

test('a report is logged without its sender or any other field', async () => {
  const server = await startServer({ settings });

  await server.post('/report', { text: 'A bad answer', question: SECRET }, HEADERS);

  expect(server.log.join('')).not.toMatch(PRIVATE);
});

test('the log says why the model failed', async () => {
  const server = await startServer({
    respond: () => errorReply(401, { type: 'authentication_error', message: 'Wrong key' }),
  });

  await server.post('/ask', REQUEST);

  expect(entriesOf(server.log)).toContainEqual(
    expect.objectContaining({
      reason: 'model_failed',
      kind: 'AuthenticationError',
      modelStatus: 401,
    }),
  );
});

test('health checks do not fill the log', async () => {
  const server = await startServer();

  await fetch(`${server.url}/health`);

  expect(server.log).toEqual([]);
});
