import type { PageReference } from '../../../lib/content/books';
import { DEITIES } from '../../../lib/content/deities';
import { guideNotes } from '../../../lib/content/guide';
import { nightLord } from '../../../lib/content/night-lords';
import { dayNumber, NUMERAL_SOURCES } from '../../../lib/content/numbers';
import { daySign } from '../../../lib/content/signs';
import { trecenaPatron } from '../../../lib/content/trecenas';
import { veintena, YEAR_SOURCES } from '../../../lib/content/veintenas';
import { SOURCES } from '../../../scripts/corpus/sources';

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const signs = range(0, 19).map(daySign);
const numbers = range(1, 13).map(dayNumber);
const facts = [
  ...signs.flatMap(({ patron, direction }) => [patron, direction]),
  ...numbers.map(({ lordOfDay }) => lordOfDay),
  ...range(1, 20).map(trecenaPatron),
  ...range(0, 8).map(nightLord),
  ...range(1, 19).map(veintena),
];

const sentenceCount = (text: string) => text.split(/(?<=[.?]) /).length;

describe('every fact', () => {
  test('has a source', () => {
    expect(facts.filter(({ sources }) => sources.length === 0)).toEqual([]);
  });

  test('names each of its pages once', () => {
    const repeats = ({ sources }: { sources: PageReference[] }) =>
      new Set(sources.map(({ book, page }) => `${book} ${page}`)).size < sources.length;

    expect(facts.filter(repeats)).toEqual([]);
  });

  test('has a gloss of a few lower-case words', () => {
    expect(facts.filter(({ gloss }) => !/^[a-z’, ]{5,40}$/.test(gloss))).toEqual([]);
  });

  test('tells of a disagreement in at most two sentences', () => {
    expect(facts.filter(({ differs = '' }) => sentenceCount(differs) > 2)).toEqual([]);
  });
});

test('every page that a fact or a note cites is one that the app bundles', () => {
  const claims = guideNotes().flatMap(({ record }) => record);
  const cited = [...facts, ...claims].flatMap(({ sources }) => sources);
  const isBundled = ({ book, page }: PageReference) =>
    SOURCES.some(
      ({ id, ranges }) => id === book && ranges.some(({ from, to }) => from <= page && page <= to),
    );

  expect(
    [...cited, ...NUMERAL_SOURCES, ...YEAR_SOURCES].filter((page) => !isBundled(page)),
  ).toEqual([]);
});

test('every deity has a place in some list', () => {
  const names = facts.map(({ name }) => name);

  expect(Object.values(DEITIES).filter(({ name }) => !names.includes(name))).toEqual([]);
});

test('every pronunciation stresses the last syllable but one, as Nahuatl does', () => {
  const spoken = [...signs, ...numbers].flatMap(({ pronunciation }) => pronunciation.split(' '));

  expect(spoken.filter((word) => !/^(([a-z]+-)*[A-Z]+-[a-z]+|[A-Z]+)$/.test(word))).toEqual([]);
});

test.each([
  ['sign 20', () => daySign(20)],
  ['number 0', () => dayNumber(0)],
  ['number 14', () => dayNumber(14)],
  ['trecena 0', () => trecenaPatron(0)],
  ['trecena 21', () => trecenaPatron(21)],
  ['night lord 9', () => nightLord(9)],
  ['veintena 20', () => veintena(20)],
])('there is no %s', (_, lookUp) => {
  expect(lookUp).toThrow(RangeError);
});

describe('the signs', () => {
  test('go round east, north, west and south five times', () => {
    expect(signs.map(({ direction }) => direction.name)).toEqual(
      range(1, 5).flatMap(() => ['East', 'North', 'West', 'South']),
    );
  });

  test('each have a quality of two to five words', () => {
    expect(signs.filter(({ quality }) => !/^[A-Z][a-z,]*( [a-z,]+){1,4}$/.test(quality))).toEqual(
      [],
    );
  });

  test('each have a meaning of one or two sentences', () => {
    expect(signs.filter(({ meaning }) => sentenceCount(meaning) > 2)).toEqual([]);
  });

  test('cite the list of patrons first and the gloss next', () => {
    expect(daySign(6).patron).toStrictEqual({
      name: 'Tlaloc',
      gloss: 'god of rain',
      sources: [
        { book: 'spence-1923', page: 362 },
        { book: 'alexander-1920', page: 56 },
      ],
    });
  });

  test('follow the list of patrons over the page for Flower', () => {
    expect(daySign(19).patron.sources[0]).toEqual({ book: 'spence-1923', page: 363 });
  });

  test('give both accounts of Rain’s patron', () => {
    expect(daySign(18).patron).toMatchObject({
      name: 'Chantico',
      differs: expect.stringContaining('Tonatiuh'),
      sources: expect.arrayContaining([{ book: 'spence-1923', page: 300 }]),
    });
  });
});

describe('the numbers', () => {
  test.each([
    [1, 'Ce', 'A first stirring', 'Xiuhtecuhtli'],
    [4, 'Nahui', 'Taking shape', 'Tonatiuh'],
    [7, 'Chicome', 'The balance point', 'Xochipilli'],
    [13, 'Matlactli omei', 'A culmination', 'Ilamatecuhtli'],
  ])('%i is %s', (number, nahuatl, intensity, name) => {
    expect(dayNumber(number)).toMatchObject({ nahuatl, intensity, lordOfDay: { name } });
  });

  test('each have a meaning of one sentence', () => {
    expect(numbers.filter(({ meaning }) => sentenceCount(meaning) > 1)).toEqual([]);
  });
});

describe('the trecenas', () => {
  test('take the signs’ patrons in order, without Monkey’s and with two forms of Tezcatlipoca', () => {
    const forms = ['Itztlacoliuhqui', 'Chalchiuhtotolin'];
    const patrons = range(1, 19).map((ordinal) => trecenaPatron(ordinal).name);

    expect(patrons.map((name) => (forms.includes(name) ? 'Tezcatlipoca' : name))).toEqual(
      signs.map(({ patron }) => patron.name).filter((name) => name !== 'Xochipilli'),
    );
  });

  test('end with one that two gods share', () => {
    expect(trecenaPatron(20).name).toBe('Xiuhtecuhtli and Itztli');
  });
});

test.each([
  [0, 'Xiuhtecuhtli'],
  [4, 'Mictlantecuhtli'],
  [8, 'Tlaloc'],
])('night lord %i is %s', (index, name) => {
  expect(nightLord(index).name).toBe(name);
});

test.each([
  [1, 'Atlcahualo'],
  [10, 'Xocotl Huetzi'],
  [18, 'Izcalli'],
  [19, 'Nemontemi'],
])('veintena %i is %s', (ordinal, name) => {
  expect(veintena(ordinal).name).toBe(name);
});
