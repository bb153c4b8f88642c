import * as fc from 'fast-check';

import { sentencesOfBook } from '../../../scripts/corpus/read-book';
import { OPENING, sampleSource, sentence, textsOf } from './sample-book';

function sentencesOf(html: string): string[] {
  const file = { source: sampleSource(), bytes: Buffer.from(html) };
  return sentencesOfBook(file).map(({ text }) => text);
}

function prose(...lengths: number[]): string {
  return lengths.map((length, index) => sentence(`Start${index}`, length)).join(' ');
}

function lengthsOf(html: string): number[] {
  return textsOf(html).map((text) => text.split(/\s+/).length);
}

describe('a sentence', () => {
  test.each([
    'See vol. II, p. 4 ff. For herons.',
    'So says Dr. Garza of St. Louis.',
    'So says J. R. Garza.',
    'A wader, i.e. Ardea, lives here.',
    'The Lake MS. (Second Copy) shows it.',
    '“Who waits?” asked the heron.',
    '3. The heron waits.',
  ])('does not end inside: %s', (text) => {
    expect(sentencesOf(`<p>${text}</p>`)).toEqual([text]);
  });

  test.each([
    ['The heron waits.', 'Rain falls.'],
    ['Who waits?', '“The heron.”'],
    ['She said, “Call it ‘heron.’ ”', 'Rain falls.'],
    ['(See the map.)', '[Rain falls.]'],
  ])('ends after: %s', (first, second) => {
    expect(sentencesOf(`<p>${first} ${second}</p>`)).toEqual([first, second]);
  });

  test('in a list takes its whole line', () => {
    expect(sentencesOf('<ul><li>Heron. Grey.</li><li>Egret. White.</li></ul>')).toEqual([
      'Heron. Grey.',
      'Egret. White.',
    ]);
  });
});

describe('passages', () => {
  test('are whole sentences of the book, 60 to 200 words in all', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 2, max: 230 }), { maxLength: 12 }), (lengths) => {
        const book = prose(...lengths);
        for (const text of textsOf(`<p>${book}</p>`)) {
          expect(book).toContain(text);
          expect(text).toMatch(/^Start\d+( \S+){58,198} word\.$/);
        }
      }),
    );
  });

  test('lose nothing of prose whose sentences have a usual length', () => {
    const usualLengths = fc.array(fc.integer({ min: 10, max: 70 }), { minLength: 6 });
    fc.assert(
      fc.property(usualLengths, (lengths) => {
        expect(textsOf(`<p>${prose(...lengths)}</p>`).join(' ')).toBe(prose(...lengths));
      }),
    );
  });

  test('come near 130 words where nothing else decides', () => {
    expect(lengthsOf(`<p>${prose(...Array(39).fill(10))}</p>`)).toEqual([130, 130, 130]);
  });

  test('end with a paragraph sooner than at the ideal length', () => {
    expect(lengthsOf(`<p>${prose(50, 55)}</p><p>${prose(25, 65, 65)}</p>`)).toEqual([105, 155]);
  });

  test('avoid opening on a word that points back', () => {
    const html = `<p>${prose(65, 65)} ${sentence('This', 10)} ${prose(60, 60)}</p>`;
    expect(lengthsOf(html)).toEqual([140, 120]);
  });

  test('are not joined across a sentence too long to quote', () => {
    const after = sentence('After', 60);
    expect(textsOf(`<p>${OPENING} ${sentence('Long', 201)} ${after}</p>`)).toEqual([
      OPENING,
      after,
    ]);
  });
});
