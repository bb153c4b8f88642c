import type { PageReference } from '../content/books';
import { alexander, bancroftII, spence, thomas } from '../content/fact';
import { liesOn } from './citations';
import type { BookEntry } from './corpus';

/**
 * In the order of the signs: a page, and a word that tells the passage from its neighbours there.
 * They are chosen and not ranked, since everyone who opens a sign's page reads its passage.
 */
const CHOICES: readonly [PageReference, string][] = [
  [alexander(102), 'Crocodile'],
  [thomas(51), 'wind'],
  [bancroftII(391), 'calli'],
  [spence(261), 'serpent'],
];

export function findSignPassages(passages: BookEntry[]): (number | null)[] {
  return CHOICES.map(([page, word]) => {
    const at = passages.findIndex(
      (passage) => liesOn(passage, page) && passage.tone === 'plain' && passage.text.includes(word),
    );
    return at < 0 ? null : at;
  });
}
