import {
  messageReply,
  startMockModel,
  textBlock,
  type ModelCall,
  type ModelReply,
} from '../../dev/mock-model';
import type { AskRequest } from '../../lib/ask/protocol';
import { createAskServer } from '../../lib/device/ask-server';
import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';

export const ANSWER = 'The serpent is the fifth sign.';

export const REQUEST: AskRequest = {
  question: 'What does today mean?',
  todayPair: { number: 1, signIndex: 4 },
  birthPair: { number: 11, signIndex: 1 },
  history: [
    { role: 'user', text: 'Who kept the count?' },
    { role: 'assistant', text: 'Day-keepers did.' },
  ],
  passages: [
    { id: 'book-1', work: 'A Made-up Book', year: 1923, locator: 'p. 5', text: 'Coatl is fifth.' },
    {
      id: 'guide-1',
      work: "Citlali's guide",
      year: 2027,
      locator: 'Coatl',
      text: 'We read change.',
    },
  ],
};

interface Setup {
  settings?: Record<string, string>;
  respond?: (call: ModelCall) => ModelReply | Promise<ModelReply>;
}

const running: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

/** The real client, server and SDK, joined over loopback, in front of a mock model. */
export async function startServer({
  settings,
  respond = () => messageReply([textBlock(ANSWER, ['book-1'])]),
}: Setup = {}) {
  const modelCalls: ModelCall[] = [];
  const model = await startMockModel((call) => {
    modelCalls.push(call);
    return respond(call);
  });
  const log: string[] = [];
  const app = await createApp(
    readSettings({ ASK_MODEL_API_KEY: 'made-up-key', ASK_MODEL_BASE_URL: model.url, ...settings }),
    { write: (line) => log.push(line) },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  // The first line names the server's own address, which on loopback is also the caller's.
  log.length = 0;
  running.push(async () => {
    await model.close();
    app.server.closeAllConnections();
    await app.close();
  });

  const client = createAskServer(url);
  return {
    url,
    log,
    model,
    modelCalls,
    ask: (changes: Partial<AskRequest> = {}, signal = new AbortController().signal) =>
      client.ask({ ...REQUEST, ...changes }, signal),
    report: (text = ANSWER) => client.report({ text }, new AbortController().signal),
    /** Sends what the app never would. A string goes as it is. */
    async post(route: string, body: unknown, headers: Record<string, string> = {}) {
      const response = await fetch(url + route, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, text: await response.text() };
    },
  };
}

/** What the client's rejection holds. */
export function failure(status: number, error: string) {
  return { response: { status, data: { error } } };
}
