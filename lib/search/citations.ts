/** Follows the guide's page references to the passages that its claims rest on. */
import type { PageReference } from '../content/books';
import type { GuideNote } from '../content/guide';
import type { BookPassage } from './corpus';
import { termsOf } from './terms';

export interface Citation {
  note: GuideNote;
  claim: string;
  passage: BookPassage;
}

export function liesOn(passage: BookPassage, { book, page }: PageReference): boolean {
  return passage.book === book && passage.pages.includes(page);
}

/** A page holds several passages. The one meant shares the most, and the rarest, of the words. */
export function citationsOf(notes: GuideNote[], passages: BookPassage[]): Citation[] {
  const worded = passages.map((passage) => ({ passage, terms: new Set(termsOf(passage.text)) }));
  const rarity = (term: string) =>
    Math.log(1 + worded.length / worded.filter(({ terms }) => terms.has(term)).length);

  function closest(text: string, source: PageReference): BookPassage[] {
    const sought = [...new Set(termsOf(text))];
    return worded
      .filter(({ passage }) => liesOn(passage, source))
      .map(({ passage, terms }) => ({
        passage,
        shared: sought.reduce((sum, term) => sum + (terms.has(term) ? rarity(term) : 0), 0),
      }))
      .sort((a, b) => b.shared - a.shared)
      .slice(0, 1)
      .map(({ passage }) => passage);
  }

  return notes.flatMap((note) =>
    note.record.flatMap(({ text: claim, sources }) =>
      sources
        .flatMap((source) => closest(`${note.title} ${claim}`, source))
        .map((passage) => ({ note, claim, passage })),
    ),
  );
}
