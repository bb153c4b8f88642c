/** Pages written for these tests, in the markup of the real transcriptions. */
import { sha256 } from '../../../scripts/corpus/hash';
import { readBook } from '../../../scripts/corpus/read-book';
import type { Source } from '../../../scripts/corpus/source';

/** A sentence of exactly `length` words, known by its first. */
export function sentence(firstWord: string, length: number): string {
  return `${firstWord}${' word'.repeat(length - 1)}.`;
}

/** Long enough to be a passage, so that a test can add the few words that it is about. */
export const OPENING = sentence('Opening', 60);

export function page(number: number): string {
  return `<span class="pagenum"><a id="Page_${number}">[Pg ${number}]</a></span>`;
}

export function table(...rows: string[][]): string {
  const cells = (row: string[]) => row.map((cell) => `<td>${cell}</td>`).join('');
  return `<table>${rows.map((row) => `<tr>${cells(row)}</tr>`).join('')}</table>`;
}

export const SAMPLE_BOOK = `${page(1)}<p>${OPENING}</p>`;

export function sampleSource(changes: Partial<Source> = {}): Source {
  return {
    id: 'spence-1923',
    url: '',
    sha256: sha256(SAMPLE_BOOK),
    encoding: 'utf-8',
    ranges: [{ from: 1, to: 9 }],
    omissions: [],
    ...changes,
  };
}

/** The passages of a book that opens on page 1. */
export function passagesOf(html: string, changes: Partial<Source> = {}) {
  return readBook({ source: sampleSource(changes), bytes: Buffer.from(page(1) + html) });
}

export function textsOf(html: string, changes: Partial<Source> = {}): string[] {
  return passagesOf(html, changes).map(({ text }) => text);
}
