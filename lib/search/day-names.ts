/** Finds signs and their numbers in a text, in Nahuatl, English or Spanish. */
import { SIGN_NAMES } from '../content/sign-names';
import { respelt, termOf, wordsOf, type Word } from './terms';

/** In the order of the signs: what the books, Spanish and everyday English also call them. */
const OTHER_GLOSSES = [
  'alligator caiman cayman croc dragon cocodrilo lagarto',
  'viento',
  'casa',
  'lagartija',
  'snake serpiente',
  'skull muerte',
  'stag venado ciervo',
  'bunny hare conejo',
  'agua',
  'perro',
  'ape mono',
  'herb hierba',
  'cane cana carrizo',
  'ocelot tiger',
  'aguila',
  'buzzard zopilote buitre',
  'motion earthquake movimiento',
  'knife pedernal',
  'lluvia',
  'flor',
];

/** From 1 to 13. The last three are known by their last word: matlactli once, and so on. */
const NUMERALS = [
  '1 one ce uno',
  '2 ome dos',
  '3 yei yey ei eyi tres',
  '4 nahui cuatro',
  '5 macuilli macuil cinco',
  '6 chicuace chicuacen chicoace seis',
  '7 chicome siete',
  '8 chicuei chicueyi ocho',
  '9 chiconahui chicunahui chiucnahui chicnahui nueve',
  '10 matlactli diez',
  '11 once',
  '12 omome doce',
  '13 omei omey trece',
];

export interface SignMention {
  signIndex: number;
  /** The number that stands before it, as in "ce acatl" or "4 Movement". */
  number: number | null;
  /** A Nahuatl name is all but surely the sign, where "water" or "dog" is seldom so. */
  isNahuatl: boolean;
  /** The position of its word. */
  at: number;
}

export interface DayNames {
  signsIn(words: Word[]): SignMention[];
  numberOf(word: string | undefined): number | null;
}

function byPosition(lists: string[], keyOf: (word: string) => string): Map<string, number> {
  return new Map(lists.flatMap((list, at) => wordsOf(list).map((word) => [keyOf(word), at])));
}

export function openDayNames(): DayNames {
  const nahuatl = byPosition(
    SIGN_NAMES.map((name) => name.nahuatl),
    termOf,
  );
  const glosses = byPosition(
    SIGN_NAMES.map((name, at) => `${name.gloss} ${OTHER_GLOSSES[at]}`),
    termOf,
  );
  // Stemming would make "on" of "one", and "do" of "dos".
  const numerals = byPosition(NUMERALS, respelt);

  function numberOf(word = '') {
    const at = numerals.get(respelt(word));
    return at === undefined ? null : at + 1;
  }

  return {
    numberOf,
    signsIn: (words) =>
      words.flatMap(({ typed, term }, at) => {
        const signIndex = nahuatl.get(term) ?? glosses.get(term);
        if (signIndex === undefined) return [];
        // "The four winds" are not the day 4 Wind.
        const number = /[^s]s$/.test(typed) ? null : numberOf(words[at - 1]?.typed);
        return [{ signIndex, number, isNahuatl: nahuatl.has(term), at }];
      }),
  };
}
