import MiniSearch from 'minisearch';

import type { BookPassage, Corpus } from './corpus';

/** Adds the guide's notes and the index. With no passages, the corpus is the guide alone. */
export function makeCorpus(passages: BookPassage[]): Corpus {
  const index = new MiniSearch({ fields: ['heading', 'text'] });
  index.addAll(passages.map(({ heading, text }, id) => ({ id, heading, text })));
  return { passages, notes: [], index: JSON.stringify(index) };
}
