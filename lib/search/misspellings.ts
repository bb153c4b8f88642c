import { saysNothingElse } from './calendar-question';
import type { Lexicon } from './lexicon';
import { termOf, wordsOf, type Word } from './terms';

// A fuzzy search is slow, so these bound the time that nonsense can take.
const MAX_CORRECTIONS = 3;
const LONGEST_WORD = 24;
const MAX_EDITS = 3;

const LETTERS_PER_EDIT = 4;
const SHORTEST_VARYING_NAME = 8;

function isKnown(word: Word, { index, vocabulary, gods, dayNames }: Lexicon): boolean {
  return (
    saysNothingElse(word) ||
    /^\d/.test(word.typed) ||
    vocabulary.has(word.term) ||
    gods.has(word.term) ||
    dayNames.signsIn([word]).length > 0 ||
    dayNames.numberOf(word.typed) !== null ||
    index.find(word.term, () => false).matches > 0
  );
}

/** Only a name may be more than one edit away: "bitcoin" is no misspelling of "button". */
function corrected(term: string, { index, names }: Lexicon): string {
  const mostEdits = Math.min(MAX_EDITS, Math.floor(term.length / LETTERS_PER_EDIT));
  for (let edits = 1; edits <= mostEdits; edits++) {
    const near = index.near(term, edits);
    const meant = near.find((other) => names.has(other) || (edits === 1 && other[0] === term[0]));
    if (meant) return meant;
  }
  // Two letters that changed places count as two edits, which is too many for a short name.
  const letters = [...term].sort().join('');
  return (
    [...names].find(
      (name) => name.length === term.length && [...name].sort().join('') === letters,
    ) ?? term
  );
}

/** The question's words, with those that nothing knows taken for misspellings. */
export function readWords(question: string, lexicon: Lexicon): Word[] {
  const meant = new Map<string, string>();
  let corrections = 0;
  const typedWords = wordsOf(question);
  for (const typed of new Set(typedWords)) {
    const term = termOf(typed);
    const mayCorrect = corrections < MAX_CORRECTIONS && typed.length <= LONGEST_WORD;
    const isMisspelt = mayCorrect && !isKnown({ typed, term }, lexicon);
    if (isMisspelt) corrections += 1;
    meant.set(typed, isMisspelt ? corrected(term, lexicon) : term);
  }
  return typedWords.map((typed) => ({ typed, term: meant.get(typed) ?? typed }));
}

/** No rule covers all the ways in which six authors and their sources spelt one long name. */
export function spellingsOf(term: string, { names, index }: Lexicon): string[] {
  if (term.length < SHORTEST_VARYING_NAME || !names.has(term)) return [];
  return index.near(term, 1).filter((other) => names.has(other));
}
