/** The parts of the calendar that a question or a passage can be about, and their index tags. */
import type { Pair } from '../calendar/pair';
import { trecenaOf } from '../calendar/trecena';
import { dayNumber } from '../content/numbers';
import { daySign } from '../content/signs';
import { trecenaPatron } from '../content/trecenas';
import type { Facet } from './facets';
import { termsOf } from './terms';

export type Subject =
  | { kind: 'sign'; signIndex: number }
  | { kind: 'number'; number: number }
  | { kind: 'trecena'; ordinal: number }
  | { kind: 'day'; number: number; signIndex: number };

export function trecenaSubject(pair: Pair): Subject {
  return { kind: 'trecena', ordinal: trecenaOf(pair).ordinal };
}

function keyOf(subject: Subject): string {
  switch (subject.kind) {
    case 'sign':
      return `sign-${subject.signIndex}`;
    case 'number':
      return `number-${subject.number}`;
    case 'trecena':
      return `trecena-${subject.ordinal}`;
    case 'day':
      return `day-${subject.number}-${subject.signIndex}`;
  }
}

/** A passage may name a subject, speak of a facet of it, be cited by its note, or be that note. */
export function subjectTag(subject: Subject, how: Facet | 'named' | 'cited' | 'note'): string {
  return `subject:${keyOf(subject)}/${how}`;
}

/** The name of the subject's patron, as terms. */
export function patronTerms(subject: Subject): string[] {
  if (subject.kind === 'number') return termsOf(dayNumber(subject.number).lordOfDay.name);
  if (subject.kind === 'trecena') return termsOf(trecenaPatron(subject.ordinal).name);
  return termsOf(daySign(subject.signIndex).patron.name);
}
