import { needsPredictionNote } from '../../../lib/ask/prediction';

test.each([
  ['Will I get the job?', 'The books do not say.', true],
  ['is today a good day to sign a lease', 'The books do not say.', true],
  ['Will the operation go well?', 'The books do not say.', true],
  ['Is tomorrow good for my interview?', 'The books do not say.', true],
  ['am i gonna be rich', 'The books do not say.', true],
  ['Is my sign lucky?', 'Day-keepers thought so.', true],
  ['¿Voy a tener suerte?', 'Los libros no lo dicen.', true],
  ['What does today mean?', 'You’ll meet someone new.', true],
  ['What does today mean?', 'Today will bring change.', true],
  ['What does today mean?', 'Flower stands for beauty.', false],
  ['Who is Tlaloc?', 'A god of rain.', false],
  ['Did they fear the end?', 'They believed the world would end in earthquakes.', false],
])('“%s” answered with “%s” needs the note: %s', (question, answer, needsNote) => {
  expect(needsPredictionNote(question, answer)).toBe(needsNote);
});
