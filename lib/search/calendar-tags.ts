/** Tags a book passage with the signs, numbers, days and trecenas that it speaks of. */
import { NUMBER_COUNT, SIGN_COUNT } from '../calendar/pair';
import { daySign } from '../content/signs';
import type { BookPassage } from './corpus';
import type { DayNames, SignMention } from './day-names';
import type { Facet } from './facets';
import { patronTerms, subjectTag, trecenaSubject, type Subject } from './subject';
import { plainText, sentencesOf, termOf, termsOf, wordsOf } from './terms';

const SAYS_MEANING =
  /\b(signif(y|ie)|symbol|denot|meaning|meant?\b|emblem|indicat|to show|surrogate|represent|in th(is|at) sign)/;
const SAYS_LUCK =
  /(lucky|fortunate|favou?r(able|ed|ite)|liked|preferred|auspicious|propitious|\bomen|augury|\bborn\b)/;
const SAYS_RULE = /\b(rule[rsd]?|presid\w+|patron\w*|lord|regent)\b/;
/** A claim about a patron or the years, or one that gives a direction and no more. */
const ASSIGNS = /\b(patron|gives the sign|years?)\b|^(\w+ ){1,5}(east|north|west|south)$/;
const NAMES_NUMBER =
  /\b(?:number|numeral|containing a) (\d+)\b(?! hundred)|\b(\d+) (?:was|is) a number\b/g;
/** The commentaries on the codices speak so of a god's trecena, and never name it. */
const THESE_THIRTEEN = /\b(these|those) 13 (days|signs)\b/;
const TABLE_ROW_WORDS = 7;
/** House, Rabbit, Reed and Flint. */
const YEAR_BEARERS = [2, 7, 12, 17];

function subjectsOf({ number, signIndex }: SignMention): Subject[] {
  if (number === null) return [{ kind: 'sign', signIndex }];
  const day: Subject = { kind: 'day', number, signIndex };
  return number === 1 ? [day, trecenaSubject({ number, signIndex })] : [day];
}

function isDayNumber(number: number): boolean {
  return number >= 1 && number <= NUMBER_COUNT;
}

function numbersIn(plain: string): Subject[] {
  return Array.from(plain.matchAll(NAMES_NUMBER), (match) => Number(match[1] ?? match[2]))
    .filter(isDayNumber)
    .map((number) => ({ kind: 'number', number }));
}

/** A row of the table of the Lords of the Day, such as "8 Tlaloc". */
function numberListedIn(row: string): Subject[] {
  const [first, name = '', ...more] = termsOf(row);
  const subject: Subject = { kind: 'number', number: Number(first) };
  const isRow = isDayNumber(subject.number) && more.length === 0;
  return isRow && patronTerms(subject).includes(name) ? [subject] : [];
}

function trecenasOfGod(headingTerms: string[]): Subject[] {
  return Array.from({ length: SIGN_COUNT }, (_, signIndex) =>
    trecenaSubject({ number: 1, signIndex }),
  ).filter((trecena) => patronTerms(trecena).some((term) => headingTerms.includes(term)));
}

function facetsOf(subject: Subject, sentence: string, passage: BookPassage): Facet[] {
  const plain = plainText(sentence);
  const facets: Facet[] = [];
  if (SAYS_MEANING.test(plain) && !/\byears?\b/.test(plain)) facets.push('meaning');
  if (SAYS_LUCK.test(plain)) facets.push('luck');

  const inSight = termsOf(`${passage.heading} ${sentence}`);
  const assigns = SAYS_RULE.test(plain) || wordsOf(sentence).length <= TABLE_ROW_WORDS;
  if (assigns && patronTerms(subject).some((term) => inSight.includes(term))) facets.push('patron');

  if (subject.kind === 'sign') {
    const direction = daySign(subject.signIndex).direction.name.toLowerCase();
    if (wordsOf(passage.text).includes(direction)) facets.push('direction');
  }
  return facets;
}

export function calendarTags(passage: BookPassage, dayNames: DayNames): string[] {
  const mentionsIn = (text: string) =>
    dayNames.signsIn(wordsOf(text).map((typed) => ({ typed, term: termOf(typed) })));
  const mentions = mentionsIn(passage.text);
  const listsSigns = new Set(mentions.map(({ signIndex }) => signIndex)).size > SIGN_COUNT / 2;
  const certain = mentions.filter(({ isNahuatl }) => isNahuatl || listsSigns);

  // A passage with all four is about the years or is a bare list, and says nothing of days.
  const hasYearBearers = YEAR_BEARERS.every((bearer) =>
    mentions.some(({ signIndex }) => signIndex === bearer),
  );

  const tags = sentencesOf(passage.text).flatMap((sentence) => {
    // A row's ordinal is not a day's number.
    const words = wordsOf(sentence.replace(/^\W*\d+/, ''));
    const plain = words.join(' ');
    const isSign = ({ signIndex, number, at }: SignMention) =>
      certain.some((named) => named.signIndex === signIndex) ||
      /^(sign|day)$/.test(words[number === null ? at - 1 : at - 2] ?? '');
    const subjects = [
      ...mentionsIn(plain).filter(isSign).flatMap(subjectsOf),
      ...numbersIn(plain),
      ...numberListedIn(sentence),
      ...(THESE_THIRTEEN.test(plain) ? trecenasOfGod(termsOf(passage.heading)) : []),
    ];
    return subjects.flatMap((subject) => [
      subjectTag(subject, 'named'),
      ...facetsOf(subject, sentence, passage)
        .filter((facet) => facet !== 'meaning' || !hasYearBearers)
        .map((facet) => subjectTag(subject, facet)),
    ]);
  });
  return [...new Set(tags)];
}

/** Tags the passage that a claim rests on. A sign's note speaks of the sign and of its trecena. */
export function claimTags(claim: string, subjects: Subject[]): string[] {
  const plain = plainText(claim);
  const isOfTrecena = /\b(trecena|13 days)\b/.test(plain);
  const isOfMeaning = !SAYS_LUCK.test(plain) && !ASSIGNS.test(plain);
  return subjects
    .filter(({ kind }) => kind === 'number' || isOfTrecena === (kind === 'trecena'))
    .flatMap((subject) => [
      subjectTag(subject, 'cited'),
      ...(subject.kind === 'sign' && isOfMeaning ? [subjectTag(subject, 'meaning')] : []),
      ...(SAYS_LUCK.test(plain) ? [subjectTag(subject, 'luck')] : []),
    ]);
}
