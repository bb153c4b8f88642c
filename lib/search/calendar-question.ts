/** Works out which sign, number or trecena a question is about, whether named or pointed at. */
import type { Pair } from '../calendar/pair';
import type { Word } from './concepts';
import type { DayNames, SignMention } from './day-names';
import type { Inquiry } from './inquiry';
import { trecenaSubject, type Subject } from './subject';

const TODAY =
  /\b(todays?|tonights?|hoy|(this|current|present) (days?|date|sign|number|weeks?|trecena|morning|period|13)|these 13 days|are we in|we (re|are) in|were in now|right now|what day is it)\b/;
const NOWADAYS = /\b(still|anymore|modern|survives?d?)\b/;
const BIRTH =
  /\b(my (\w+ ){0,2}(signs?|daysign|numbers?|day|birth\w*|bday|trecena|week|patron|god|goddess|deity|pair|direction|horoscope|personality|chart|symbol)|my animal|i was born|was i born|about me|(sign|animal|number) am i|(rules|protects|over) me|mine|mi (signo|numero|dia|trecena|dios)|naci)\b/;
const TRECENA = /\b(trecenas?|weeks?|13 days?|period|semana)\b/;
const NUMBER = /\b(numbers?|numeral|numero|tone)\b/;
/** With these about, "deer" or "water" is the sign and not the thing. */
const SIGN_TALK =
  /\b(signs?|signo|daysign|days?|dia|trecenas?|week|born|i (m|am) an?|im an?|patron|rul(es?|er)|means?|meaning|significa|direction|(un)?lucky)\b/;
const NUMBER_TALK = /\b(numbers?|numero|lucky|unlucky|means?|meaning|special|sacred|important)\b/;
/** The words that do the pointing. They say nothing more once the subject is known. */
const POINTER =
  /^(todays?|tonights?|hoy|current|present|right|morning|days?|dia|date|daysign|signs?|signo|birth\w*|bday|born|naci|trecenas?|weeks?|semana|period|13|numbers?|numeral|numero|tone|horoscope|chart)$/;

export interface CalendarQuestion {
  /** The first is what is asked about, and any others bear on it. */
  subjects: Subject[];
  /** The words that ask something of the subjects. */
  rest: Word[];
}

function partsOf(pair: Pair, plain: string): Subject[] {
  const { number, signIndex } = pair;
  if (TRECENA.test(plain)) return [trecenaSubject(pair)];
  if (NUMBER.test(plain) && !/\bsign\b/.test(plain)) return [{ kind: 'number', number }];
  return [
    { kind: 'sign', signIndex },
    { kind: 'day', number, signIndex },
    { kind: 'number', number },
  ];
}

function namedSubjects({ number, signIndex }: SignMention, plain: string): Subject[] {
  if (number !== null) return partsOf({ number, signIndex }, plain);
  return [
    TRECENA.test(plain) ? trecenaSubject({ number: 1, signIndex }) : { kind: 'sign', signIndex },
  ];
}

/** A number counts where it stands alone, as in "is 7 lucky", and not in "the 9 night lords". */
function namedNumber(words: Word[], plain: string, dayNames: DayNames): number | null {
  if (!NUMBER_TALK.test(plain)) return null;
  const alone = words.find(({ term }, at) => {
    const next = words[at + 1]?.typed;
    const standsAlone = next === undefined || NUMBER_TALK.test(next) || /^(an?|so|is)$/.test(next);
    const follows = NUMBER.test(words[at - 1]?.typed ?? '');
    return dayNames.numberOf(term) !== null && (follows || (standsAlone && term !== 'on'));
  });
  return dayNames.numberOf(alone?.term);
}

export function readCalendarQuestion(
  words: Word[],
  { today, birth }: Inquiry,
  dayNames: DayNames,
): CalendarQuestion {
  const plain = words.map(({ typed }) => typed).join(' ');
  const mentions = dayNames
    .signsIn(words.map(({ term }) => term))
    .filter(({ isNahuatl, number }) => isNahuatl || number !== null || SIGN_TALK.test(plain));
  const subjects = [
    ...mentions.slice(0, 2).flatMap((mention) => namedSubjects(mention, plain)),
    ...(birth && BIRTH.test(plain) && mentions.length === 0 ? partsOf(birth, plain) : []),
    ...(TODAY.test(plain) && !NOWADAYS.test(plain) ? partsOf(today, plain) : []),
  ];
  if (subjects.length === 0) {
    const number = namedNumber(words, plain, dayNames);
    return { subjects: number === null ? [] : [{ kind: 'number', number }], rest: words };
  }

  const naming = mentions.flatMap(({ at, number }) => (number === null ? [at] : [at - 1, at]));
  const rest = words.filter(({ typed }, at) => !POINTER.test(typed) && !naming.includes(at));
  return { subjects, rest };
}
