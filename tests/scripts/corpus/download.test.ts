import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { loadBooks, shelfOf } from '../../../scripts/corpus/load-books';
import type { Source } from '../../../scripts/corpus/source';
import { SAMPLE_BOOK, sampleSource } from './sample-book';

type Answer = (response: ServerResponse) => unknown;

const PATIENCE_MS = 1500;

let root: string;
let server: Server;
let sources: Source[];
let answer: Answer;
let requests: number;

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'books-'));
  requests = 0;
  answer = (response) => response.end(SAMPLE_BOOK);
  server = createServer((_, response) => {
    requests += 1;
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/book.htm`;
  sources = [sampleSource({ url }), sampleSource({ url, id: 'thomas-1884' })];
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(root, { recursive: true });
});

function load(booksDir?: string) {
  return loadBooks(sources, shelfOf(root, booksDir), PATIENCE_MS);
}

test('books are downloaded into .books', async () => {
  await load();
  expect(readdirSync(join(root, '.books'))).toEqual(['spence-1923.html', 'thomas-1884.html']);
  expect(readFileSync(join(root, '.books/spence-1923.html'), 'utf8')).toBe(SAMPLE_BOOK);
});

test('each book is downloaded once', async () => {
  await load();
  expect(await load()).toMatchObject({ kind: 'loaded' });
  expect(requests).toBe(sources.length);
});

test('nothing is downloaded with BOOKS_DIR set', async () => {
  expect(await load(root)).toMatchObject({ kind: 'unavailable' });
  expect(requests).toBe(0);
});

test('a slow download completes as long as bytes keep coming', async () => {
  sources = sources.slice(0, 1);
  answer = async (response) => {
    for (const character of SAMPLE_BOOK.slice(0, 15)) {
      response.write(character);
      await sleep(PATIENCE_MS / 10);
    }
    response.end(SAMPLE_BOOK.slice(15));
  };
  expect(await load()).toMatchObject({ kind: 'loaded' });
});

test.each<[string, Answer, string]>([
  ['refuses', (response) => response.writeHead(404).end(), 'HTTP 404'],
  ['never answers', () => {}, 'no answer for 1.5 s'],
  ['stalls halfway', (response) => response.write('<p>'), 'no answer for 1.5 s'],
  [
    'hangs up halfway',
    (response) => response.write('<p>', () => response.destroy()),
    'could not be downloaded',
  ],
])('a server that %s leaves a reason and no file', async (_, failure, reason) => {
  answer = failure;
  expect(await load()).toEqual({ kind: 'unavailable', reason: expect.stringContaining(reason) });
  expect(readdirSync(root)).toEqual([]);
});

test('the first failure ends the downloads, so that no one waits for each book', async () => {
  answer = (response) => response.writeHead(503).end();
  await load();
  expect(requests).toBe(1);
});

test('a download with a wrong checksum fails and is not kept', async () => {
  answer = (response) => response.end('Another edition');
  await expect(load()).rejects.toThrow('Wrong checksum for http://127.0.0.1');
  expect(readdirSync(root)).toEqual([]);
});
