import { type Gap, textOf, type Word } from './printed-words';
import type { Block } from './read-blocks';
import { bareHeading, type Place, type Section } from './read-sections';
import { announces, endsWithStop, splitSentences } from './sentence-ends';

/** What a passage never divides. A table is part of the sentence that introduces it. */
export interface Sentence extends Place {
  gap: Gap;
  text: string;
  pages: number[];
  /** The side note or our own topic over it, or ''. */
  topic: string;
}

/** Side notes were running heads, so one says nothing of a paragraph that starts further on. */
const SIDE_NOTE_REACH_IN_PAGES = 1;

function extend(sentence: Sentence, rest: Sentence, gap: Gap) {
  sentence.text += gap + rest.text;
  sentence.pages = pagesOf([sentence, rest]);
}

export function pagesOf(sentences: Sentence[]): number[] {
  return [...new Set(sentences.flatMap(({ pages }) => pages))];
}

export function readSentences({ blocks, ...place }: Section): Sentence[] {
  const sentences: Sentence[] = [];
  let sideNote = { page: 0, text: '' };
  let previousKind: Block['kind'] | undefined;

  function sentenceOf(words: Word[], topic: string): Sentence {
    const pages = [...new Set(words.map(({ page }) => page))];
    return { ...place, gap: words[0]?.gap ?? ' ', text: textOf(words), pages, topic };
  }

  function addTable(rows: Word[]) {
    const table = sentenceOf(rows, '');
    const introduction = sentences.at(-1);
    if (introduction) extend(introduction, table, '\n\n');
    else sentences.push({ ...table, gap: '\n\n' });
  }

  function addParagraph(words: Word[]) {
    const isNearNote = words.some(({ page }) => page <= sideNote.page + SIDE_NOTE_REACH_IN_PAGES);
    const topic = isNearNote ? bareHeading(sideNote.text) : '';
    const [first, ...rest] = splitSentences(words).map((part) => sentenceOf(part, topic));
    if (!first) return;

    const last = sentences.at(-1);
    const gap = last ? joiningGap(last.text, first.text, previousKind) : null;
    if (last && gap) extend(last, first, gap);
    else sentences.push(first);
    sentences.push(...rest);
  }

  for (const block of blocks) {
    if (block.kind === 'side-note') sideNote = block;
    if (block.kind === 'table') addTable(block.rows);
    if (block.kind === 'paragraph') addParagraph(block.words);
    previousKind = block.kind;
  }
  return sentences;
}

/** How a sentence runs on into the next paragraph, or null where it does not. */
function joiningGap(before: string, after: string, previousKind?: Block['kind']): Gap | null {
  const isAfterPicture = previousKind === 'picture';
  if (announces(before)) {
    const announcesPicture = isAfterPicture && !/^[“"]/.test(after);
    return announcesPicture ? null : '\n\n';
  }
  if (isAfterPicture && !endsWithStop(before)) return ' ';
  return /[;,—]$/.test(before) || /^\p{Ll}/u.test(after) ? '\n\n' : null;
}
