import { BOOKS, type PageReference } from '../content/books';
import { itemAt } from '../item-at';
import { choose } from './choose';
import { liesOn } from './citations';
import type { Lexicon } from './concepts';
import type { BookPassage, Corpus, NoteEntry } from './corpus';
import { openDayNames } from './day-names';
import type { Inquiry } from './inquiry';
import { GUIDE, type Passage } from './passage';
import { readQuery } from './query';
import { openIndex } from './search-index';
import { openVocabulary } from './vocabulary';

export interface Library {
  /** The four passages, or fewer, most likely to answer. Notes of the guide come first. */
  search(inquiry: Inquiry): Passage[];
  /** A gentle quotation for the sign's page, or null where the books have none. */
  passageForSign(signIndex: number): Passage | null;
  passagesOnPage(reference: PageReference): Passage[];
}

function fromBook({ id, book, pages, text }: BookPassage): Passage {
  const locator = pages.length > 1 ? `pp. ${pages[0]}–${pages.at(-1)}` : `p. ${pages[0]}`;
  return { id, book, work: BOOKS[book].title, year: BOOKS[book].year, locator, text };
}

function fromGuide({ id, title, text }: NoteEntry): Passage {
  return { id, book: GUIDE, work: "Citlali's guide", year: 2027, locator: title, text };
}

export function openLibrary(corpus: Corpus): Library {
  let lexicon: Lexicon | undefined;
  return {
    search(inquiry) {
      lexicon ??= {
        index: openIndex(corpus.index),
        vocabulary: openVocabulary(),
        dayNames: openDayNames(),
        names: new Set(corpus.names),
      };
      const { notes, passages } = choose(readQuery(inquiry, lexicon), corpus, lexicon.index);
      return [...notes.map(fromGuide), ...passages.map(fromBook)];
    },
    passageForSign(signIndex) {
      const at = corpus.signPassages[signIndex] ?? null;
      return at === null ? null : fromBook(itemAt(corpus.passages, at));
    },
    passagesOnPage: (reference) =>
      corpus.passages.filter((passage) => liesOn(passage, reference)).map(fromBook),
  };
}
