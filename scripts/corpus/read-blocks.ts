import { type CheerioAPI, load } from 'cheerio';

import {
  type HtmlNode,
  indexPages,
  PAGE_MARKER,
  type PageIndex,
  pageOf,
  textOf,
  type Word,
  wordsOf,
} from './printed-words';
import { readTable } from './read-table';

export type Block =
  | { kind: 'heading'; level: number; text: string }
  | { kind: 'side-note'; page: number; text: string }
  | { kind: 'paragraph'; words: Word[] }
  | { kind: 'table'; rows: Word[] }
  | { kind: 'picture' };

// The class names are those of the six transcriptions, which do not clash.
const FOOTNOTE = '.footnotes, .footnote';
const FOOTNOTE_CALL = '.noteRef, .fnanchor';
const CHAPTER_SUMMARY = '.ch_summ';
const PICTURE = '.figure, .figureGroup, .figureHead, .figcenter, .capt, .caption';
const SIDE_NOTE = '.sidenote';
const VERSE_TITLE = '.lgouter h4';
const HEADING = 'h1, h2, h3, h4, h5, h6';
const PARAGRAPH = `p, ul, ol, .arithmetic, div:has(> p.line), ${VERSE_TITLE}`;
const BLOCK = [PICTURE, SIDE_NOTE, HEADING, PARAGRAPH, 'table'].join(', ');

function readBlock($: CheerioAPI, node: HtmlNode, pages: PageIndex): Block[] {
  const element = $(node);
  if (element.is(PICTURE)) return [{ kind: 'picture' }];
  if (element.is('table')) return [{ kind: 'table', rows: readTable($, node, pages) }];

  const words = wordsOf(node, pages, '\n\n');
  if (words.length === 0) return [];
  const text = textOf(words).replaceAll('\n', ' ');
  if (element.is(SIDE_NOTE)) return [{ kind: 'side-note', page: pageOf(node, pages), text }];
  if (element.is(PARAGRAPH)) return [{ kind: 'paragraph', words }];
  return [{ kind: 'heading', level: Number(element.prop('tagName')?.slice(1)), text }];
}

/** A book's blocks in reading order, without page markers and footnotes. */
export function readBlocks(html: string): Block[] {
  const $ = load(html);
  // A footnote that runs over a page repeats that page's marker, far from its place.
  $(FOOTNOTE).remove();
  const pages = indexPages($);
  $([PAGE_MARKER, FOOTNOTE_CALL, CHAPTER_SUMMARY].join(', ')).remove();

  const blocks = new Set<HtmlNode>($(BLOCK));
  function outermostBlocks(node: HtmlNode): Block[] {
    if (blocks.has(node)) return readBlock($, node, pages);
    return 'children' in node ? node.children.flatMap(outermostBlocks) : [];
  }
  return $('body').toArray().flatMap(outermostBlocks);
}
