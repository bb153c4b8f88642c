import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { type Build, buildForDev, buildForRelease } from '../../../scripts/corpus/build';
import { shortHash } from '../../../scripts/corpus/hash';
import { listSentences } from '../../../scripts/corpus/list-sentences';
import { shelfOf } from '../../../scripts/corpus/load-books';
import { OPENING, SAMPLE_BOOK, sampleSource } from './sample-book';

const BOOK = 'books/spence-1923.html';
const CORPUS = 'assets/corpus/corpus.json';

let root: string;
let build: Build;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'corpus-'));
  const shelf = shelfOf(root, join(root, 'books'));
  build = { root, shelf, sources: [sampleSource()], patienceMs: 1000 };
});

afterEach(() => rmSync(root, { recursive: true }));

function write(name: string, content: string) {
  mkdirSync(dirname(join(root, name)), { recursive: true });
  writeFileSync(join(root, name), content);
}

function builtPassages() {
  return JSON.parse(readFileSync(join(root, CORPUS), 'utf8')).passages;
}

describe.each([
  ['a release build', buildForRelease],
  ['a dev build', buildForDev],
])('%s', (_, run) => {
  test('writes the books’ passages', async () => {
    write(BOOK, SAMPLE_BOOK);
    await run(build);
    expect(builtPassages()).toMatchObject([{ book: 'spence-1923', pages: [1], text: OPENING }]);
  });

  test('replaces a guide-only corpus once the books are there', async () => {
    await buildForDev(build);
    write(BOOK, SAMPLE_BOOK);
    await run(build);
    expect(builtPassages()).toHaveLength(1);
  });

  test('fails on a wrong checksum, even with a fresh corpus', async () => {
    write(BOOK, SAMPLE_BOOK);
    await run(build);
    write(BOOK, 'Another edition');
    await expect(run(build)).rejects.toThrow(/Wrong checksum for .*spence-1923\.html/);
  });

  test('fails on a wrong checksum, even after a missing book', async () => {
    write(BOOK, 'Another edition');
    const sources = [sampleSource({ id: 'thomas-1884' }), sampleSource()];
    await expect(run({ ...build, sources })).rejects.toThrow('Wrong checksum');
  });
});

describe('without the books', () => {
  test('a release build names the missing one and writes nothing', async () => {
    await expect(buildForRelease(build)).rejects.toThrow('spence-1923.html is not in');
    expect(existsSync(join(root, CORPUS))).toBe(false);
  });

  test('a release build does not accept a fresh guide-only corpus', async () => {
    await buildForDev(build);
    await expect(buildForRelease(build)).rejects.toThrow('A book is missing');
  });

  test('a dev build writes the guide alone', async () => {
    await buildForDev(build);
    expect(builtPassages()).toEqual([]);
  });

  test('every dev build says so in one line', async () => {
    const oneLine = /^.*guide alone.*$/;
    expect(await buildForDev(build)).toMatch(oneLine);
    expect(await buildForDev(build)).toMatch(oneLine);
  });
});

describe('after a full build, a dev build', () => {
  beforeEach(async () => {
    write(BOOK, SAMPLE_BOOK);
    write('lib/content/signs.ts', 'before');
    await buildForRelease(build);
  });

  test('does nothing where no input has changed', async () => {
    write('app/index.tsx', 'after');
    expect(await buildForDev(build)).toBe('The corpus is up to date.');
  });

  test('keeps the passages though the books have gone', async () => {
    rmSync(join(root, BOOK));
    await buildForDev(build);
    expect(builtPassages()).toHaveLength(1);
  });

  test.each([
    'scripts/build-corpus.ts',
    'scripts/corpus/sources.ts',
    'lib/search/terms.ts',
    'lib/content/signs.ts',
    'assets/guide/signs/dog.json',
    CORPUS,
  ])('builds again after a change to %s', async (name) => {
    write(name, 'after');
    expect(await buildForDev(build)).toMatch(/^Wrote/);
  });

  test('builds again where the corpus is missing', async () => {
    rmSync(join(root, CORPUS));
    await buildForDev(build);
    expect(builtPassages()).toHaveLength(1);
  });
});

describe('listing a page', () => {
  beforeEach(() => write(BOOK, SAMPLE_BOOK));

  test('gives each sentence the hash that an omission needs', async () => {
    expect(await listSentences(build, 'spence-1923:1')).toBe(`${shortHash(OPENING)}  ${OPENING}`);
  });

  test.each([
    ['spence:1', 'BOOK is one of spence-1923'],
    ['spence-1923', 'Name a page as BOOK:PAGE'],
    ['spence-1923:2', 'No sentence starts on p. 2'],
  ])('explains what is wrong with %s', async (reference, message) => {
    await expect(listSentences(build, reference)).rejects.toThrow(message);
  });
});
