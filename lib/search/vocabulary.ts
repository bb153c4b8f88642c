/** Leads from the words that people type to those that the books use. */
import { pairsIn, termOf, termsOf, wordsOf } from './terms';
import lists from './vocabulary.json';

/** From a word or phrase, as terms joined by spaces, to the terms of the index that may answer it. */
export type Vocabulary = Map<string, string[]>;

export const LONGEST_PHRASE = 4;

function indexTerms(phrase: string): string[] {
  const terms = termsOf(phrase);
  return terms.length > 1 ? pairsIn(terms) : terms;
}

/** Words that are `alike` stand for each other. An `everyday` entry leads one way only. */
export function openVocabulary(): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  function add(typed: string, written: string) {
    const terms = written.split(', ').flatMap(indexTerms);
    for (const phrase of typed.split(', ')) {
      const key = wordsOf(phrase).map(termOf).join(' ');
      vocabulary.set(key, [...new Set([...(vocabulary.get(key) ?? []), ...terms])]);
    }
  }
  for (const group of lists.alike) add(group, group);
  for (const [typed, written] of Object.entries(lists.everyday)) add(typed, written);
  return vocabulary;
}
