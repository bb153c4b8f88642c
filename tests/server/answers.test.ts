import { errorReply, messageReply, textBlock, type ModelReply } from '../../dev/mock-model';
import { MAX_ANSWER_CHARACTERS } from '../../lib/ask/protocol';
import { ANSWER, failure, startServer } from './harness';

async function askWith(reply: ModelReply) {
  const server = await startServer({ respond: () => reply });
  return server.ask();
}

const silence = () => new Promise<never>(() => {});
const tooLong = 'a'.repeat(MAX_ANSWER_CHARACTERS + 1);

test('a question comes back with its answer and the passage cited', async () => {
  const server = await startServer();

  expect(await server.ask()).toEqual({
    text: ANSWER,
    citations: [{ passageId: 'book-1' }],
    refusal: false,
  });
});

test('a sentence that citations split into blocks is joined again', async () => {
  const blocks = [textBlock('It is '), textBlock('the fifth', ['book-1']), textBlock(' sign.\n')];

  expect(await askWith(messageReply(blocks))).toMatchObject({ text: 'It is the fifth sign.' });
});

test('the model’s thinking is left out', async () => {
  const reply = messageReply([
    { type: 'thinking', thinking: 'Hmm.', signature: '' },
    textBlock(ANSWER),
  ]);

  expect(await askWith(reply)).toMatchObject({ text: ANSWER });
});

test('each passage is cited once, in the order of first use', async () => {
  const reply = messageReply([textBlock('A', ['guide-1']), textBlock('B', ['book-1', 'guide-1'])]);

  expect(await askWith(reply)).toMatchObject({
    citations: [{ passageId: 'guide-1' }, { passageId: 'book-1' }],
  });
});

test('a citation of a passage that was not sent is dropped', async () => {
  const reply = messageReply([textBlock(ANSWER, ['invented'])]);

  expect(await askWith(reply)).toMatchObject({ citations: [] });
});

test('an answer’s length is counted in code points', async () => {
  const text = '🐍'.repeat(MAX_ANSWER_CHARACTERS);

  expect(await askWith(messageReply([textBlock(text)]))).toMatchObject({ text });
});

test.each([
  ['with text', [textBlock('I cannot help.', ['book-1'])], 'I cannot help.'],
  ['without text', [], ''],
  ['with too much text', [textBlock(tooLong)], ''],
])('a refusal %s is passed on as a refusal', async (_, blocks, text) => {
  expect(await askWith(messageReply(blocks, 'refusal'))).toEqual({
    text,
    citations: [],
    refusal: true,
  });
});

test.each([
  ['cut off by max_tokens', messageReply([textBlock('The serpent is')], 'max_tokens')],
  [
    'cut off by the context window',
    messageReply([textBlock('The')], 'model_context_window_exceeded'),
  ],
  ['without text', messageReply([])],
  ['of spaces', messageReply([textBlock(' \n')])],
  ['longer than the app accepts', messageReply([textBlock(tooLong)])],
])('an answer %s does not pass as whole', async (_, reply) => {
  await expect(askWith(reply)).rejects.toMatchObject(failure(502, 'incomplete_answer'));
});

test.each([
  ['refuses the key', errorReply(401, { type: 'authentication_error', message: 'Wrong key' })],
  ['limits us', errorReply(429, { type: 'rate_limit_error', message: 'Slow down' })],
  ['sends something else', { status: 200, body: { hello: 'world' } }],
  ['sends nothing', { status: 204, body: undefined }],
])('the question fails when the model %s', async (_, reply) => {
  await expect(askWith(reply)).rejects.toMatchObject(failure(502, 'model_failed'));
});

test('the question fails when the connection to the model breaks', async () => {
  const server = await startServer({
    respond: (): Promise<never> => server.model.close().then(silence),
  });

  await expect(server.ask()).rejects.toMatchObject(failure(502, 'model_failed'));
});

test('an overloaded model is not tried again', async () => {
  const server = await startServer({
    respond: () => errorReply(529, { type: 'overloaded_error', message: 'Overloaded' }),
  });

  await expect(server.ask()).rejects.toThrow();

  expect(server.modelCalls).toHaveLength(1);
});

test('a silent model is given up at the deadline', async () => {
  const server = await startServer({ settings: { ASK_DEADLINE_MS: '50' }, respond: silence });

  await expect(server.ask()).rejects.toMatchObject(failure(504, 'deadline'));
});

test('the model’s call is abandoned when the caller leaves', async () => {
  const caller = new AbortController();
  const server = await startServer({
    respond() {
      caller.abort();
      return silence();
    },
  });

  await expect(server.ask({}, caller.signal)).rejects.toMatchObject({ code: 'ERR_CANCELED' });

  await expect(server.modelCalls[0].abandoned).resolves.toBeUndefined();
});
