import type { PageReference } from '../content/books';
import { alexander, spence, thomas } from '../content/fact';
import { liesOn } from './citations';
import type { BookEntry } from './corpus';

/**
 * In the order of the signs: a page, and a word that tells the passage from its neighbours there.
 * They are chosen and not ranked, since everyone who opens a sign's page reads its passage.
 */
const CHOICES: readonly ([PageReference, string] | null)[] = [
  [alexander(102), 'Crocodile'],
  [thomas(51), 'Ehecatl'],
  [thomas(51), 'repose'],
  [thomas(51), 'lizard'],
  [spence(261), 'serpent'],
  [thomas(51), 'skull'],
  [thomas(51), 'deer'],
  [thomas(51), 'rabbit'],
  [thomas(51), 'abundance'],
  [spence(283), 'wizards'],
  [spence(203), 'mimicry'],
  [thomas(51), 'grass'],
  [spence(136), 'acatl'],
  [spence(335), 'ocelotl'],
  [thomas(51), 'eagle'],
  // Of Vulture the books say only what bird it is, and that it is cruel.
  null,
  [thomas(51), 'earthquake'],
  [thomas(51), 'razor'],
  [thomas(51), 'shower'],
  [spence(192), 'Seven Flower'],
];

/** For each sign, the position of its passage. */
export function findSignPassages(passages: BookEntry[]): (number | null)[] {
  return CHOICES.map((choice) => {
    if (choice === null) return null;
    const [page, word] = choice;
    const at = passages.findIndex(
      (passage) =>
        liesOn(passage, page) && passage.tone === 'gentle' && passage.text.includes(word),
    );
    return at < 0 ? null : at;
  });
}
