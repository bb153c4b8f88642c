import { readBook } from '../../../scripts/corpus/read-book';
import { OPENING, page, passagesOf, sampleSource, sentence, textsOf } from './sample-book';

const PICTURE = '<div class="figure"><img><p class="figureHead">A heron.</p></div>';

describe('a passage’s text', () => {
  test.each([
    ['a page marker', `<p>The heron ${page(2)}waits.</p>`],
    ['a link to the contents', '<p>The heron <span class="pageNum">[Contents]</span>waits.</p>'],
    ['a footnote call', '<p>The heron<a class="noteRef">4</a> waits.</p>'],
    ['a bracketed footnote call', '<p>The heron waits.<a class="fnanchor">[4]</a></p>'],
    ['a footnote', '<p>The heron waits.</p><p class="footnote">Or an egret.</p>'],
    ['a caption', '<p class="capt">A heron.</p><p>The heron waits.</p>'],
    ['a picture inside a sentence', `<p>The heron</p>${PICTURE}<p></p><p>waits.</p>`],
    ['a side note', '<p class="sidenote">HERONS.</p><p>The heron waits.</p>'],
    ['a chapter summary', '<p class="ch_summ">Herons—Egrets.</p><p>The heron waits.</p>'],
    ['a soft hyphen', '<p>The he&shy;ron waits.</p>'],
    ['markup inside a word', '<p>T<span class="sc">he</span> <i>heron</i> waits.</p>'],
    ['the file’s own line ends', '<p>The heron\r\n  waits.</p>'],
  ])('shows no trace of %s', (_, html) => {
    expect(textsOf(`<p>${OPENING}</p>${html}`)).toEqual([`${OPENING}\n\nThe heron waits.`]);
  });

  test.each([
    [
      'verse',
      '<div class="lg"><p class="line">Reeds bend,</p><p class="line">Rain falls.</p></div>',
    ],
    ['broken lines', '<p><span>Reeds bend,</span><br>\n<span>Rain falls.</span><br></p>'],
    ['a nested list', '<ul><li>Reeds bend,<ul><li>Rain falls.</li></ul></li></ul>'],
  ])('keeps the lines of %s', (_, html) => {
    expect(textsOf(`<p>${OPENING}</p>${html}`)).toEqual([`${OPENING}\n\nReeds bend,\nRain falls.`]);
  });

  test('leaves out a sentence that only announces a picture', () => {
    const after = sentence('After', 60);
    const html = `<p>${OPENING} It is drawn thus:</p>${PICTURE}<p>${after}</p>`;
    expect(textsOf(html)).toEqual([OPENING, after]);
  });

  test('keeps a quotation with the words that announce it, past a picture', () => {
    const html = `<p>${OPENING} She sang:</p>${PICTURE}<p>“Rain falls.”</p>`;
    expect(textsOf(html)).toEqual([`${OPENING} She sang:\n\n“Rain falls.”`]);
  });

  test('is decoded in the book’s own encoding', () => {
    const text = sentence('Mañana', 60);
    const bytes = Buffer.from(`${page(1)}<p>${text}</p>`, 'latin1');
    const source = sampleSource({ encoding: 'iso-8859-1' });
    expect(readBook({ source, bytes })).toMatchObject([{ text }]);
  });
});

describe('a passage’s pages', () => {
  test.each([
    ['a marker inside a sentence', `<p>${OPENING} The heron ${page(2)}waits.</p>`, [1, 2]],
    ['a marker after its last word', `<p>${OPENING}${page(2)}</p>`, [1]],
    ['a marker before its first word', `<p>${page(2)}${OPENING}</p>`, [2]],
    ['a page without its words', `<p>${OPENING} The ${page(2)}${page(3)}end.</p>`, [1, 3]],
    ['a marker in a caption', `<p class="caption">Map.${page(2)}</p><p>${OPENING}</p>`, [2]],
    ['a marker in a footnote', `<p class="footnote">See.${page(7)}</p><p>${OPENING}</p>`, [1]],
  ])('are right with %s', (_, html, pages) => {
    expect(passagesOf(html)).toMatchObject([{ pages }]);
  });
});

describe('a passage’s id', () => {
  const idOf = (html: string) => passagesOf(html)[0].id;

  test('stays when the passage moves', () => {
    expect(idOf(`${page(5)}<h3>HERON</h3><p>${OPENING}</p>`)).toBe(idOf(`<p>${OPENING}</p>`));
  });

  test('changes with the text', () => {
    expect(idOf(`<p>${OPENING} More.</p>`)).not.toBe(idOf(`<p>${OPENING}</p>`));
  });
});
