import type { CheerioAPI } from 'cheerio';

export type HtmlNode = ReturnType<CheerioAPI['root']>[number]['children'][number];

/** What parts a word from the one before it: a space, a new line or a new paragraph. */
export type Gap = ' ' | '\n' | '\n\n';

export interface Word {
  gap: Gap;
  text: string;
  page: number;
}

export type PageIndex = Map<HtmlNode, number>;

export const PAGE_MARKER = '.pagenum, .pageNum';

const UNNUMBERED = 0;

/** The printed page of every node. Made first, since markers also lie in what is then removed. */
export function indexPages($: CheerioAPI): PageIndex {
  const markers = new Set<HtmlNode>($(PAGE_MARKER));
  const pages: PageIndex = new Map();
  let page = UNNUMBERED;

  function visit(node: HtmlNode) {
    // A marker without digits is front matter or a link to the contents.
    const digits = markers.has(node) && /\d+/.exec($(node).text());
    if (digits) page = Number(digits[0]);
    pages.set(node, page);
    if ('children' in node) node.children.forEach(visit);
  }

  $('body').toArray().forEach(visit);
  return pages;
}

export function pageOf(node: HtmlNode, pages: PageIndex): number {
  return pages.get(node) ?? UNNUMBERED;
}

const LINE_TAGS = new Set(['br', 'li', 'p']);

/** The words inside an element, of which the first is given `firstGap`. */
export function wordsOf(element: HtmlNode, pages: PageIndex, firstGap: Gap): Word[] {
  const words: Word[] = [];
  let gap: Gap | null = null;

  function add(text: string, page: number) {
    const last = words.at(-1);
    // Italics and corrections can start or end inside a word.
    if (last && gap === null) last.text += text;
    // A thin space sets off the outer of two closing quotation marks.
    else if (last && gap === ' ' && text === '”') last.text += gap + text;
    else words.push({ gap: last && gap ? gap : firstGap, text, page });
    gap = null;
  }

  function visit(node: HtmlNode) {
    if ('attribs' in node) {
      if (LINE_TAGS.has(node.name)) gap = '\n';
      node.children.forEach(visit);
    } else if (node.type === 'text') {
      for (const [piece] of node.data.replaceAll('\u00ad', '').matchAll(/\s+|\S+/g)) {
        if (piece.trim() === '') gap ??= ' ';
        else add(piece, pageOf(node, pages));
      }
    }
  }

  visit(element);
  return words;
}

/** Joins words, or sentences, as they are printed. */
export function textOf(parts: { gap: Gap; text: string }[]): string {
  return parts
    .map(({ gap, text }) => gap + text)
    .join('')
    .trimStart();
}
