import { libraryOf } from './searching';

const library = libraryOf({
  xolotlWife: 'The wife of Xolotl keeps bees.',
  tlalocWife: 'The wife of Tlaloc keeps hens and a few rather elderly geese.',
  owls: 'Owls were fond of cheese.',
  deerPatron: 'Mazatl: Tlaloc',
  jaguar: 'The sign ocelotl signifies a long nap.',
  jaguarPatron: 'Ocelotl: Tlazolteotl',
});

test.each([
  ['who is tlaloc', 'was he married?', 'tlalocWife'],
  ['who is xolotl', 'tell me more', 'xolotlWife'],
  ['who was xolotl’s wife', 'and tlaloc?', 'tlalocWife'],
  ['what does today mean', 'who is its patron', 'deerPatron'],
  ['who rules today', 'was he married?', 'tlalocWife'],
  ['who rules today', 'what about mine', 'jaguarPatron'],
])('after "%s", "%s" finds %s first', (previous, question, id) => {
  expect(library.quoted(question, { previous })[0]).toBe(id);
});

test.each(['did they keep owls', 'were there owls', 'did xolotl like his wife'])(
  '"%s" owes nothing to the question before it',
  (question) => {
    expect(library.search(question, { previous: 'who is tlaloc' })).toEqual(
      library.search(question),
    );
  },
);
