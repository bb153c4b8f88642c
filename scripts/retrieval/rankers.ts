import MiniSearch from 'minisearch';

import { MAX_PASSAGES } from '../../lib/ask/protocol';
import { itemAt } from '../../lib/item-at';
import type { Corpus } from '../../lib/search/corpus';
import type { Inquiry } from '../../lib/search/inquiry';
import { openLibrary } from '../../lib/search/library';
import { STOP_WORDS } from '../../lib/search/stop-words';

export interface Found {
  book: string;
  pages: number[];
  text: string;
}

export type Ranker = (inquiry: Inquiry) => Found[];

export function appRanker(corpus: Corpus): Ranker {
  const library = openLibrary(corpus);
  const pagesById = new Map(corpus.passages.map(({ id, pages }) => [id, pages]));
  return ({ question, today, birth, previous }) =>
    library
      .search({ question, today, birth, previous })
      .map(({ id, book, text }) => ({ book, pages: pagesById.get(id) ?? [], text }));
}

function keywordsOf(text: string): Set<string> {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return new Set(words.filter((word) => !STOP_WORDS.has(word)));
}

/** Ranks the books' passages by how many of the question's words they have. */
export function overlapRanker({ passages }: Corpus): Ranker {
  const worded = passages.map((passage) => ({ passage, words: keywordsOf(passage.text) }));
  return ({ question }) => {
    const asked = [...keywordsOf(question)];
    return worded
      .map(({ passage, words }) => ({
        passage,
        shared: asked.filter((word) => words.has(word)).length,
      }))
      .filter(({ shared }) => shared > 0)
      .sort((a, b) => b.shared - a.shared)
      .slice(0, MAX_PASSAGES)
      .map(({ passage }) => passage);
  };
}

/** MiniSearch with its default options, over the books' headings and text. */
export function stockRanker({ passages }: Corpus): Ranker {
  const index = new MiniSearch({ fields: ['heading', 'text'] });
  index.addAll(passages.map(({ heading, text }, id) => ({ id, heading, text })));
  return ({ question }) =>
    index
      .search(question)
      .slice(0, MAX_PASSAGES)
      .map(({ id }) => itemAt(passages, id));
}
