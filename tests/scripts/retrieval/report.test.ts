import type { Question } from '../../../scripts/retrieval/questions';
import { answers, jsonLines, scoreTable } from '../../../scripts/retrieval/report';
import { sampleCorpus } from '../../support/sample-corpus';

const named: Question = {
  id: 'named',
  kind: 'gods',
  question: 'who is tlaloc',
  today: { number: 1, signIndex: 4 },
  birth: null,
  previous: null,
  pages: ['spence-1923:236'],
  evidence: ['tlaloc', 'rain|water'],
};
const today = {
  ...named,
  id: 'today',
  question: 'today?',
  pages: ['spence-1923:261'],
  evidence: [],
};

test.each([
  [true, 'spence-1923', [235, 236], 'TLÁLOC sends Rain'],
  [false, 'spence-1923', [237], 'Tlaloc sends rain'],
  [false, 'thomas-1884', [236], 'Tlaloc sends rain'],
  [false, 'guide', [], 'Tlaloc sends rain'],
  [false, 'spence-1923', [236], 'Tlaloc sends letters'],
])('a hit is %s for %s %j "%s"', (isHit, book, pages, text) => {
  expect(answers({ book, pages, text }, named)).toBe(isHit);
});

test('the table counts the answerable questions for each ranker, and lists the misses', () => {
  const missed = { ...named, id: 'missed', evidence: ['nowhere'] };
  const table = scoreTable(sampleCorpus(), [named, today, missed, { ...named, pages: [] }]);
  expect(table).toMatch(/^All +3 +2 +1 +1$/m);
  expect(table.match(/^Missed .*/gm)).toEqual(['Missed missed: who is tlaloc']);
});

test('as JSON, each question is one line with its passages', () => {
  const lines = jsonLines(sampleCorpus(), [named, today])
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toEqual([
    {
      id: 'named',
      passages: expect.arrayContaining([
        { book: 'spence-1923', pages: [236], text: expect.any(String) },
      ]),
    },
    {
      id: 'today',
      passages: expect.arrayContaining([{ book: 'guide', pages: [], text: expect.any(String) }]),
    },
  ]);
});
