import type { PageReference } from './books';

/** Something that the books say about a day, such as who its patron is. */
export interface Fact {
  name: string;
  /** A few plain lower-case words: "god of rain". */
  gloss: string;
  /** The page that gives the assignment, then any others that the gloss and `differs` rest on. */
  sources: PageReference[];
  /** Who says what, where the sources disagree. */
  differs?: string;
}

export const spence = (page: number): PageReference => ({ book: 'spence-1923', page });
export const alexander = (page: number): PageReference => ({ book: 'alexander-1920', page });
export const thomas = (page: number): PageReference => ({ book: 'thomas-1884', page });
export const bancroftII = (page: number): PageReference => ({ book: 'bancroft-1883-v2', page });
export const bancroftIII = (page: number): PageReference => ({ book: 'bancroft-1883-v3', page });
