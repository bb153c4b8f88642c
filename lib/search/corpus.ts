import type { BookId } from '../content/books';

export interface BookPassage {
  id: string;
  book: BookId;
  /** The printed pages that the passage lies on, in order. */
  pages: number[];
  /** The trail of headings above it, joined by " > ". */
  heading: string;
  text: string;
}

export interface GuidePassage {
  id: string;
  title: string;
  text: string;
}

/** What `npm run corpus` writes as JSON and the app bundles. */
export interface Corpus {
  passages: BookPassage[];
  notes: GuidePassage[];
  /** MiniSearch's serialised index. */
  index: string;
}
