import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import * as fc from 'fast-check';

import { askResponseSchema, type AskRequest } from '../../lib/ask/protocol';
import { REQUEST, startServer } from './harness';

const RUNS = { seed: 260, numRuns: 150 };
const settings = { ASK_LIMIT_PER_MINUTE: '100000', ASK_LIMIT_PER_DAY: '100000' };

const text = (maxLength: number) =>
  fc.string({ unit: 'binary', maxLength, size: 'large' }).filter((value) => /\S/.test(value));

const pair = fc.record({ number: fc.integer({ min: 1, max: 13 }), signIndex: fc.nat(19) });

const validRequest: fc.Arbitrary<AskRequest> = fc.record({
  question: text(500),
  todayPair: pair,
  birthPair: fc.option(pair),
  history: fc.array(
    fc.oneof(
      fc.record({ role: fc.constant('user'), text: text(500) }),
      fc.record({ role: fc.constant('assistant'), text: text(4000) }),
    ),
    { maxLength: 10 },
  ),
  passages: fc.array(
    fc.record({
      id: text(80),
      work: text(160),
      year: fc.integer({ min: 1, max: 9999 }),
      locator: text(120),
      text: text(3000),
    }),
    { maxLength: 4 },
  ),
});

/** A valid request with the value at a path such as "history.0.role" replaced. */
function withValue(path: string, value: unknown) {
  const request = JSON.parse(JSON.stringify(REQUEST));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], request);
  parent[keys.at(-1)!] = value;
  return request;
}

function fieldsOf(node: object, prefix = ''): { path: string; type: string }[] {
  return Object.entries(node).flatMap(([key, value]) => [
    { path: prefix + key, type: typeof value },
    ...(typeof value === 'object' ? fieldsOf(value, `${prefix}${key}.`) : []),
  ]);
}

test('any valid request gets a valid answer', async () => {
  const server = await startServer({ settings });

  await fc.assert(
    fc.asyncProperty(validRequest, async (request) => {
      expect(askResponseSchema.safeParse(await server.ask(request)).success).toBe(true);
    }),
    RUNS,
  );
});

test('a value of the wrong type in any field is refused, never coerced', async () => {
  const server = await startServer({ settings });
  const fields = fc.constantFrom(...fieldsOf(REQUEST));

  await fc.assert(
    fc.asyncProperty(fields, fc.jsonValue(), async ({ path, type }, value) => {
      fc.pre(typeof value !== type);
      expect(await server.post('/ask', withValue(path, value))).toMatchObject({ status: 400 });
    }),
    RUNS,
  );
});

test('any other JSON, any other text and any truncated request get one fixed refusal', async () => {
  const server = await startServer({ settings });
  const whole = JSON.stringify(REQUEST);
  const truncated = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.json(), text(200), truncated), async (body) => {
      expect(await server.post('/ask', body)).toMatchObject({
        status: 400,
        text: '{"error":"invalid_request"}',
      });
    }),
    RUNS,
  );
});

test.each([
  ['a blank question', 'question', ' \n'],
  ['a question of 501 characters', 'question', 'a'.repeat(501)],
  ['a number written as text', 'todayPair.number', '1'],
  ['the number 14', 'todayPair.number', 14],
  ['a twenty-first sign', 'birthPair.signIndex', 20],
  ['a system message', 'history.0.role', 'system'],
  ['eleven messages', 'history', Array(11).fill(REQUEST.history[0])],
  ['an overlong earlier question', 'history.0.text', 'a'.repeat(501)],
  ['an overlong earlier answer', 'history.1.text', 'a'.repeat(4001)],
  ['five passages', 'passages', Array(5).fill(REQUEST.passages[0])],
  ['an overlong passage', 'passages.0.text', 'a'.repeat(3001)],
  ['an overlong passage id', 'passages.0.id', 'a'.repeat(81)],
  ['an overlong title', 'passages.0.work', 'a'.repeat(161)],
  ['an overlong locator', 'passages.0.locator', 'a'.repeat(121)],
])('a request with %s is refused before the model is asked', async (_, path, value) => {
  const server = await startServer();

  const { status } = await server.post('/ask', withValue(path, value));

  expect([status, server.modelCalls]).toEqual([400, []]);
});

test('a field that the protocol does not know never reaches the model', async () => {
  const server = await startServer();

  await server.post('/ask', withValue('history.0.birthDate', '2000-01-01'));

  expect(JSON.stringify(server.modelCalls[0].body)).not.toContain('2000-01-01');
});

// JSON spends six bytes on a control character, the most that it spends on any.
const heaviest = (characters: number) => '\u0001'.repeat(characters);

test.each([
  [
    '/ask',
    200,
    {
      ...REQUEST,
      question: heaviest(500),
      history: Array(10).fill({ role: 'assistant', text: heaviest(4000) }),
      passages: Array(4).fill({
        id: heaviest(80),
        work: heaviest(160),
        year: 1923,
        locator: heaviest(120),
        text: heaviest(3000),
      }),
    },
  ],
  ['/report', 204, { text: heaviest(4000) }],
])('the largest valid body fits %s', async (route, status, body) => {
  const server = await startServer();

  expect(await server.post(route, body)).toMatchObject({ status });
});

test.each([
  ['/ask', 320],
  ['/report', 24],
])('%s refuses a body over %d KiB without waiting for it', async (route, kibibytes) => {
  const server = await startServer();
  const headers = { 'content-type': 'application/json', 'content-length': kibibytes * 1024 + 1 };

  const outgoing = httpRequest(server.url + route, { method: 'POST', headers });
  outgoing.flushHeaders();
  const [response] = await once(outgoing, 'response');

  expect([response.statusCode, await json(response)]).toEqual([413, { error: 'too_large' }]);
});
