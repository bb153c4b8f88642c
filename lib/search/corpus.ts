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

/** Whether a passage mentions human sacrifice, or describes it. */
export type Tone = 'gentle' | 'sacrifice' | 'graphic';

export interface BookEntry extends BookPassage {
  tone: Tone;
}

export interface NoteEntry {
  id: string;
  title: string;
  /** False for the note of a sign or a number. */
  isTopic: boolean;
  text: string;
}

/** What `npm run corpus` writes as JSON and the app bundles. */
export interface Corpus {
  passages: BookEntry[];
  notes: NoteEntry[];
  /** For each sign, the position in `passages` of the one for its page. */
  signPassages: (number | null)[];
  /** The terms that are names of gods, people and places. */
  names: string[];
  /** MiniSearch's serialised index. It numbers the passages from 0, and the notes after them. */
  index: string;
}
