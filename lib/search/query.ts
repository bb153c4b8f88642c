/** Puts together what to search for: the question, and the context that it points at. */
import { calendarConcepts } from './calendar-concepts';
import { readCalendarQuestion } from './calendar-question';
import {
  anyOf,
  conceptsOf,
  pairConcepts,
  readWords,
  termsOfConcept,
  type Concept,
  type Lexicon,
} from './concepts';
import type { BookEntry } from './corpus';
import { definitionTag } from './definitions';
import { facetAsked, isFacetWord } from './facets';
import { leaning, SOMEONE } from './follow-up';
import type { Inquiry } from './inquiry';
import { patronTerms, type Subject } from './subject';
import { plainOf, type Word } from './terms';
import { suitability } from './tone';

export interface Query {
  concepts: Concept[];
  subjects: Subject[];
  /** What a passage's score is multiplied by, given the question's tone. */
  suits(passage: BookEntry): number;
}

interface Reading {
  plain: string;
  subjects: Subject[];
  rest: Word[];
  concepts: Concept[];
  names: Concept[];
}

const BACKGROUND_WEIGHT = 0.4;
/** Beside a name, these terms still ask no more than who it is. */
const ASKS_WHO = /^(god|goddess|deiti|mean|import|role|domain|famou|associ)$/;

function read(question: string, inquiry: Inquiry, lexicon: Lexicon): Reading {
  const words = readWords(question, lexicon);
  const { subjects, rest } = readCalendarQuestion(words, inquiry, lexicon.dayNames);
  const concepts = conceptsOf(rest, lexicon);
  const names = concepts.filter(({ term }) => term !== null && lexicon.names.has(term));
  return { plain: plainOf(words), subjects, rest, concepts, names };
}

function patronOf(subjects: Subject[]): Concept[] {
  return subjects
    .slice(0, 1)
    .flatMap(patronTerms)
    .map((term) => ({ term, synonyms: [], weight: 1 }));
}

function withPrevious(now: Reading, before: Reading): Reading {
  if (now.subjects.length > 0) return now;
  const weight = leaning(
    now.plain,
    before.plain,
    now.concepts.filter(({ weight }) => weight >= 1).length,
    now.names.length > 0,
  );
  if (weight === 0) return now;

  const plain = `${before.plain} ${now.plain}`;
  if (before.subjects.length > 0 && SOMEONE.test(now.plain)) {
    const patrons = patronOf(before.subjects);
    return { ...now, plain, concepts: [...patrons, ...now.concepts], names: patrons };
  }
  if (before.subjects.length > 0) return { ...now, plain, subjects: before.subjects };
  const topic = before.names.length > 0 && now.concepts.length > 0 ? before.names : before.concepts;
  const carried = topic.map((concept) => ({ ...concept, weight: concept.weight * weight }));
  return {
    ...now,
    plain,
    concepts: [...carried, ...now.concepts],
    names: [...before.names, ...now.names],
  };
}

function aboutCalendar({ subjects, rest }: Reading, lexicon: Lexicon): Concept[] {
  const facet = facetAsked(rest.map(({ typed }) => typed));
  const own = conceptsOf(
    rest.filter(({ typed }) => !isFacetWord(typed)),
    lexicon,
  );
  if (own.length === 0) return calendarConcepts(subjects, facet, 1);

  // "Is today good for a wedding?" is about weddings first.
  const asked = facet === 'patron' ? [...patronOf(subjects), ...own] : own;
  return [
    ...asked,
    ...pairConcepts(asked),
    ...calendarConcepts(subjects, facet, BACKGROUND_WEIGHT),
  ];
}

function aboutAnything({ concepts, names }: Reading): Concept[] {
  const asked = concepts.filter(({ term, weight }) => weight >= 1 && !ASKS_WHO.test(term ?? ''));
  const wantsDefinition = asked.length === 1 || asked.length === names.length;
  const definitions = (wantsDefinition ? asked : names).map((concept) =>
    anyOf(termsOfConcept(concept).map(definitionTag), wantsDefinition ? 1.5 : 0.15),
  );
  return [...concepts, ...pairConcepts(concepts), ...definitions];
}

export function readQuery(inquiry: Inquiry, lexicon: Lexicon): Query {
  const { question, previous } = inquiry;
  const alone = read(question, inquiry, lexicon);
  const reading = previous === null ? alone : withPrevious(alone, read(previous, inquiry, lexicon));
  const { subjects, plain } = reading;
  const concepts = subjects.length > 0 ? aboutCalendar(reading, lexicon) : aboutAnything(reading);
  return { concepts, subjects, suits: suitability(plain) };
}
