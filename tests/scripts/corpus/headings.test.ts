import { OPENING, page, passagesOf, sentence } from './sample-book';

const BODY = `<p>${OPENING}</p>`;

test.each([
  ['a god and a part', '<h2>BIRDS</h2><h3>HERON</h3><h4>TALES</h4>', 'HERON > TALES'],
  ['a new god', '<h3>HERON</h3><h4>TALES</h4><h3>EGRET</h3>', 'EGRET'],
  ['a numbered chapter', '<h2>CHAPTER IV.<br>WATER BIRDS.</h2>', 'WATER BIRDS'],
  ['a numbered section', '<h5>2. Heron<a class="fnanchor">[3]</a></h5>', 'Heron'],
  ['a section whose name says nothing', '<h2>BIRDS</h2><h3>GENERAL</h3>', 'BIRDS'],
  ['a side note', '<h2>BIRDS</h2><p class="sidenote">NESTS.</p>', 'BIRDS > NESTS'],
  ['a side note pages back', `<h2>BIRDS</h2><p class="sidenote">NESTS.</p>${page(3)}`, 'BIRDS'],
])('the heading under %s', (_, html, heading) => {
  expect(passagesOf(html + BODY)).toMatchObject([{ heading }]);
});

test('a range’s topic heads a book that prints no headings', () => {
  const ranges = [{ from: 1, to: 1, topic: 'Birds' }];
  expect(passagesOf(BODY, { ranges })).toMatchObject([{ heading: 'Birds' }]);
});

test('a stanza’s number is part of the song and not a heading', () => {
  const song = '<div class="lgouter"><div><h4>II</h4><p class="line">Rain falls.</p></div></div>';
  expect(passagesOf(`<h3>HERON</h3><h4>SONGS</h4>${song}${BODY}`)).toMatchObject([
    { heading: 'HERON > SONGS', text: `II\nRain falls.\n\n${OPENING}` },
  ]);
});

test('a part too short to stand alone joins the next, whose heading is quoted', () => {
  const html = `<h3>HERON</h3><h4>NEST</h4><p>Of reeds.</p><h4>TALES</h4>${BODY}`;
  expect(passagesOf(html)).toMatchObject([
    { heading: 'HERON > NEST, TALES', text: `Of reeds.\n\nTALES\n\n${OPENING}` },
  ]);
});

test('parts that can stand alone do', () => {
  const html = `<h3>HERON</h3><h4>NEST</h4>${BODY}<h4>TALES</h4><p>${sentence('Tale', 60)}</p>`;
  expect(passagesOf(html)).toMatchObject([
    { heading: 'HERON > NEST' },
    { heading: 'HERON > TALES' },
  ]);
});

test('no passage runs from one god into the next', () => {
  const html = `<h3>HERON</h3><p>Little is known.</p><h3>EGRET</h3>${BODY}`;
  expect(passagesOf(html)).toMatchObject([{ heading: 'EGRET', text: OPENING }]);
});

test('no passage runs into the next chapter, though it has the same title', () => {
  const html = `<h2>CHAPTER I. BIRDS.</h2><p>The end.</p><h2>CHAPTER II. BIRDS.</h2>${BODY}`;
  expect(passagesOf(html)).toMatchObject([{ text: OPENING }]);
});
