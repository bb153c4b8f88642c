import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { makeCorpus } from '../../../lib/search/make-corpus';
import { readFullCorpus } from '../../../scripts/retrieval/read-corpus';

const folder = mkdtempSync(join(tmpdir(), 'citlali-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a missing corpus says how to build it', () => {
  expect(() => readFullCorpus(join(folder, 'missing.json'))).toThrow('npm run corpus');
});

test('a corpus without the books is refused', () => {
  const path = join(folder, 'guide.json');
  writeFileSync(path, JSON.stringify(makeCorpus([])));
  expect(() => readFullCorpus(path)).toThrow('only the guide');
});
