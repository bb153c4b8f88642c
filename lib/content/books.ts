export const BOOK_IDS = [
  'spence-1923',
  'alexander-1920',
  'thomas-1884',
  'bancroft-1883-v2',
  'bancroft-1883-v3',
  'brinton-1894',
] as const;

export type BookId = (typeof BOOK_IDS)[number];

export interface Book {
  author: string;
  title: string;
  year: number;
  edition: string;
  /** How a page reference names the book. */
  shortName: string;
}

/** A printed page of one of the bundled books. */
export interface PageReference {
  book: BookId;
  page: number;
}

export const BOOKS: Record<BookId, Book> = {
  'spence-1923': {
    author: 'Lewis Spence',
    title: 'The Gods of Mexico',
    year: 1923,
    edition: 'New York: Frederick A. Stokes',
    shortName: 'Spence 1923',
  },
  'alexander-1920': {
    author: 'Hartley Burr Alexander',
    title: 'Latin-American Mythology',
    year: 1920,
    edition: 'The Mythology of All Races, vol. XI. Boston: Marshall Jones',
    shortName: 'Alexander 1920',
  },
  'thomas-1884': {
    author: 'Cyrus Thomas',
    title: 'Notes on Certain Maya and Mexican Manuscripts',
    year: 1884,
    edition: 'Third Annual Report of the Bureau of Ethnology. Washington',
    shortName: 'Thomas 1884',
  },
  'bancroft-1883-v2': {
    author: 'Hubert Howe Bancroft',
    title: 'The Native Races, vol. II: Civilized Nations',
    year: 1883,
    edition: 'San Francisco: A. L. Bancroft',
    shortName: 'Bancroft 1883, vol. II',
  },
  'bancroft-1883-v3': {
    author: 'Hubert Howe Bancroft',
    title: 'The Native Races, vol. III: Myths and Languages',
    year: 1883,
    edition: 'San Francisco: A. L. Bancroft',
    shortName: 'Bancroft 1883, vol. III',
  },
  'brinton-1894': {
    author: 'Daniel G. Brinton',
    title: 'Nagualism: A Study in Native American Folk-lore and History',
    year: 1894,
    edition: 'Philadelphia: MacCalla',
    shortName: 'Brinton 1894',
  },
};
