import { NUMBER_COUNT, SIGN_COUNT } from '../../lib/calendar/pair';
import { itemAt } from '../../lib/item-at';
import type { Corpus } from '../../lib/search/corpus';
import type { Inquiry } from '../../lib/search/inquiry';
import { openLibrary } from '../../lib/search/library';
import { buildIndex } from '../../lib/search/search-index';
import { percentile } from '../percentile';

/** One conversation, with every kind of question in it. */
const QUESTIONS = [
  'What does today mean?',
  'who is its patron',
  'tell me about my birth sign',
  'is this trecena a lucky one',
  'is today a good day to get married',
  'who was quetzalcoatl',
  'why did he leave?',
  'what does his name mean',
  'why 260 days?',
  'who are the nine lords of the night',
  'how many months are in an aztec year',
  'what colors go with the four directions',
  'who is the corn god',
  'how was huitzilopochtli born',
  'why did they sacrifice people',
  'did they believe in an afterlife',
  'how did they pick baby names',
  'what powers does Tēzcatlīpōca have',
  'who is mictlantecuthli',
  'should i buy bitcoin',
];

export interface RetrievalTimes {
  p95Ms: number;
  /** With the loading of the prebuilt index. */
  firstQueryMs: number;
  /** What the app would spend without a prebuilt index, on the words alone. */
  indexingMs: number;
}

function millisecondsFor(work: () => unknown): number {
  const start = performance.now();
  work();
  return performance.now() - start;
}

/** The conversation, held on a day of each sign. */
function inquiries(): Inquiry[] {
  const pairOn = (day: number) => ({
    number: (day % NUMBER_COUNT) + 1,
    signIndex: day % SIGN_COUNT,
  });
  return Array.from({ length: SIGN_COUNT }, (_, day) =>
    QUESTIONS.map((question, at) => ({
      question,
      today: pairOn(day),
      birth: pairOn(7 * day),
      previous: QUESTIONS[at - 1] ?? null,
    })),
  ).flat();
}

export function measureRetrieval(corpus: Corpus): RetrievalTimes {
  const library = openLibrary(corpus);
  const times = inquiries().map((inquiry) => millisecondsFor(() => library.search(inquiry)));
  const texts = [
    ...corpus.passages.map(({ heading, text }) => ({ heading, text, tags: [] })),
    ...corpus.notes.map(({ title, text }) => ({ heading: title, text, tags: [] })),
  ];
  return {
    p95Ms: percentile(times.slice(1), 0.95),
    firstQueryMs: itemAt(times, 0),
    indexingMs: millisecondsFor(() => buildIndex(texts, new Set())),
  };
}
