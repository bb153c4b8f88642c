import axios, { type InternalAxiosRequestConfig } from 'axios';

import type { AskRequest } from '../../lib/ask/protocol';
import { createAskServer } from '../../lib/device/ask-server';

// This shows what the phone's network layer is handed. tests/server runs the client over a socket.

const REQUEST: AskRequest = {
  question: 'What does today mean?',
  todayPair: { number: 1, signIndex: 4 },
  birthPair: null,
  history: [],
  passages: [],
};

async function sentQuestion(signal = new AbortController().signal) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    status: 200,
    statusText: 'OK',
    headers: {},
    data: {},
    config,
  }));
  axios.defaults.adapter = adapter;
  await createAskServer('https://example.com/citlali/').ask(REQUEST, signal);
  return adapter.mock.calls[0][0];
}

test('the route is appended to the server’s address', async () => {
  expect(axios.getUri(await sentQuestion())).toBe('https://example.com/citlali/ask');
});

test('no cookie goes with a question', async () => {
  expect((await sentQuestion()).withCredentials).toBe(false);
});

test('the caller’s signal is the only time limit', async () => {
  const { signal } = new AbortController();

  const sent = await sentQuestion(signal);

  expect(sent.signal).toBe(signal);
  expect(sent.timeout).toBe(0);
});
