/** Finds the names in the books, and the passages that say who or what each one is. */
import type { BookPassage } from './corpus';
import { sentencesOf, termOf, termsOf, wordsOf } from './terms';

const SOUNDS_NAHUATL = /tl\b|tl[aeio]|tz|x[aio]|hu[aei]|[aeiou]{3}|(ll?[aio]n?|c[aio]n?|nal)$/;
const SURELY_NAHUATL = /tli?$|^tl|tz|lli$|^x[aio]./;
const FOLLOWS_A_NAME =
  /^((\w+ ){0,5}(god|goddess|deity|divinity|patron|patroness)\b|(was|is|were|are) (the|an?|those|regarded)\b|(which )?(means|signifies)\b)/;
const PRECEDES_A_NAME = /\b(called|named|known as|(god|goddess) of( the)? \w+)$/;
/** Spence opens each god with a list of names and offices, and sums up under this heading. */
const SUMMING_UP = /nature and status/i;

export function definitionTag(term: string): string {
  return `defines:${term}`;
}

/** The books' Nahuatl words. One that is nearly always capitalised need only sound like one. */
export function namesIn(passages: BookPassage[]): Set<string> {
  const balance = new Map<string, number>();
  for (const { text } of passages) {
    for (const word of text.match(/[A-Za-zÀ-ÿ]{4,}/g) ?? []) {
      const lower = word.toLowerCase();
      balance.set(lower, (balance.get(lower) ?? 0) + (word === lower ? -3 : 1));
    }
  }
  const names = [...balance].filter(([word, count]) =>
    (count > 0 ? SOUNDS_NAHUATL : SURELY_NAHUATL).test(word),
  );
  return new Set(names.flatMap(([word]) => termsOf(word)));
}

function definedIn(sentence: string, names: Set<string>): string[] {
  const words = wordsOf(sentence);
  return words
    .map(termOf)
    .filter(
      (term, at) =>
        names.has(term) &&
        (FOLLOWS_A_NAME.test(words.slice(at + 1).join(' ')) ||
          PRECEDES_A_NAME.test(words.slice(0, at).join(' '))),
    );
}

/** A tag is repeated for each sign that the passage defines the name, and so weighs more. */
export function definitionTags(
  { heading, text }: BookPassage,
  opensSection: boolean,
  names: Set<string>,
): string[] {
  const introduces = opensSection && (SUMMING_UP.test(heading) || !heading.includes(' > '));
  const introduced = introduces ? termsOf(heading).filter((term) => names.has(term)) : [];
  const defined = sentencesOf(text).flatMap((sentence) => definedIn(sentence, names));
  return [...introduced, ...introduced, ...defined].map(definitionTag);
}
