import type { Word } from './printed-words';

const ABBREVIATIONS = new Set(
  `p pp ff vol vols bk c ch cap chap lib tom fol pl fig figs no nos pt sect ed op cit loc seq cf viz
   vs ms mss mr mrs messrs dr st sr fr prof rev mt hist cod bull vat nat bib amer roy cav`.split(
    /\s+/,
  ),
);

export function endsWithStop(text: string): boolean {
  return /[.?!][”’"')\] ]*$/.test(text);
}

/** Whether the text ends in a colon, and so needs what follows it. */
export function announces(text: string): boolean {
  return /:—?$/.test(text);
}

function isAbbreviation(text: string): boolean {
  const letters = /(\p{L}+)\.$/u.exec(text)?.[1];
  if (letters === undefined) return false;
  // One letter is an initial, or the end of "i.e." and its like.
  return letters.length === 1 || ABBREVIATIONS.has(letters.toLowerCase());
}

function isItemNumber({ gap, text }: Word): boolean {
  return gap !== ' ' && /^[“"]?(\d+|[IVX]+)\.$/.test(text);
}

/** In doubt the answer is no: a missed end only keeps two sentences together. */
function endsSentence(word: Word, next: Word): boolean {
  if (!endsWithStop(word.text) || isItemNumber(word)) return false;
  if (next.gap !== ' ') return true;
  return /^[“‘"'([]*\p{Lu}/u.test(next.text) && !isAbbreviation(word.text);
}

/** Verse and lists are parted only at the ends of lines. */
export function splitSentences(paragraph: Word[]): Word[][] {
  const hasLines = paragraph.some(({ gap }) => gap === '\n');
  const sentences: Word[][] = [];
  let start = 0;
  paragraph.forEach((word, index) => {
    const next = paragraph[index + 1];
    if (hasLines && next?.gap === ' ') return;
    if (next && !endsSentence(word, next)) return;
    sentences.push(paragraph.slice(start, index + 1));
    start = index + 1;
  });
  return sentences;
}
