import type { BookPassage } from '../../../lib/search/corpus';
import type { Inquiry } from '../../../lib/search/inquiry';
import { openLibrary } from '../../../lib/search/library';
import { makeCorpus } from '../../../lib/search/make-corpus';
import { GUIDE } from '../../../lib/search/passage';

export const SEVEN_DEER = { number: 7, signIndex: 6 };
const THREE_JAGUAR = { number: 3, signIndex: 13 };

/** A library of the guide and of invented passages, each given under its id. */
export function libraryOf(texts: Record<string, string | Partial<BookPassage>>) {
  const passages = Object.entries(texts).map(([id, text]): BookPassage => ({
    id,
    book: 'spence-1923',
    pages: [1],
    heading: '',
    text: '',
    ...(typeof text === 'string' ? { text } : text),
  }));
  const library = openLibrary(JSON.parse(JSON.stringify(makeCorpus(passages))));
  const search = (question: string, context: Partial<Inquiry> = {}) =>
    library.search({
      question,
      today: SEVEN_DEER,
      birth: THREE_JAGUAR,
      previous: null,
      ...context,
    });
  return {
    ...library,
    search,
    /** The ids of the book passages found, the best first. */
    quoted: (question: string, context?: Partial<Inquiry>) =>
      search(question, context)
        .filter(({ book }) => book !== GUIDE)
        .map(({ id }) => id),
    /** The titles of the notes found. */
    noted: (question: string, context?: Partial<Inquiry>) =>
      search(question, context)
        .filter(({ book }) => book === GUIDE)
        .map(({ locator }) => locator),
  };
}
