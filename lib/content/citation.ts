import { z } from 'zod';

import { BOOK_IDS, BOOKS, type PageReference } from './books';

export const pageReferenceSchema = z.object({ book: z.enum(BOOK_IDS), page: z.int().positive() });

/** "Spence 1923, pp. 362, 363; Thomas 1884, p. 50" */
export function citation(sources: PageReference[]): string {
  const books = [...new Set(sources.map(({ book }) => book))];
  return books
    .map((book) => {
      const pages = sources
        .filter((source) => source.book === book)
        .map(({ page }) => page)
        .sort((a, b) => a - b);
      return `${BOOKS[book].shortName}, ${pages.length > 1 ? 'pp.' : 'p.'} ${pages.join(', ')}`;
    })
    .join('; ');
}

/** The pages as one part of a link: "spence-1923_362,thomas-1884_50" */
export function pagesToLink(sources: PageReference[]): string {
  return sources.map(({ book, page }) => `${book}_${page}`).join(',');
}

export function pagesFromLink(link: string): PageReference[] | null {
  const pages = [...new Set(link.split(','))].map((part) => {
    const [book, page] = part.split('_');
    return { book, page: Number(page) };
  });
  return z.array(pageReferenceSchema).safeParse(pages).data ?? null;
}
