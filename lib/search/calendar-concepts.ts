/** Turns what is asked of a sign, number or trecena into the tags and words that answer it. */
import { dayNumber } from '../content/numbers';
import { signName } from '../content/sign-names';
import { daySign } from '../content/signs';
import { anyOf, supportedBy, type Concept } from './concepts';
import type { Facet } from './facets';
import { patronTerms, subjectTag, type Subject } from './subject';
import { pairsIn, termsOf } from './terms';

const BOOK_WORDS: Record<Facet, string> = {
  direction: 'direction cardinal assigned',
  luck: 'lucky unlucky fortunate unfortunate favorable auspicious omen',
  patron: 'patron ruler preside',
  meaning: 'signify denote symbol emblematical meaning indicate',
  name: 'name numeration arithmetical',
};

/** The app knows the patron, the direction and the name, so it can search for the answer itself. */
export function answerTerms(subject: Subject, facet: Facet): string[] {
  if (facet === 'patron') return patronTerms(subject);
  if (subject.kind === 'number' && facet === 'name') {
    const [numeral] = dayNumber(subject.number).nahuatl.split(' ');
    return pairsIn(termsOf(`${subject.number} ${numeral}`));
  }
  if (subject.kind === 'number') return [String(subject.number)];
  if (subject.kind === 'day') return termsOf('feast festival born');
  if (subject.kind === 'trecena') return [];
  if (facet === 'direction') return termsOf(daySign(subject.signIndex).direction.name);
  const { nahuatl, gloss } = signName(subject.signIndex);
  return facet === 'name' ? pairsIn(termsOf(`${nahuatl} ${gloss}`)) : termsOf(gloss);
}

/** Beside a sign, its number matters little, and the very day only for its meaning and its luck. */
function shareOf(subject: Subject, subjects: Subject[], facet: Facet): number {
  const isAboutTheDay = facet === 'meaning' || facet === 'luck';
  if (subject.kind === 'day') return isAboutTheDay ? 1.2 : 0.2;
  if (subject.kind === 'number' && subjects.length > 1) return facet === 'luck' ? 0.6 : 0.1;
  return 1;
}

export function patronConcepts(subjects: Subject[]): Concept[] {
  return subjects
    .slice(0, 1)
    .flatMap(patronTerms)
    .map((term) => ({ term, synonyms: [], weight: 1 }));
}

export function calendarConcepts(subjects: Subject[], facet: Facet, weight: number): Concept[] {
  const ofSubjects = subjects.flatMap((subject) => {
    const share = weight * shareOf(subject, subjects, facet);
    return [
      anyOf([subjectTag(subject, 'named'), subjectTag(subject, 'note')], share),
      anyOf([subjectTag(subject, facet)], share),
      anyOf([subjectTag(subject, 'cited')], share * (facet === 'meaning' ? 1 : 0.5)),
      supportedBy(answerTerms(subject, facet), share * (facet === 'name' ? 1.5 : 0.5)),
    ];
  });
  // Someone who names a sign and asks what it means may want no more than its translation.
  const translations =
    facet === 'meaning' && subjects.every(({ kind }) => kind === 'sign')
      ? subjects.flatMap((subject) => answerTerms(subject, 'name'))
      : [];
  return [
    ...ofSubjects,
    supportedBy(translations, weight),
    supportedBy(termsOf(BOOK_WORDS[facet]), weight),
  ];
}
