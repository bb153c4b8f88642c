import { numberNote, signNote } from '../../../lib/content/guide';
import { SIGN_NAMES } from '../../../lib/content/sign-names';
import { libraryOf } from './searching';

const library = libraryOf({
  deer: 'The sign mazatl signifies a brisk walk.',
  deerPatron: 'Mazatl: Tlaloc',
  deerDirection: 'Mazatl is filed under the west.',
  deerLuck: 'Mazatl was favorable for picnics.',
  jaguar: 'The sign ocelotl signifies a long nap.',
  seven: 'The number seven was popular with bakers.',
  trecena: '1 Ce cipactli: Tonacatecutli',
  marriage: 'A marriage needed plenty of chairs.',
  rain: 'The god of rain has a name that means puddle.',
});
const signs = SIGN_NAMES.map((name, signIndex) => ({ ...name, signIndex }));

test.each(signs)(
  '$nahuatl gets its note, however it is asked about',
  ({ nahuatl, gloss, signIndex }) => {
    const pair = { number: 5, signIndex };
    const firstNotes = [
      library.noted('What does today mean?', { today: pair }),
      library.noted('what does my sign mean', { birth: pair }),
      library.noted(`tell me about ${nahuatl}`),
      library.noted(`who rules the ${gloss} sign`),
    ].map(([first]) => first);
    expect(new Set(firstNotes)).toEqual(new Set([signNote(signIndex).title]));
  },
);

test.each(Array.from({ length: 13 }, (_, at) => at + 1))(
  'the number %i gets its note',
  (number) => {
    const today = { number, signIndex: 0 };
    expect(library.noted('what does today’s number mean', { today })).toEqual([
      numberNote(number).title,
    ]);
    expect(library.noted(`is ${number} lucky`)[0]).toBe(numberNote(number).title);
  },
);

test.each([
  ['WHAT’S THE VIBE TODAY', 'deer'],
  ['¿Qué significa el signo venado?', 'deer'],
  ['who rules today', 'deerPatron'],
  ['which direction goes with todays sign', 'deerDirection'],
  ['is today lucky', 'deerLuck'],
  ['is today’s number lucky', 'seven'],
  ['who rules this trecena', 'trecena'],
  ['tell me about my birth sign', 'jaguar'],
])('"%s" finds %s first', (question, id) => {
  expect(library.quoted(question)[0]).toBe(id);
});

test('tomorrow is the next sign', () => {
  expect(library.noted('what does tomorrow mean')[0]).toBe(signNote(7).title);
});

test('a question about today keeps its own topic', () => {
  expect(library.quoted('is today good for a wedding')).toContain('marriage');
});

test('today stays out of a question that does not point at it', () => {
  expect(library.quoted('what were weddings like')).toEqual(['marriage']);
});

test('"my sign" without a birth pair is not answered with today’s', () => {
  const found = signs.map(({ signIndex }) =>
    library.search('what does my sign mean', { birth: null, today: { number: 1, signIndex } }),
  );
  for (const passages of found) expect(passages).toEqual(found[0]);
});

test('a thing is not taken for the sign that is named after it', () => {
  expect(library.noted('what does the rain god’s name mean')).not.toContain(signNote(18).title);
});

test('a stray word cannot crowd out the sign', () => {
  const text = 'The gist, the whole gist and nothing but the gist.';
  const crowded = libraryOf({
    a: text,
    b: text,
    c: text,
    d: text,
    deer: 'Mazatl signifies a walk.',
  });
  expect(crowded.quoted('the whole gist of today')).toContain('deer');
});

test('what to watch out for is a question about luck', () => {
  expect(library.quoted('anything to watch out for today')[0]).toBe('deerLuck');
});
