/** Reads the words of a question as the ideas to search for. */
import type { DayNames } from './day-names';
import type { SearchIndex } from './search-index';
import { STOP_WORDS } from './stop-words';
import { pairTerm, termOf, wordsOf } from './terms';
import { LONGEST_PHRASE, type Vocabulary } from './vocabulary';

/** One idea. A passage scores for it once, by the best of its terms. */
export interface Concept {
  /** The term that was typed, or null for a phrase. */
  term: string | null;
  synonyms: string[];
  weight: number;
}

export interface Lexicon {
  index: SearchIndex;
  vocabulary: Vocabulary;
  dayNames: DayNames;
  names: Set<string>;
}

export interface Word {
  typed: string;
  term: string;
}

// These bound the time that any question can take.
const MAX_CORRECTIONS = 2;
const MAX_CONCEPTS = 10;
const MAX_PAIRED_TERMS = 5;
const LONGEST_WORD = 24;

const PAIR_WEIGHT = 0.4;

/** The question's words, with those that nothing knows taken for misspellings. */
export function readWords(question: string, { index, vocabulary, dayNames }: Lexicon): Word[] {
  let corrections = 0;
  return wordsOf(question).map((typed) => {
    const term = termOf(typed);
    const isKnown =
      STOP_WORDS.has(typed) ||
      vocabulary.has(term) ||
      dayNames.signsIn([term]).length > 0 ||
      dayNames.numberOf(term) !== null ||
      index.has(term);
    if (isKnown || typed.length > LONGEST_WORD || corrections === MAX_CORRECTIONS) {
      return { typed, term };
    }
    corrections += 1;
    return { typed, term: index.nearest(term) ?? term };
  });
}

function phraseAt(words: Word[], at: number, vocabulary: Vocabulary) {
  for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 1; length--) {
    const terms = words.slice(at, at + length).map(({ term }) => term);
    const synonyms = vocabulary.get(terms.join(' '));
    if (synonyms) return { length, synonyms };
  }
  return null;
}

export function conceptsOf(words: Word[], vocabulary: Vocabulary): Concept[] {
  const concepts: Concept[] = [];
  let phraseEnd = 0;
  words.forEach(({ typed, term }, at) => {
    if (at < phraseEnd) return;
    const phrase = phraseAt(words, at, vocabulary);
    if (phrase) {
      concepts.push({ term: null, synonyms: phrase.synonyms, weight: 1.5 });
      phraseEnd = at + phrase.length;
    } else if (!STOP_WORDS.has(typed) && !concepts.some((concept) => concept.term === term)) {
      concepts.push({ term, synonyms: vocabulary.get(term) ?? [], weight: 1 });
    }
  });
  return concepts.slice(0, MAX_CONCEPTS);
}

export function termsOfConcept({ term, synonyms }: Concept): string[] {
  return term === null ? synonyms : [term, ...synonyms.filter((synonym) => synonym !== term)];
}

/** Rewards a passage in which two neighbouring ideas of the question are neighbours too. */
export function pairConcepts(concepts: Concept[]): Concept[] {
  const terms = concepts.map((concept) => termsOfConcept(concept).slice(0, MAX_PAIRED_TERMS));
  return terms.slice(1).map((seconds, at) => ({
    term: null,
    synonyms: (terms[at] ?? []).flatMap((first) =>
      seconds.map((second) => pairTerm(first, second)),
    ),
    weight: PAIR_WEIGHT,
  }));
}
