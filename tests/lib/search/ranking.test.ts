import { libraryOf } from './searching';

const library = libraryOf({
  passing: 'On Tuesdays the cook left soup out for Tlaloc and for the cat.',
  costume: {
    heading: 'Tlaloc > Aspect and Insignia',
    text: 'Tlaloc wears a woolly hat, and is painted mauve.',
  },
  tlaloc: 'Tlaloc, the god of rain, owns eleven umbrellas.',
  pulque: 'The octli was kept in the shed.',
  dog: 'A dog fetched the slippers.',
  heading: { heading: 'Eclipses', text: 'Everyone then went indoors for biscuits.' },
  mirror: 'Tezcatlipocâ mislaid his spectacles.',
  cited: { pages: [500], book: 'bancroft-1883-v2', text: 'Their advice was much respected.' },
  button: 'A button fell off.',
});

test.each([
  ['who-is finds the passage that defines the god', 'Who is Tlaloc?', 'tlaloc'],
  ['a god is found by his office', 'is there a storm god', 'tlaloc'],
  ['a question about looks gets the costume', 'what does tlaloc wear', 'costume'],
  ['an everyday word finds the old one', 'did they have booze', 'pulque'],
  ['a heading counts', 'eclipse', 'heading'],
  ['a misspelt name is understood', 'tezcatlipoco', 'mirror'],
  ['swapped letters in a short name are understood', 'who is tlaolc', 'tlaloc'],
  ['the guide’s page references lead to the books', 'what is a day-keeper', 'cited'],
  [
    'the end of a long message counts',
    'My aunt lives near a noisy harbour, sells vintage lamps, paints boats, bakes rye loaves and knits scarves. Did they keep pets?',
    'dog',
  ],
])('%s', (_idea, question, id) => {
  expect(library.quoted(question)[0]).toBe(id);
});

test('an unknown word is not bent into an unrelated one', () => {
  expect(library.quoted('bitcoin')).toEqual([]);
});
