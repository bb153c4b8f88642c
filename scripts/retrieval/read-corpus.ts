import { existsSync, readFileSync } from 'node:fs';

import type { Corpus } from '../../lib/search/corpus';

/** The corpus that `npm run corpus` wrote, provided that it holds the books. */
export function readFullCorpus(path: string): Corpus {
  if (!existsSync(path)) throw new Error('There is no corpus yet. Run `npm run corpus` first.');
  const corpus: Corpus = JSON.parse(readFileSync(path, 'utf8'));
  if (corpus.passages.length === 0) {
    throw new Error('The corpus holds only the guide. Run `npm run corpus` to add the books.');
  }
  return corpus;
}
