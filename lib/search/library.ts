import { GUIDE_WORK } from '../ask/protocol';
import { BOOKS, type PageReference } from '../content/books';
import { itemAt } from '../item-at';
import { choose } from './choose';
import { liesOn } from './citations';
import type { BookPassage, Corpus, NoteEntry } from './corpus';
import type { Inquiry } from './inquiry';
import { openLexicon, type Lexicon } from './lexicon';
import { locatorOf } from './locator';
import { GUIDE, type Passage } from './passage';
import { readQuery } from './query';
import { soundsDesperate } from './tone';

export interface Library {
  /** The four passages, or fewer, most likely to answer. Notes of the guide come first. */
  search(inquiry: Inquiry): Passage[];
  /** A gentle quotation for the sign's page, or null where the books have none. */
  passageForSign(signIndex: number): Passage | null;
  passagesOnPage(reference: PageReference): Passage[];
}

function fromBook(passage: BookPassage): Passage {
  const { id, book, text } = passage;
  const { title, year } = BOOKS[book];
  return { id, book, work: title, year, locator: locatorOf(passage), text };
}

function fromGuide({ id, title, text }: NoteEntry): Passage {
  return { id, book: GUIDE, work: GUIDE_WORK, year: 2027, locator: title, text };
}

export function openLibrary(corpus: Corpus): Library {
  let lexicon: Lexicon | undefined;
  return {
    search(inquiry) {
      // Someone in distress needs help, and no quotation about the paradise of the dead.
      if (soundsDesperate(inquiry.question)) return [];
      lexicon ??= openLexicon(corpus);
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
