import { noteText, signNote } from '../../../lib/content/guide';
import { openLibrary } from '../../../lib/search/library';
import { GUIDE, passageSchema } from '../../../lib/search/passage';
import { sampleCorpus } from '../../support/sample-corpus';
import { libraryOf, SEVEN_DEER } from './searching';

const inquiry = { question: 'who is tlaloc', today: SEVEN_DEER, birth: null, previous: null };

test('a quotation names its work, year and page', () => {
  expect(openLibrary(sampleCorpus()).search(inquiry)).toContainEqual({
    id: 'sample-tlaloc',
    book: 'spence-1923',
    work: 'The Gods of Mexico',
    year: 1923,
    locator: 'p. 236',
    text: expect.stringContaining('teapot'),
  });
});

test('a passage from a god’s section names the god', () => {
  const library = libraryOf({ one: { heading: 'TEA POTL = “HE WHO POURS” > HABITS' } });
  const [passage] = library.passagesOnPage({ book: 'spence-1923', page: 1 });
  expect(passage.locator).toBe('p. 1, under Tea Potl');
});

test('a passage that runs over a page is found on both, and names both', () => {
  const library = libraryOf({
    long: { pages: [360, 361] },
    other: { book: 'thomas-1884', pages: [361] },
  });
  for (const page of [360, 361]) {
    expect(library.passagesOnPage({ book: 'spence-1923', page })).toMatchObject([
      { id: 'long', locator: 'pp. 360–361' },
    ]);
  }
});

test('a note is credited to the guide', () => {
  expect(libraryOf({}).search('what does today mean?')[0]).toMatchObject({
    book: GUIDE,
    work: "Citlali's guide",
    year: 2027,
    locator: signNote(6).title,
    text: noteText(signNote(6)),
  });
});

test('every note has an id of its own and fits in a request', () => {
  const { notes } = sampleCorpus();
  expect(new Set(notes.map(({ id }) => id)).size).toBe(notes.length);
  for (const { id, title, text } of notes) {
    const passage = { id, text, locator: title, book: GUIDE, work: 'Guide', year: 2027 };
    expect(passageSchema.safeParse(passage).success).toBe(true);
  }
});

test('the index is read once, and not before the first search', () => {
  const corpus = sampleCorpus();
  const readIndex = jest.fn(() => corpus.index);
  const library = openLibrary(Object.defineProperty({ ...corpus }, 'index', { get: readIndex }));

  library.passageForSign(4);
  library.passagesOnPage({ book: 'spence-1923', page: 362 });
  expect(readIndex).not.toHaveBeenCalled();

  library.search(inquiry);
  library.search(inquiry);
  expect(readIndex).toHaveBeenCalledTimes(1);
});

test('a sign has its passage where the books have one, and none elsewhere', () => {
  const library = openLibrary(sampleCorpus());
  expect(library.passageForSign(4)?.id).toBe('sample-serpent');
  expect(library.passageForSign(15)).toBeNull();
});

test('a sign never gets a passage that speaks of victims', () => {
  const library = libraryOf({ grim: { pages: [261], text: 'The serpent counted its victims.' } });
  expect(library.passageForSign(4)).toBeNull();
});

test('beside the books, notes take two of the four places at most', () => {
  const text = 'The sign mazatl signifies toast, and the sign ocelotl signifies jam.';
  const library = libraryOf({ a: text, b: text, c: text, d: text });
  const question = 'what do my sign, today and tomorrow mean';
  expect(library.noted(question)).toHaveLength(2);
  expect(library.quoted(question)).toHaveLength(2);
});

test('without the books, notes may take all four places', () => {
  expect(libraryOf({}).noted('who is tlaloc')).toHaveLength(4);
});

test.each([
  '',
  '   ',
  '🦎🌧️',
  'constructor',
  '__proto__ toString',
  '\ud800',
  '(.*+[',
  'x'.repeat(500),
  'zqxjk vbnmw '.repeat(41),
])('nothing is found for the odd question %#', (question) => {
  expect(openLibrary(sampleCorpus()).search({ ...inquiry, question })).toEqual([]);
});
