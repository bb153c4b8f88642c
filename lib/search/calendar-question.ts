/** Works out which sign, number or trecena a question is about, whether named or pointed at. */
import { pairAfter, type Pair } from '../calendar/pair';
import type { DayNames, SignMention } from './day-names';
import { isFacetWord } from './facets';
import type { Inquiry } from './inquiry';
import { STOP_WORDS } from './stop-words';
import { trecenaSubject, type Subject } from './subject';
import { plainOf, type Word } from './terms';

const TODAY =
  /\b(todays?|tonights?|hoy|(this( an?( \w+)?)?|current|present) (days?|date|sign|number|weeks?|trecena|morning|period|13)|these 13 days|(sign|energy|meaning|theme) of the day$|the day s|are we in|we (re|are) in|were in now|right now|(what|whose) day is (it|this))\b/;
const NOWADAYS = /\b(still|anymore|modern|survives?d?)\b/;
const BIRTH =
  /\b(my (\w+ ){0,2}(signs?|daysign|numbers?|days?|birth\w*|bday|trecena|week|patron|god|goddess|deity|pair|direction|horoscope|personality|chart|symbol)|my animal|i was born|was i born|about me|am i|i belong|(rules|protects|guides|over|after) me|mine|mi (signo|numero|dia|trecena|dios)|naci)\b/;
const TRECENA = /\b(trecenas?|weeks?|13 days?|period|semana)\b/;
const NUMBER =
  /\b(numbers?|numeral|numero|tone|the \d+ (in|before|means?)|(is|m|am|s|being) an? \d+$|lord of the day|day lord)\b/;
const SIGN_TOO = /\b(sign and|and (\w+ )?sign)\b/;
const COUNTS_THINGS = /\b(\d+ (\w+ )?(days|signs|gods|directions|numbers)|(?<!number )one)\b/;
/** These have cycles of their own, which a pair does not tell. */
const OTHER_CYCLES =
  /\b(night (lords?|gods?)|of the night|(this|the|what|which|birth|aztec) (year|month|veintena)|year (bearer|sign))\b/;
/** Next to these, "deer" or "water" is the sign and not the thing. */
const BEFORE_A_SIGN =
  /\b((sign|signo|day|dia|trecena|under)( is)?( of| de| del)?( the| la| an?)?|(i m|i am|im) an?)$/;
const AFTER_A_SIGN = /^(signs?|days?|trecena|week|people|person)$/;
const SIGN_TALK =
  /\b(signs?|patron|rul(es?|er)|means?|meaning|significa|symboli[sz]e|represents?|direction|(un)?lucky)\b/;
/** "What did death mean to them?" is not about the sign. */
const OF_THE_PAST = /\b(did|aztecs|them|they)\b/;
/** Ehecatl is a god as well, and Cipactli a creature. */
const ASKS_WHO = /^who(s| s| is| was) \w+$/;
/** The words that do the pointing. They say nothing more once the subject is known. */
const POINTER =
  /^(todays?|tonights?|hoy|current|present|right|morning|days?|dia|date|daysign|signs?|signo|birth\w*|bday|born|naci|trecenas?|weeks?|semana|period|\d\d?|numbers?|numeral|numero|tone|horoscope|chart|mine|tomorrows?|yesterdays?)$/;

const MAX_SIGNS = 2;

const DAYS_FROM_TODAY: readonly [RegExp, number][] = [
  [TODAY, 0],
  [/\b(tomorrows?|manana)\b/, 1],
  [/\b(yesterdays?|ayer)\b/, -1],
];

export interface CalendarQuestion {
  /** The first is what is asked about, and any others bear on it. */
  subjects: Subject[];
  /** The words that ask something of the subjects. */
  rest: Word[];
}

export function partsOf(pair: Pair, plain: string): Subject[] {
  const { number, signIndex } = pair;
  if (TRECENA.test(plain)) return [trecenaSubject(pair)];
  if (NUMBER.test(plain) && !SIGN_TOO.test(plain)) return [{ kind: 'number', number }];
  return [
    { kind: 'sign', signIndex },
    { kind: 'day', number, signIndex },
    { kind: 'number', number },
  ];
}

function daysPointedAt(plain: string, today: Pair): Pair[] {
  if (NOWADAYS.test(plain)) return [];
  return DAYS_FROM_TODAY.filter(([pointer]) => pointer.test(plain)).map(([, days]) =>
    pairAfter(today, days),
  );
}

function namedSubjects({ number, signIndex }: SignMention, plain: string): Subject[] {
  if (number !== null) return partsOf({ number, signIndex }, plain);
  return [
    TRECENA.test(plain) ? trecenaSubject({ number: 1, signIndex }) : { kind: 'sign', signIndex },
  ];
}

export function saysNothingElse({ typed }: Word): boolean {
  return STOP_WORDS.has(typed) || POINTER.test(typed) || isFacetWord(typed);
}

function isSign({ isNahuatl, number, at }: SignMention, words: Word[]): boolean {
  const before = plainOf(words.slice(0, at));
  const after = words[at + 1]?.typed ?? '';
  if (isNahuatl || number !== null) return true;
  if (BEFORE_A_SIGN.test(before) || AFTER_A_SIGN.test(after)) return true;
  if (/^god(dess)?$/.test(after) || /\bgod(dess)? of( the)?$/.test(before)) return false;

  const plain = plainOf(words);
  const standsAlone = words.every((word, other) => other === at || saysNothingElse(word));
  return standsAlone && SIGN_TALK.test(plain) && !OF_THE_PAST.test(plain);
}

/** A number counts where it stands alone, as in "is 7 lucky", and not in "the 9 night lords". */
function namedNumber(words: Word[], dayNames: DayNames): CalendarQuestion | null {
  const numerals = words.filter(({ typed }) => dayNames.numberOf(typed) !== null);
  const rest = words.filter((word) => !numerals.includes(word));
  const number = dayNames.numberOf(numerals.at(-1)?.typed);
  const standsAlone = !COUNTS_THINGS.test(plainOf(words)) && rest.every(saysNothingElse);
  if (number === null || !standsAlone) return null;
  return {
    subjects: [{ kind: 'number', number }],
    rest: rest.filter(({ typed }) => !POINTER.test(typed)),
  };
}

export function readCalendarQuestion(
  words: Word[],
  { today, birth }: Inquiry,
  dayNames: DayNames,
): CalendarQuestion {
  const plain = plainOf(words);
  const unrelated = { subjects: [], rest: words.filter(({ typed }) => !TODAY.test(typed)) };
  if (OTHER_CYCLES.test(plain) || ASKS_WHO.test(plain)) return unrelated;

  const mentions = dayNames
    .signsIn(words)
    .filter((mention) => isSign(mention, words))
    .slice(0, MAX_SIGNS);
  const subjects = [
    ...mentions.flatMap((mention) => namedSubjects(mention, plain)),
    ...(birth && BIRTH.test(plain) && mentions.length === 0 ? partsOf(birth, plain) : []),
    ...daysPointedAt(plain, today).flatMap((pair) => partsOf(pair, plain)),
  ];
  if (subjects.length === 0) return namedNumber(words, dayNames) ?? unrelated;

  const naming = mentions.flatMap(({ at, number }) => (number === null ? [at] : [at - 1, at]));
  const rest = words.filter(({ typed }, at) => !POINTER.test(typed) && !naming.includes(at));
  return { subjects, rest };
}
