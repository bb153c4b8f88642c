import MiniSearch, { type Options, type SearchOptions } from 'minisearch';

import { pairsIn, sentencesOf, termsOf } from './terms';

export interface IndexedText {
  heading: string;
  text: string;
  /** Terms that are indexed as they are. Each has a colon in it, and no space. */
  tags: string[];
}

interface Found {
  /** The positions of the candidates that have the term, each with its BM25 score. */
  hits: { id: number; score: number }[];
  /** How many texts have it, candidates or not. */
  matches: number;
}

export interface SearchIndex {
  size: number;
  find(term: string, isCandidate: (id: number) => boolean): Found;
  /** The terms that are at most so many edits from this one, the commonest first. */
  near(term: string, edits: number): string[];
}

const OPTIONS: Options = {
  fields: ['heading', 'text', 'tags'],
  // Fields and queries arrive as terms already.
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
};

const IN_WORDS: SearchOptions = {
  fields: ['heading', 'text'],
  boost: { heading: 0.5 },
  bm25: { k: 1.2, b: 0.4, d: 0.5 },
};
/** A table has a tag for every row, and is no weaker for it, so length does not count here. */
const IN_TAGS: SearchOptions = { fields: ['tags'], bm25: { k: 1.2, b: 0, d: 0.5 } };

const MIN_PAIR_COUNT = 3;

function pairsOf({ heading, text }: IndexedText): string[] {
  return [...heading.split(' > '), ...sentencesOf(text)].flatMap((part) => pairsIn(termsOf(part)));
}

/** Most pairs of words are rare. Leaving those out, unless `wanted`, keeps the index small. */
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
      tags: [
        ...tags,
        ...pairs.filter((pair) => (counts.get(pair) ?? 0) >= MIN_PAIR_COUNT || wanted.has(pair)),
      ].join(' '),
    })),
  );
  return index;
}

/** A boost of 0 skips a text before it is scored, which is much faster than a `filter` after. */
export function openIndex(json: string): SearchIndex {
  const index = MiniSearch.loadJSON(json, OPTIONS);
  return {
    size: index.documentCount,
    find(term, isCandidate) {
      const matching = new Set<number>();

      function boostDocument(id: number) {
        matching.add(id);
        return isCandidate(id) ? 1 : 0;
      }
      const hits = index.search(term, {
        ...(term.includes(':') ? IN_TAGS : IN_WORDS),
        boostDocument,
      });
      return { hits, matches: matching.size };
    },
    near(term, fuzzy) {
      const counts = new Map<string, number>();
      function boostDocument(_id: number, found: string) {
        counts.set(found, (counts.get(found) ?? 0) + 1);
        return 0;
      }
      index.search(term, { ...IN_WORDS, fuzzy, boostDocument });
      return [...counts].sort(([, a], [, b]) => b - a).map(([found]) => found);
    },
  };
}
