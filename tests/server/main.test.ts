import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { messageReply, startMockModel, textBlock, type MockModel } from '../../dev/mock-model';
import { createAskServer } from '../../lib/device/ask-server';
import { ANSWER, REQUEST } from './harness';

const onModelCall = jest.fn();
let model: MockModel;
let running: ChildProcess;

beforeEach(async () => {
  onModelCall.mockReset();
  model = await startMockModel(() => {
    onModelCall();
    return messageReply([textBlock(ANSWER)]);
  });
});

afterEach(async () => {
  running.kill('SIGKILL');
  await model.close();
});

function launch(settings: Record<string, string>) {
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '..', '..'),
    env: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: '0',
      ASK_MODEL_BASE_URL: model.url,
      ...settings,
    },
  });
  running = server;
  return { server, exitCode: once(server, 'exit').then(([code]) => code) };
}

async function launchWithKey() {
  const launched = launch({ ASK_MODEL_API_KEY: 'made-up-key' });
  const [line] = await once(createInterface(launched.server.stdout), 'line');
  return { ...launched, url: /http:[^"]+/.exec(line)![0] };
}

test('the server refuses to start without a key of its own', async () => {
  const { server, exitCode } = launch({ ANTHROPIC_API_KEY: 'made-up-ambient-key' });

  expect(await text(server.stderr)).toContain('ASK_MODEL_API_KEY: must be set');
  expect(await exitCode).toBe(1);
});

test('a started server is healthy', async () => {
  const { url } = await launchWithKey();

  const response = await fetch(`${url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

test('a server told to stop first answers the question in flight', async () => {
  const { server, url, exitCode } = await launchWithKey();
  onModelCall.mockImplementation(() => server.kill('SIGTERM'));

  const answer = await createAskServer(url).ask(REQUEST, new AbortController().signal);

  expect(answer).toMatchObject({ text: ANSWER });
  expect(await exitCode).toBe(0);
});
