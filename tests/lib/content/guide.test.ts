import { isDeepStrictEqual } from 'node:util';

import { trecenaOf } from '../../../lib/calendar/trecena';
import {
  guideNotes,
  noteById,
  noteText,
  numberNote,
  signNote,
  topicNotes,
  type GuideNote,
} from '../../../lib/content/guide';
import { nightLord } from '../../../lib/content/night-lords';
import { dayNumber } from '../../../lib/content/numbers';
import { SIGN_NAMES } from '../../../lib/content/sign-names';
import { daySign } from '../../../lib/content/signs';
import { trecenaPatron } from '../../../lib/content/trecenas';

const SIGNS = SIGN_NAMES.map((name, signIndex) => ({ ...name, signIndex }));
const NUMBERS = Array.from({ length: 13 }, (_, index) => index + 1);
const TOPICS = [
  'count',
  'day-signs',
  'numbers',
  'trecenas',
  'day-keepers',
  'tonalli',
  'birth-signs',
  'night-lords',
  'day-lords',
  'directions',
  'solar-year',
  'correlations',
  'four-tezcatlipocas',
  'aspects',
  'books',
];

const words = (text: string) => text.split(/\s+/);
const recordOf = (note: GuideNote) => note.record.map(({ text }) => text).join(' ');
const proseOf = (note: GuideNote) => `${recordOf(note)} ${note.reading}`;
const inOrder = (names: string[]) => new RegExp(names.join('.+'));

function topic(id: string): GuideNote {
  const note = noteById(id);
  if (!note) throw new Error(`The guide has no note "${id}"`);
  return note;
}

describe('finding a note', () => {
  test('the guide holds the signs, then the numbers, then the topics', () => {
    expect(guideNotes().map(({ id }) => id)).toEqual([
      ...SIGNS.map(({ signIndex }) => `sign-${signIndex}`),
      ...NUMBERS.map((number) => `number-${number}`),
      ...TOPICS,
    ]);
  });

  test('the topics can be listed alone', () => {
    expect(topicNotes().map(({ id }) => id)).toEqual(TOPICS);
  });

  test('an id finds its note', () => {
    expect(noteById('number-7')).toEqual(numberNote(7));
  });

  test('an unknown id finds nothing', () => {
    expect(noteById('sign-20')).toBeUndefined();
  });

  test('a sign or number outside the count is refused', () => {
    expect(() => signNote(20)).toThrow(RangeError);
    expect(() => numberNote(0)).toThrow(RangeError);
  });
});

describe('a note as plain text', () => {
  test('cites each claim and sets the reading apart', () => {
    const text = noteText({
      id: 'example',
      title: 'Example',
      record: [
        { text: 'One claim.', sources: [{ book: 'spence-1923', page: 362 }] },
        { text: 'Another.', sources: [{ book: 'thomas-1884', page: 50 }] },
      ],
      reading: 'Our view.',
    });

    expect(text).toBe(
      'The record: One claim (Spence 1923, p. 362). Another (Thomas 1884, p. 50).\n\nCitlali’s reading: Our view.',
    );
  });

  test('names a book once for all the pages of a claim', () => {
    const text = noteText({
      id: 'example',
      title: 'Example',
      record: [
        {
          text: 'A claim.',
          sources: [
            { book: 'spence-1923', page: 362 },
            { book: 'thomas-1884', page: 50 },
            { book: 'spence-1923', page: 39 },
          ],
        },
      ],
      reading: 'Our view.',
    });

    expect(text).toContain('(Spence 1923, pp. 39, 362; Thomas 1884, p. 50)');
  });
});

describe('the writing', () => {
  test.each([
    ['with its citations', noteText],
    ['without its citations', proseOf],
  ])('every note has 60 to 150 words %s', (_, textOf) => {
    const lengths = guideNotes().map((note) => ({
      id: note.id,
      length: words(textOf(note)).length,
    }));

    expect(lengths.filter(({ length }) => length < 60 || length > 150)).toEqual([]);
  });

  test('no note has a quotation, a straight apostrophe or an em dash', () => {
    expect(
      guideNotes()
        .map(proseOf)
        .filter((prose) => /["“”'—]/.test(prose)),
    ).toEqual([]);
  });

  test('no reading says what will happen', () => {
    const readings = guideNotes().map(({ reading }) => reading);

    expect(readings.filter((text) => /you will|you’ll|destined|fated/i.test(text))).toEqual([]);
  });

  test('no run of six words stands in more than two readings', () => {
    const runs = guideNotes().flatMap(({ reading }) => {
      const all = words(reading.toLowerCase());
      return [...new Set(all.slice(5).map((_, start) => all.slice(start, start + 6).join(' ')))];
    });
    const counts = new Map<string, number>();
    for (const run of runs) counts.set(run, (counts.get(run) ?? 0) + 1);

    expect([...counts].filter(([, count]) => count > 2)).toEqual([]);
  });
});

describe.each(SIGNS)('the note on $gloss', ({ nahuatl, gloss, signIndex }) => {
  const claimsCiting = (source: unknown) =>
    signNote(signIndex)
      .record.filter(({ sources }) => sources.some((page) => isDeepStrictEqual(page, source)))
      .map(({ text }) => text)
      .join(' ');

  test('is titled with both names', () => {
    expect(signNote(signIndex).title).toBe(`${nahuatl}, ${gloss}`);
  });

  test('names the patron, on the page that lists it', () => {
    const { name, sources } = daySign(signIndex).patron;

    expect(claimsCiting(sources[0])).toContain(name);
  });

  test('names the patron of the trecena that it opens, on the page that lists it', () => {
    const { name, sources } = trecenaPatron(trecenaOf({ number: 1, signIndex }).ordinal);

    expect(claimsCiting(sources[0])).toMatch(inOrder(name.split(' and ')));
  });

  test('names its own direction and no other', () => {
    const named = recordOf(signNote(signIndex)).match(/\b(east|north|west|south)/g);

    expect(named).toEqual([daySign(signIndex).direction.name.toLowerCase()]);
  });
});

describe.each(NUMBERS)('the note on %i', (number) => {
  test('is titled with the Nahuatl numeral', () => {
    expect(numberNote(number).title.split(', ')[0]).toBe(dayNumber(number).nahuatl);
  });

  test('names the Lord of the Day', () => {
    expect(recordOf(numberNote(number))).toContain(dayNumber(number).lordOfDay.name);
  });
});

describe('the topics', () => {
  test.each([
    ['day-signs', SIGNS.flatMap(({ nahuatl, gloss }) => [gloss, nahuatl])],
    ['day-lords', NUMBERS.map((number) => dayNumber(number).lordOfDay.name)],
    ['night-lords', Array.from({ length: 9 }, (_, index) => nightLord(index).name)],
  ])('%s lists them all in the order that the app uses', (id, names) => {
    expect(recordOf(topic(id))).toMatch(inOrder(names));
  });

  test.each([
    ['numbers', 'not in the books'],
    ['night-lords', 'Scholars use other schemes'],
    ['correlations', 'none of them wrong'],
    ['four-tezcatlipocas', 'Spence has it otherwise'],
    ['aspects', 'our own'],
    ['books', 'prejudice'],
    ['books', 'The Nahua are a living people'],
  ])('%s carries the caution "%s"', (id, caution) => {
    expect(topic(id).reading).toContain(caution);
  });
});
