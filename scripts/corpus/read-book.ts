import { itemAt } from '../../lib/item-at';
import type { BookPassage } from '../../lib/search/corpus';
import { divideRun } from './divide-run';
import { shortHash } from './hash';
import { textOf } from './printed-words';
import { readBlocks } from './read-blocks';
import { readSections } from './read-sections';
import { pagesOf, readSentences, type Sentence } from './read-sentences';
import { selectRuns } from './select-runs';
import type { Source } from './source';

export interface BookFile {
  source: Source;
  bytes: Uint8Array;
}

export function sentencesOfBook({ source, bytes }: BookFile): Sentence[] {
  const html = new TextDecoder(source.encoding).decode(bytes);
  return readSections(readBlocks(html)).flatMap(readSentences);
}

function headingOf(sentences: Sentence[]): string {
  const { title, subtitle, topic } = itemAt(sentences, 0);
  const subtitles = new Set(sentences.map((sentence) => sentence.subtitle));
  // The facts that open a god's entry keep the bare name, even where they run into the costume.
  const parts = subtitle === '' ? '' : [...subtitles].join(', ');
  return [title, parts, topic].filter((heading) => heading !== '').join(' > ');
}

function quote(sentences: Sentence[]): string {
  return textOf(
    sentences.map((sentence, index) => {
      const previous = sentences[index - 1];
      if (!previous || previous.subtitle === sentence.subtitle) return sentence;
      return { ...sentence, text: `${sentence.subtitle}\n\n${sentence.text}` };
    }),
  );
}

/** A book's passages, in reading order. */
export function readBook(file: BookFile): BookPassage[] {
  const book = file.source.id;
  return selectRuns(sentencesOfBook(file), file.source)
    .flatMap(divideRun)
    .map((sentences) => {
      const text = quote(sentences);
      const id = `${book}-${shortHash(text)}`;
      return { id, book, pages: pagesOf(sentences), heading: headingOf(sentences), text };
    });
}
