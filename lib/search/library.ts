import MiniSearch from 'minisearch';

import { MAX_PASSAGES } from '../ask/protocol';
import type { Pair } from '../calendar/pair';
import { BOOKS, type PageReference } from '../content/books';
import { signName } from '../content/sign-names';
import { itemAt } from '../item-at';
import type { BookPassage, Corpus } from './corpus';
import type { Passage } from './passage';

export interface Inquiry {
  question: string;
  today: Pair;
  birth: Pair | null;
  /** The question before this one in the conversation. */
  previous: string | null;
}

export interface Library {
  search(inquiry: Inquiry): Passage[];
  passageForSign(signIndex: number): Passage | null;
  passagesOnPage(reference: PageReference): Passage[];
}

function quotation({ id, book, pages, text }: BookPassage): Passage {
  const locator = pages.length > 1 ? `pp. ${pages[0]}–${pages.at(-1)}` : `p. ${pages[0]}`;
  return { id, book, work: BOOKS[book].title, year: BOOKS[book].year, locator, text };
}

export function openLibrary(corpus: Corpus): Library {
  let index: MiniSearch | undefined;
  return {
    search({ question }) {
      index ??= MiniSearch.loadJSON(corpus.index, { fields: ['heading', 'text'] });
      const results = index.search(question).slice(0, MAX_PASSAGES);
      return results.map(({ id }) => quotation(itemAt(corpus.passages, id)));
    },
    passageForSign(signIndex) {
      const found = corpus.passages.find(({ text }) => text.includes(signName(signIndex).nahuatl));
      return found ? quotation(found) : null;
    },
    passagesOnPage: ({ book, page }) =>
      corpus.passages
        .filter((passage) => passage.book === book && passage.pages.includes(page))
        .map(quotation),
  };
}
