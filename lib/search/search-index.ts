import MiniSearch, { type Options } from 'minisearch';

import { pairsIn, sentencesOf, termsOf } from './terms';

export interface IndexedText {
  heading: string;
  text: string;
  /** Terms that are indexed as they are, without spaces in them. */
  tags: string[];
}

export interface SearchIndex {
  size: number;
  has(term: string): boolean;
  /** The positions of the texts that have the term, each with its BM25 score. */
  find(term: string): { id: number; score: number }[];
  /** The terms that are at most so many edits from this one, the commonest first. */
  near(term: string, edits: number): string[];
}

const OPTIONS: Options = {
  fields: ['heading', 'text', 'tags'],
  // Fields and queries arrive as terms already.
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
  // Passages are of much the same length, and a long list of tags is no weaker than a short one.
  searchOptions: { boost: { heading: 0.6 }, bm25: { k: 1.2, b: 0.2, d: 0.5 } },
};

function pairsOf({ heading, text }: IndexedText): string[] {
  return [...heading.split(' > '), ...sentencesOf(text)].flatMap((part) => pairsIn(termsOf(part)));
}

/** Most pairs of words occur once. Leaving those out, unless they are `wanted`, halves the index. */
export function buildIndex(texts: IndexedText[], wanted: Set<string>): MiniSearch {
  const paired = texts.map((text) => ({ ...text, pairs: pairsOf(text) }));
  const counts = new Map<string, number>();
  for (const pair of paired.flatMap(({ pairs }) => pairs)) {
    counts.set(pair, (counts.get(pair) ?? 0) + 1);
  }

  const index = new MiniSearch(OPTIONS);
  index.addAll(
    paired.map(({ heading, text, tags, pairs }, id) => ({
      id,
      heading: termsOf(heading).join(' '),
      text: termsOf(text).join(' '),
      tags: [...tags, ...pairs.filter((pair) => counts.get(pair) !== 1 || wanted.has(pair))].join(
        ' ',
      ),
    })),
  );
  return index;
}

export function openIndex(json: string): SearchIndex {
  const index = MiniSearch.loadJSON(json, OPTIONS);
  return {
    size: index.documentCount,
    has: (term) => index.search(term, { fields: ['text'] }).length > 0,
    find: (term) => index.search(term),
    near(term, fuzzy) {
      const counts = new Map<string, number>();
      for (const found of index
        .search(term, { fields: ['text'], fuzzy })
        .flatMap((hit) => hit.terms)) {
        counts.set(found, (counts.get(found) ?? 0) + 1);
      }
      return [...counts].sort(([, a], [, b]) => b - a).map(([found]) => found);
    },
  };
}
