/** Prints a question file that asks about every sign, number and trecena in every way. */
import { mod } from '../../lib/calendar/mod';
import { NUMBER_COUNT, SIGN_COUNT, type Pair } from '../../lib/calendar/pair';
import { dayNumber } from '../../lib/content/numbers';
import { signName } from '../../lib/content/sign-names';
import { daySign } from '../../lib/content/signs';
import type { Question } from './questions';
import signLabels from './questions/sign-labels.json';

type Label = Pick<Question, 'pages' | 'evidence'>;
type Labels = Partial<Record<string, Label | null>>;

const ASKINGS: Record<string, (subject: string) => string> = {
  meaning: (subject) => `what does ${subject} mean`,
  patron: (subject) => `who is the patron of ${subject}`,
  direction: (subject) => `which direction goes with ${subject}`,
  luck: (subject) => `is ${subject} lucky`,
};

function pages(book: string, from: number, to = from): string[] {
  return Array.from({ length: to - from + 1 }, (_, at) => `${book}:${from + at}`);
}

/** The subject as today's, as the user's own, and by each of its names on an unrelated day. */
function ask(kind: string, pair: Pair, names: string[], labels: Labels): Question[] {
  const other = {
    number: (pair.number % NUMBER_COUNT) + 1,
    signIndex: mod(pair.signIndex + 7, SIGN_COUNT),
  };
  const ways = [
    { subject: `today's ${kind}`, today: pair, birth: other },
    { subject: `my ${kind}`, today: other, birth: pair },
    ...names.map((subject) => ({ subject, today: other, birth: other })),
  ];
  return Object.entries(ASKINGS).flatMap(([facet, asking]) => {
    const label = labels[facet];
    if (!label) return [];
    return ways.map(({ subject, ...pairs }, way) => ({
      id: `${kind}-${pair.number}-${pair.signIndex}-${facet}-${way}`,
      kind: `${kind} ${facet}`,
      question: asking(subject),
      ...pairs,
      previous: null,
      ...label,
    }));
  });
}

function signAndTrecenaQuestions(): Question[] {
  return signLabels.flatMap((labels, signIndex) => {
    const names = [signName(signIndex).nahuatl, signName(signIndex).gloss, labels.spanish];
    const direction = daySign(signIndex).direction.name.toLowerCase();
    const gods = pages('spence-1923', 66, 358);
    const fifthDay = { number: 5, signIndex: mod(signIndex + 4, SIGN_COUNT) };
    const day = { number: (signIndex % NUMBER_COUNT) + 1, signIndex };
    return [
      ...ask(
        'sign',
        day,
        names.map((name) => `the sign ${name}`),
        {
          meaning: labels.meaning,
          luck: labels.luck,
          patron: {
            pages: [...gods, 'spence-1923:362'],
            evidence: [labels.spelling, labels.patron, 'patron|ruler|lord of'],
          },
          direction: {
            pages: [...pages('thomas-1884', 41, 58), 'spence-1923:369'],
            evidence: [labels.spelling, `\\b${direction}\\b`],
          },
        },
      ),
      ...ask(
        'trecena',
        fifthDay,
        names.map((name) => `the ${name} trecena`),
        {
          luck: labels.trecenaLuck,
          patron: {
            pages: [...gods, 'spence-1923:363'],
            evidence: [`ce \\w?${labels.spelling}`, labels.trecenaPatron],
          },
        },
      ),
    ];
  });
}

/** The books give a meaning to few numbers, and a verdict to two. */
function numberQuestions(number: number): Question[] {
  const meaningful = [
    ...pages('alexander-1920', 52, 53),
    'alexander-1920:97',
    ...pages('alexander-1920', 102, 103),
    ...pages('brinton-1894', 41, 42),
  ];
  const judged = ['spence-1923:170', 'spence-1923:365'];
  const names = [number, dayNumber(number).nahuatl].map((name) => `the number ${name}`);
  return ask('number', { number, signIndex: number }, names, {
    meaning: [3, 4, 5, 7, 9, 13].includes(number)
      ? { pages: [...meaningful, ...judged], evidence: ['number|a seven'] }
      : null,
    luck: [7, 9].includes(number) ? { pages: judged, evidence: ['auspicious'] } : null,
    patron: { pages: ['spence-1923:365'], evidence: ['teoyaomiqui'] },
  });
}

const questions = [
  ...signAndTrecenaQuestions(),
  ...Array.from({ length: NUMBER_COUNT }, (_, at) => numberQuestions(at + 1)).flat(),
];
console.log(questions.map((question) => JSON.stringify(question)).join('\n'));
