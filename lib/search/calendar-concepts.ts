/** Turns what is asked of a sign, number or trecena into the tags and words that answer it. */
import { daySign } from '../content/signs';
import type { Concept } from './concepts';
import { patronTerms, subjectTag, type Facet, type Subject } from './subject';
import { termsOf } from './terms';

const FACET_WORDS: readonly [Facet, RegExp][] = [
  ['direction', /^(directions?|direccion|compass|cardinal|face|east|west|north|south)$/],
  ['luck', /^(luck|(un)?lucky|good|bad|(in)?auspicious|(un)?fortunate|favou?rable|cursed|suerte)$/],
  [
    'patron',
    /^(patrons?|gods?|goddess|deity|dios|lord|rul(es?|er|ed|ing)|rige|governs?|presides?|charge|watch(es|ing)?|protect(s|or)?|guardian|honou?r|pray|worship|whos?|whose|quien)$/,
  ],
  [
    'meaning',
    /^(means?|meaning|signifi\w+|symbol\w*|represents?|stands?|vibes?|energy|mood|theme|special|personality|traits?|message|lesson|reflect|focus|expect|store|advice|reading)$/,
  ],
];

const BOOK_WORDS: Record<Facet, string> = {
  meaning: 'signify denote symbol emblematical meaning indicate',
  patron: 'patron ruler preside',
  direction: 'direction cardinal assigned',
  luck: 'lucky unlucky fortunate unfortunate favorable auspicious omen',
};

/** The facet that a word asks for, if any. */
export function facetOf(word: string): Facet | null {
  return FACET_WORDS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

/** Of several, the most particular: "is my god a lucky one" is about luck. */
export function facetAsked(words: string[]): Facet | null {
  return FACET_WORDS.find(([, pattern]) => words.some((word) => pattern.test(word)))?.[0] ?? null;
}

const tag = (term: string, weight: number): Concept => ({ term, synonyms: [], weight });
const anyOf = (synonyms: string[], weight: number): Concept => ({ term: null, synonyms, weight });

/** The app knows the patron and the direction, so it can search for the answer itself. */
function answerTerms(subject: Subject, facet: Facet): string[] {
  if (facet === 'patron') return patronTerms(subject);
  if (facet === 'direction' && subject.kind === 'sign') {
    return termsOf(daySign(subject.signIndex).direction.name);
  }
  return [];
}

/** Beside a sign, its number matters little, and the very day only for its meaning and its luck. */
function shareOf(subject: Subject, subjects: Subject[], facet: Facet): number {
  if (subject.kind === 'day') return facet === 'meaning' || facet === 'luck' ? 1 : 0.2;
  const isBesideSign = subject.kind === 'number' && subjects.some(({ kind }) => kind === 'sign');
  return isBesideSign ? 0.3 : 1;
}

export function calendarConcepts(subjects: Subject[], facet: Facet, weight: number): Concept[] {
  const ofSubjects = subjects.flatMap((subject) => {
    const share = weight * shareOf(subject, subjects, facet);
    return [
      tag(subjectTag(subject, 'named'), share),
      tag(subjectTag(subject, facet), share),
      tag(subjectTag(subject, 'cited'), share * 0.7),
      anyOf(answerTerms(subject, facet), share * 0.5),
    ];
  });
  return [...ofSubjects, anyOf(termsOf(BOOK_WORDS[facet]), weight)];
}
