import type { BookId } from '../../lib/content/books';
import type { Omission } from './source';

export const OMISSIONS: Record<BookId, Omission[]> = {
  'spence-1923': [],
  'alexander-1920': [],
  'thomas-1884': [],
  'bancroft-1883-v2': [],
  'bancroft-1883-v3': [],
  'brinton-1894': [],
};
