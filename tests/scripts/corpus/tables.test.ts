import { OPENING, page, passagesOf, sentence, table, textsOf } from './sample-book';

const INTRODUCTION = `<p>${OPENING} The birds are:</p>`;

test.each([
  ['a row', table(['Heron', 'grey', 'lake']), 'Heron: grey, lake'],
  ['a numbered row', table(['1', 'Heron', 'grey']), '1 Heron: grey'],
  [
    'cells that only rule the columns',
    table(['Heron', '=', 'grey', '—', 'lake']),
    'Heron: grey, lake',
  ],
  [
    'a head with an empty corner',
    table(['', 'Colour', 'Home'], ['Heron', 'grey', 'lake']),
    'Colour, Home\nHeron: grey, lake',
  ],
  [
    'groups parted by a gutter',
    table(
      ['Bird', 'Colour', '&nbsp;', 'Bird', 'Colour'],
      ['Heron', 'grey', '', 'Ibis', 'red'],
      ['Egret', 'white', '', '', ''],
    ),
    'Bird: Colour\nHeron: grey\nEgret: white\nIbis: red',
  ],
  [
    'groups under wide heads',
    '<table><tr><td colspan="2">Lake<td colspan="2">Sea<tr><td>Heron<td>grey<td>Gull<td>white</table>',
    'Lake\nHeron: grey\n\nSea\nGull: white',
  ],
])('a card shows %s in reading order', (_, html, lines) => {
  expect(textsOf(INTRODUCTION + html)).toEqual([`${OPENING} The birds are:\n\n${lines}`]);
});

test('a table stays whole, with the sentence that introduces it', () => {
  const before = sentence('Before', 150);
  const rows = Array.from({ length: 40 }, (_, index) => [`Bird${index}`, 'Grey.']);
  expect(textsOf(`<p>${before} The birds are:</p>${table(...rows)}`)).toEqual([
    before,
    `The birds are:\n\n${rows.map((row) => row.join(': ')).join('\n')}`,
  ]);
});

test('a table that runs over a page names both pages', () => {
  const html = table(['Heron', `grey${page(2)}`], ['Egret', 'white']);
  expect(passagesOf(INTRODUCTION + html)).toMatchObject([{ pages: [1, 2] }]);
});
