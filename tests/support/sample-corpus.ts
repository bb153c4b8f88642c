import type { BookPassage, Corpus } from '../../lib/search/corpus';
import { makeCorpus } from '../../lib/search/make-corpus';

/** Invented for tests. None of it is from the book and page that it is filed under. */
const SAMPLE_PASSAGES: BookPassage[] = [
  {
    id: 'sample-tlaloc',
    book: 'spence-1923',
    pages: [236],
    heading: 'The Gods of Rain > Tlaloc > Nature and Status',
    text: 'Invented test text. Tlaloc is the god of rain, and he keeps the clouds in a teapot on a hill.',
  },
  {
    id: 'sample-serpent',
    book: 'spence-1923',
    pages: [260, 261],
    heading: 'The Day Signs',
    text: 'Invented test text. The fifth day-sign is Coatl, the serpent, and it signifies a tidy sock drawer.',
  },
  {
    id: 'sample-patrons',
    book: 'spence-1923',
    pages: [362],
    heading: 'The Tonalamatl > The Day Gods',
    text: 'Invented test text. Each of the twenty day-signs has a patron god, who signs for its parcels.',
  },
  {
    id: 'sample-quetzalcoatl',
    book: 'alexander-1920',
    pages: [66],
    heading: 'The Great Gods > Quetzalcoatl',
    text: 'Invented test text. Quetzalcoatl is the god of the wind, and he departed from Tollan on a bicycle.',
  },
];

/** The guide and a few invented passages, so that tests need none of the books. */
export function sampleCorpus(): Corpus {
  return makeCorpus(SAMPLE_PASSAGES);
}
