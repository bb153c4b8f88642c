/** Reads the words of a question as the ideas to search for. */
import type { Lexicon } from './lexicon';
import { spellingsOf } from './misspellings';
import { STOP_WORDS } from './stop-words';
import { pairTerm, type Word } from './terms';
import { LONGEST_PHRASE, type Vocabulary } from './vocabulary';

/** One idea of a question, and the terms by which a passage may speak of it. */
export interface Concept {
  /** The term that was typed, or null where there is no single one. */
  term: string | null;
  synonyms: string[];
  weight: number;
  /** Too common to find passages by: it only reorders those that the other concepts found. */
  isSupporting?: boolean;
}

// These bound the time that a long question can take.
const MAX_CONCEPTS = 8;
const MAX_PAIRED_TERMS = 5;

const VAGUE =
  /^(people|person|culture|back|ways?|real|specific|particular|common|usually|always|true)$/;
const EVERYWHERE = /^(gods?|goddess(es)?|deity|deities|dios|diosa|means?|meaning)$/;
/** For a vague word, and for a word of a phrase by itself. */
const MINOR_WEIGHT = 0.3;
const PHRASE_WEIGHT = 1.3;
const PAIR_WEIGHT = 0.25;

export function anyOf(synonyms: string[], weight: number): Concept {
  return { term: null, synonyms, weight };
}

export function supportedBy(synonyms: string[], weight: number): Concept {
  return { ...anyOf(synonyms, weight), isSupporting: true };
}

export function isMajor({ weight }: Concept): boolean {
  return weight > MINOR_WEIGHT;
}

export function termsOfConcept({ term, synonyms }: Concept): string[] {
  return [...new Set(term === null ? synonyms : [term, ...synonyms])];
}

function phraseAt(words: Word[], at: number, vocabulary: Vocabulary) {
  for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 1; length--) {
    const terms = words.slice(at, at + length).map(({ term }) => term);
    const synonyms = vocabulary.get(terms.join(' '));
    if (synonyms) return { length, synonyms };
  }
  return null;
}

/** A long message comes to the point at its end, though a name counts wherever it stands. */
function mostTelling(concepts: Concept[], { names }: Lexicon): Concept[] {
  const isName = ({ term }: Concept) => names.has(term ?? '');
  const kept = [
    ...concepts.filter((concept) => !isName(concept)),
    ...concepts.filter(isName),
  ].slice(-MAX_CONCEPTS);
  return concepts.filter((concept) => kept.includes(concept));
}

export function conceptsOf(words: Word[], lexicon: Lexicon): Concept[] {
  const { vocabulary } = lexicon;
  const concepts: Concept[] = [];
  let phraseEnd = 0;
  for (const [at, { typed, term }] of words.entries()) {
    const phrase = at < phraseEnd ? null : phraseAt(words, at, vocabulary);
    if (phrase) {
      concepts.push(anyOf(phrase.synonyms, PHRASE_WEIGHT));
      phraseEnd = at + phrase.length;
    }
    if (STOP_WORDS.has(typed) || concepts.some((concept) => concept.term === term)) continue;
    if (at < phraseEnd) {
      concepts.push({ term, synonyms: [], weight: MINOR_WEIGHT, isSupporting: true });
    } else {
      const synonyms = [...(vocabulary.get(term) ?? []), ...spellingsOf(term, lexicon)];
      const weight = VAGUE.test(typed) ? MINOR_WEIGHT : 1;
      concepts.push({ term, synonyms, weight, isSupporting: weight < 1 || EVERYWHERE.test(typed) });
    }
  }
  return mostTelling(concepts, lexicon);
}

/** Rewards a passage in which two neighbouring ideas of the question are neighbours too. */
export function pairConcepts(concepts: Concept[]): Concept[] {
  const terms = concepts.map((concept) => termsOfConcept(concept).slice(0, MAX_PAIRED_TERMS));
  return terms.slice(1).map((seconds, at) => {
    const firsts = terms[at] ?? [];
    return anyOf(
      firsts.flatMap((first) => seconds.map((second) => pairTerm(first, second))),
      PAIR_WEIGHT,
    );
  });
}
