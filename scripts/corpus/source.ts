import type { BookId } from '../../lib/content/books';

/** Printed pages to read. `topic` is the heading where the book prints none. */
export interface PageRange {
  from: number;
  to: number;
  topic?: string;
}

/** Names a sentence without quoting it: the page on which it starts, and its `shortHash`. */
export interface SentenceMark {
  page: number;
  hash: string;
}

export interface Omission extends SentenceMark {
  /** The hash of the last sentence, where several in a row are left out. */
  through?: string;
  reason: string;
}

/** Starts a passage at a sentence, and heads the rest of its paragraph with `topic`. */
export interface Split extends SentenceMark {
  topic: string;
}

/** One book: where its file is, and which of it goes into the corpus. */
export interface Source {
  id: BookId;
  url: string;
  sha256: string;
  encoding: 'utf-8' | 'iso-8859-1';
  ranges: PageRange[];
  omissions: Omission[];
  splits?: Split[];
}
