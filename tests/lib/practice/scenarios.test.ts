import { pairForDate } from '../../../lib/calendar/count';
import { addDays } from '../../../lib/calendar/date';
import { characterCount } from '../../../lib/characters';
import { ASPECT_IDS } from '../../../lib/practice/aspects';
import { scenarioFor } from '../../../lib/practice/scenarios';
import { range } from '../../../lib/range';

const pairs = range(260).map((day) => pairForDate(addDays('2026-01-01', day)));
const scenarios = pairs.map(scenarioFor);
const choices = scenarios.flatMap((scenario) => scenario.choices);

const wordCount = (text) => text.trim().split(/\s+/).length;
const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\d’]+/gu);
const isOutside = (count, least, most) => count < least || count > most;
const shareOf = (aspect, among) =>
  among.filter((each) => each.aspect === aspect).length / among.length;

function occurringMoreThan(limit, phrases) {
  const counts = new Map();
  for (const phrase of phrases) counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
  return [...counts].filter(([, count]) => count > limit);
}

test('260 days in a row meet 260 different scenarios', () => {
  expect(new Set(scenarios.map(({ id }) => id)).size).toBe(260);
  expect(new Set(scenarios.map(({ body }) => body)).size).toBe(260);
});

test('each day’s scenario is of that day’s sign', () => {
  expect(scenarios.map(({ signIndex }) => signIndex)).toEqual(
    pairs.map(({ signIndex }) => signIndex),
  );
});

test('each day’s scenario was written for that day’s number', () => {
  expect(scenarios.map(({ id }) => Number(id.split('-')[1]))).toEqual(
    pairs.map(({ number }) => number),
  );
});

describe('lengths', () => {
  test('a body has 80 to 150 words', () => {
    expect(scenarios.filter(({ body }) => isOutside(wordCount(body), 80, 150))).toEqual([]);
  });

  test('a label has at most 90 characters', () => {
    expect(choices.filter(({ label }) => isOutside(characterCount(label), 1, 90))).toEqual([]);
  });

  test('a reflection has 20 to 50 words', () => {
    expect(choices.filter(({ reflection }) => isOutside(wordCount(reflection), 20, 50))).toEqual(
      [],
    );
  });
});

describe('balance', () => {
  test('a scenario’s choices feed three different aspects', () => {
    const aspectsIn = (scenario) => new Set(scenario.choices.map(({ aspect }) => aspect)).size;
    expect(scenarios.filter((scenario) => aspectsIn(scenario) !== 3)).toEqual([]);
  });

  test('each aspect is 24 to 26% of all choices', () => {
    expect(ASPECT_IDS.filter((aspect) => isOutside(shareOf(aspect, choices), 0.24, 0.26))).toEqual(
      [],
    );
  });

  test.each([0, 1, 2])('each aspect is 20 to 30%% of the choices in position %i', (position) => {
    const there = scenarios.map((scenario) => scenario.choices[position]);
    expect(ASPECT_IDS.filter((aspect) => isOutside(shareOf(aspect, there), 0.2, 0.3))).toEqual([]);
  });
});

describe('variety', () => {
  test('no label names an aspect', () => {
    expect(
      choices.filter(({ label }) => /\b(renewal|reflect|wis(e|dom)|resolve)/i.test(label)),
    ).toEqual([]);
  });

  test('no run of six words stands in more than two scenarios', () => {
    const runs = scenarios.flatMap((scenario) => {
      const texts = [
        scenario.body,
        ...scenario.choices.flatMap((each) => [each.label, each.reflection]),
      ];
      const words = wordsOf(texts.join(' '));
      return [...new Set(range(words.length - 5).map((at) => words.slice(at, at + 6).join(' ')))];
    });
    expect(occurringMoreThan(2, runs)).toEqual([]);
  });

  test('no three words open more than eight scenarios', () => {
    const openings = scenarios.map(({ body }) => wordsOf(body).slice(0, 3).join(' '));
    expect(occurringMoreThan(8, openings)).toEqual([]);
  });
});
