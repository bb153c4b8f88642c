import { BOOK_IDS } from '../../../lib/content/books';
import { shortHash } from '../../../scripts/corpus/hash';
import { SOURCES } from '../../../scripts/corpus/sources';
import { OPENING, page, passagesOf, sentence, textsOf } from './sample-book';

const CLOSING = sentence('Closing', 60);
const ERROR = 'Herons are fish.';
const OMISSION = { page: 1, hash: shortHash(ERROR), reason: 'They are birds' };

test('every book that the app credits has a source', () => {
  expect(SOURCES.map(({ id }) => id)).toEqual(BOOK_IDS);
});

test('only sentences that lie wholly within a range are read', () => {
  const html = `<p>Starts ${page(2)}early. ${OPENING} Ends ${page(3)}late. ${CLOSING}</p>`;
  expect(textsOf(html, { ranges: [{ from: 2, to: 2 }] })).toEqual([OPENING]);
});

describe('an omission', () => {
  const html = `<p>${OPENING} ${ERROR} ${CLOSING}</p>`;

  test('leaves its neighbours on the page, and does not join them', () => {
    expect(textsOf(html, { omissions: [OMISSION] })).toEqual([OPENING, CLOSING]);
  });

  test('can run through several sentences', () => {
    const longer = `<p>${OPENING} ${ERROR} They swim.</p><p>They have gills. ${CLOSING}</p>`;
    const omissions = [{ ...OMISSION, through: shortHash('They have gills.') }];
    expect(textsOf(longer, { omissions })).toEqual([OPENING, CLOSING]);
  });

  test.each([
    ['hash', { hash: 'abc' }, 'No sentence abc starts on p. 1 of spence-1923.'],
    ['page', { page: 2 }, 'starts on p. 2 of spence-1923.'],
    ['last sentence', { through: shortHash(OPENING) }, `follows ${OMISSION.hash} on p. 1`],
  ])('fails the build where its %s matches nothing', (_, change, message) => {
    expect(() => textsOf(html, { omissions: [{ ...OMISSION, ...change }] })).toThrow(message);
  });
});

describe('a split', () => {
  const html = `<p>${OPENING} ${CLOSING}</p><p>${sentence('Next', 60)}</p>`;

  test('makes the rest of its paragraph a passage under its topic', () => {
    const splits = [{ page: 1, hash: shortHash(CLOSING), topic: 'South' }];
    expect(passagesOf(html, { splits })).toMatchObject([
      { heading: '', text: OPENING },
      { heading: 'South', text: CLOSING },
      { heading: '' },
    ]);
  });

  test('fails the build where it matches nothing', () => {
    const splits = [{ page: 1, hash: 'abc', topic: 'South' }];
    expect(() => passagesOf(html, { splits })).toThrow('No sentence abc');
  });
});
