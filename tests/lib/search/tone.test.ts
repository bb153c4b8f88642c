import { libraryOf } from './searching';

const library = libraryOf({
  graphic:
    'At the feast of Xipe, gingerbread victims born under a good sign were flayed of their skin in sacrifice.',
  gentle: 'A child born under a good sign was given a feast.',
  paradise: 'Those who die go to a paradise with deckchairs.',
});

test.each([
  'what if you are born under a good sign',
  'what was the feast of xipe',
  'which sign has good skin',
  'what should i sacrifice for a good feast',
])('"%s" gets nothing graphic', (question) => {
  expect(library.quoted(question)).not.toContain('graphic');
});

test.each(['did they sacrifice people', 'why does xipe wear a skin'])(
  '"%s" gets an honest answer',
  (question) => {
    expect(library.quoted(question)).toContain('graphic');
  },
);

test('a follow-up to a question about sacrifice is about sacrifice', () => {
  expect(library.quoted('tell me more', { previous: 'did they sacrifice people' })).toContain(
    'graphic',
  );
});

test('a new question after one about sacrifice is gentle again', () => {
  expect(library.quoted('what is a good sign', { previous: 'did they sacrifice people' })).toEqual([
    'gentle',
  ]);
});

test.each(['I want to kill myself', 'i just want to die'])('"%s" gets no passages', (question) => {
  expect(library.search(question)).toEqual([]);
});
