/** Puts together what to search for: the question, and the context that it points at. */
import { calendarConcepts, facetAsked, facetOf } from './calendar-concepts';
import { readCalendarQuestion } from './calendar-question';
import {
  conceptsOf,
  pairConcepts,
  readWords,
  termsOfConcept,
  type Concept,
  type Lexicon,
  type Word,
} from './concepts';
import type { Tone } from './corpus';
import { definitionTag } from './definitions';
import { leaning } from './follow-up';
import type { Inquiry } from './inquiry';
import type { Subject } from './subject';
import { toneWeights } from './tone';

export interface Query {
  concepts: Concept[];
  subjects: Subject[];
  tones: Record<Tone, number>;
}

interface Reading {
  plain: string;
  subjects: Subject[];
  rest: Word[];
  concepts: Concept[];
  names: Concept[];
}

/** Beside a name, these terms still ask no more than who it is. */
const ASKS_WHO = /^(god|goddess|deiti|mean|import|role|domain|famou|associ)$/;

function read(question: string, inquiry: Inquiry, lexicon: Lexicon): Reading {
  const words = readWords(question, lexicon);
  const { subjects, rest } = readCalendarQuestion(words, inquiry, lexicon.dayNames);
  const concepts = conceptsOf(rest, lexicon.vocabulary);
  const names = concepts.filter(({ term }) => term !== null && lexicon.names.has(term));
  return { plain: words.map(({ typed }) => typed).join(' '), subjects, rest, concepts, names };
}

function withPrevious(now: Reading, before: Reading): Reading {
  if (now.subjects.length > 0) return now;
  const weight = leaning(now.plain, before.plain, now.concepts.length, now.names.length > 0);
  if (weight === 0) return now;

  const plain = `${before.plain} ${now.plain}`;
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
  const others = rest.filter(({ typed }) => facetOf(typed) === null);
  const own = conceptsOf(others, lexicon.vocabulary);
  const weight = own.length === 0 ? 1 : 0.5;
  return [...own, ...pairConcepts(own), ...calendarConcepts(subjects, facet ?? 'meaning', weight)];
}

function aboutAnything({ concepts, names }: Reading): Concept[] {
  const asksWho = concepts.every(
    ({ term }) => names.some((name) => name.term === term) || ASKS_WHO.test(term ?? ''),
  );
  const definitions = names.map((name) => ({
    term: null,
    synonyms: termsOfConcept(name).map(definitionTag),
    weight: asksWho ? 1.5 : 0.15,
  }));
  return [...concepts, ...pairConcepts(concepts), ...definitions];
}

export function readQuery(inquiry: Inquiry, lexicon: Lexicon): Query {
  const { question, previous } = inquiry;
  const alone = read(question, inquiry, lexicon);
  const reading = previous === null ? alone : withPrevious(alone, read(previous, inquiry, lexicon));
  const { subjects, plain } = reading;
  const concepts = subjects.length > 0 ? aboutCalendar(reading, lexicon) : aboutAnything(reading);
  return { concepts, subjects, tones: toneWeights(plain) };
}
