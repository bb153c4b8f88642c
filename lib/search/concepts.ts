/** Reads the words of a question as the ideas to search for. */
import type { DayNames } from './day-names';
import type { SearchIndex } from './search-index';
import { STOP_WORDS } from './stop-words';
import { pairTerm, termOf, wordsOf, type Word } from './terms';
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

// These bound the time that any question can take.
const MAX_CORRECTIONS = 2;
const MAX_CONCEPTS = 10;
const MAX_PAIRED_TERMS = 5;
const LONGEST_WORD = 24;

const SHORTEST_VARYING_NAME = 8;
const PHRASE_WEIGHT = 1.3;
const VAGUE = /^(people|person|culture|back|ways?|real|specific|particular|common|usually|always)$/;
/** For a vague word, and for a word of a phrase by itself. */
const MINOR_WEIGHT = 0.3;
const PAIR_WEIGHT = 0.4;

export function anyOf(synonyms: string[], weight: number): Concept {
  return { term: null, synonyms, weight };
}

/** A long word may be further from what was meant, but a nearer match is still the likelier. */
function corrected(term: string, index: SearchIndex): string {
  const mostEdits = Math.min(3, Math.floor(term.length / 4));
  for (let edits = 1; edits <= mostEdits; edits++) {
    const [nearest] = index.near(term, edits);
    if (nearest) return nearest;
  }
  return term;
}

/** No rule covers all the ways in which six authors and their sources spelt one long name. */
function otherSpellings(term: string, { names, index }: Lexicon): string[] {
  if (term.length < SHORTEST_VARYING_NAME || !names.has(term)) return [];
  return index.near(term, 1).filter((other) => names.has(other));
}

/** The question's words, with those that nothing knows taken for misspellings. */
export function readWords(question: string, { index, vocabulary, dayNames }: Lexicon): Word[] {
  let corrections = 0;
  return wordsOf(question).map((typed) => {
    const term = termOf(typed);
    const isKnown =
      STOP_WORDS.has(typed) ||
      vocabulary.has(term) ||
      dayNames.signsIn([{ typed, term }]).length > 0 ||
      dayNames.numberOf(typed) !== null ||
      index.has(term);
    if (isKnown || typed.length > LONGEST_WORD || corrections === MAX_CORRECTIONS) {
      return { typed, term };
    }
    corrections += 1;
    return { typed, term: corrected(term, index) };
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

export function conceptsOf(words: Word[], lexicon: Lexicon): Concept[] {
  const { vocabulary } = lexicon;
  const concepts: Concept[] = [];
  let phraseEnd = 0;
  for (const [at, { typed, term }] of words.entries()) {
    if (concepts.length >= MAX_CONCEPTS) break;
    const phrase = at < phraseEnd ? null : phraseAt(words, at, vocabulary);
    if (phrase) {
      concepts.push(anyOf(phrase.synonyms, PHRASE_WEIGHT));
      phraseEnd = at + phrase.length;
    }
    if (STOP_WORDS.has(typed) || concepts.some((concept) => concept.term === term)) continue;
    if (at < phraseEnd) {
      concepts.push({ term, synonyms: [], weight: MINOR_WEIGHT });
    } else {
      const synonyms = [...(vocabulary.get(term) ?? []), ...otherSpellings(term, lexicon)];
      concepts.push({ term, synonyms, weight: VAGUE.test(typed) ? MINOR_WEIGHT : 1 });
    }
  }
  return concepts;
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
