/** Leads from the words that people type to those that the books use. */
import { pairsIn, termOf, termsOf, wordsOf } from './terms';
import lists from './vocabulary.json';

/** From a word or phrase, as terms joined by spaces, to terms of the index. */
export type Vocabulary = Map<string, string[]>;

export const LONGEST_PHRASE = 4;

function indexTerms(phrase: string): string[] {
  const terms = termsOf(phrase);
  return terms.length > 1 ? pairsIn(terms) : terms;
}

function vocabularyOf(entries: [typed: string, written: string][]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const [typed, written] of entries) {
    const terms = written.split(', ').flatMap(indexTerms);
    for (const phrase of typed.split(', ')) {
      const key = wordsOf(phrase).map(termOf).join(' ');
      vocabulary.set(key, [...new Set([...(vocabulary.get(key) ?? []), ...terms])]);
    }
  }
  return vocabulary;
}

/** Words that are `alike` stand for each other. An `everyday` entry leads one way only. */
export function openVocabulary(): Vocabulary {
  const alike = lists.alike.map((group): [string, string] => [group, group]);
  return vocabularyOf([...alike, ...Object.entries(lists.everyday)]);
}

/** From a thing, such as rain, to the names of its gods. */
export function openGods(): Vocabulary {
  return vocabularyOf(Object.entries(lists.gods));
}

/** From a thing to the words in which the books say why it was so. */
export function openReasons(): Vocabulary {
  return vocabularyOf(Object.entries(lists.reasons));
}
