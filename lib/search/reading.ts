/** What one question says by itself. */
import { readCalendarQuestion } from './calendar-question';
import { conceptsOf, type Concept } from './concepts';
import type { Inquiry } from './inquiry';
import type { Lexicon } from './lexicon';
import { readWords } from './misspellings';
import type { Subject } from './subject';
import { plainOf, type Word } from './terms';

export interface Reading {
  plain: string;
  subjects: Subject[];
  /** The words that are left once the subjects are known. */
  rest: Word[];
  concepts: Concept[];
  /** Those of the concepts that are Nahuatl names. */
  names: Concept[];
}

export function withRest(
  { plain, subjects }: Pick<Reading, 'plain' | 'subjects'>,
  rest: Word[],
  lexicon: Lexicon,
): Reading {
  const concepts = conceptsOf(rest, lexicon);
  const names = concepts.filter(({ term }) => term !== null && lexicon.names.has(term));
  return { plain, subjects, rest, concepts, names };
}

export function readQuestion(question: string, inquiry: Inquiry, lexicon: Lexicon): Reading {
  const words = readWords(question, lexicon);
  const { subjects, rest } = readCalendarQuestion(words, inquiry, lexicon.dayNames);
  return withRest({ plain: plainOf(words), subjects }, rest, lexicon);
}
