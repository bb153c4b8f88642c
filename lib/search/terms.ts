/** Turns text into the terms of the index, in the same way for a passage and for a question. */
import { stemmer } from 'stemmer';

import { IRREGULAR_FORMS } from './irregular-forms';
import { STOP_WORDS } from './stop-words';

const NUMBER_WORDS = `two three four five six seven eight nine ten eleven twelve thirteen fourteen
fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s/);

/**
 * Nahuatl has been spelt in many ways, and these rules bring them to one. They also touch English
 * words, which is harmless as long as two words do not become one.
 */
const SPELLING_RULES: readonly [RegExp, string][] = [
  [/te(?:uctl|cuhtl|cotl|cutl)[ie]?$/, 'tecutli'], // Mictlanteuctli, Tonacatecotle
  [/^[vw](?=i[tx][zst])/, 'u'], // Vitzilopuchtli, Witzilopochtli
  [/^y(?=[^aeiou])/, 'i'], // Yzpapalotle
  [/hu(?=[aei])/g, 'u'], // Huehuecoyotl and Ueuecoyotl
  [/([aei])(?:gu|w)(?=a)/g, '$1u'], // nagual, nawal
  [/(?:qu|k[uw])(?=a)/g, 'cu'], // quauhtli
  [/k(?=etz)/g, 'qu'], // Ketzalcoatl
  [/k(?=[ao])/g, 'c'], // Tezcatlipoka
  [/([aeiou])h(?=[^aiou]|$)/g, '$1'], // Ozomahtli, Xiuhtecutli, Ehecatl and eecatl
  [/ts(?=[a-z])/g, 'tz'], // Quetsalcoatl
  [/itzt?l/g, 'iztl'], // Itztlacoliuhqui and Itzlacoliuhqui, Miquitzli
  [/qu(?=etzp|intl)/, 'cu'], // quetzpallin, Itzquintli
  [/couatl$/, 'coatl'], // Cohuatl
  [/^chalchiuit/, 'chalchiut'], // Chalchihuitlicue
  [/ll(?=in$)/, 'l'], // ollin, cuetzpallin
];

/** Lower-case words without accents, and numbers in digits. */
export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/c\u0327/g, 'z')
    .replace(/[\u0300-\u036f]/g, '');
  return (plain.match(/[a-z]+|\d+/g) ?? []).map((word) => {
    const at = NUMBER_WORDS.indexOf(word);
    return at < 0 ? word : String(at + 2);
  });
}

/** The words with single spaces between them, which is what this folder's patterns expect. */
export function plainText(text: string): string {
  return wordsOf(text).join(' ');
}

export function respelt(word: string): string {
  return SPELLING_RULES.reduce((spelt, [from, to]) => spelt.replace(from, to), word);
}

export function termOf(word: string): string {
  return respelt(stemmer(IRREGULAR_FORMS.get(word) ?? word));
}

export interface Word {
  typed: string;
  term: string;
}

export function plainOf(words: Word[]): string {
  return words.map(({ typed }) => typed).join(' ');
}

export function termsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(termOf);
}

/** One term for two neighbours in either order, so that "rain god" finds "god of rain". */
export function pairTerm(first: string, second: string): string {
  return first < second ? `pair:${first}+${second}` : `pair:${second}+${first}`;
}

export function pairsIn(terms: string[]): string[] {
  return terms.flatMap((term, at) => {
    const next = terms[at + 1];
    return next === undefined ? [] : [pairTerm(term, next)];
  });
}

/** Roughly: a row of a table counts as one, and an abbreviation may end one early. */
export function sentencesOf(text: string): string[] {
  return text.split(/[.!?]["'”’]?\s|\n/);
}
