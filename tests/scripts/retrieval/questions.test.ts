import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseQuestions } from '../../../scripts/retrieval/questions';

const row = { id: 'a', question: 'why', today: { number: 1, signIndex: 0 } };

test('a question needs no labels, and blank lines are skipped', () => {
  expect(parseQuestions(`\n${JSON.stringify(row)}\r\n`)).toMatchObject([
    { id: 'a', pages: [], birth: null },
  ]);
});

test.each([
  '{',
  JSON.stringify({ ...row, today: null }),
  JSON.stringify({ ...row, evidence: ['('] }),
])('the bad line %s is named by its number', (line) => {
  expect(() => parseQuestions(`${JSON.stringify(row)}\n${line}`)).toThrow('Line 2');
});

test.each(['core', 'tuning', 'independent'])(
  'the %s questions are valid, with distinct ids',
  (name) => {
    const path = join(__dirname, `../../../scripts/retrieval/questions/${name}.jsonl`);
    const ids = parseQuestions(readFileSync(path, 'utf8')).map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  },
);
