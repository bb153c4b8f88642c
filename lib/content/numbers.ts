import { itemAt } from '../item-at';
import type { PageReference } from './books';
import { DEITIES, patronFact, type Patronage } from './deities';
import { bancroftII, spence, type Fact } from './fact';

export interface DayNumber {
  /** As it stands before a sign's name: the "Ce" of Ce Coatl. */
  nahuatl: string;
  /** An English respelling, with the stress in capitals. */
  pronunciation: string;
  /** Citlali's own reading, as is `meaning`. The books do not know numbers as intensities. */
  intensity: string;
  meaning: string;
  lordOfDay: Fact;
}

interface NumberEntry extends Omit<DayNumber, 'lordOfDay'> {
  lordOfDay: Patronage;
}

/** Where the numerals are listed, in older spellings. */
export const NUMERAL_SOURCES: PageReference[] = [bancroftII(497), bancroftII(498)];

const LORDS_LISTED_AT = spence(365);

const NUMBERS: readonly NumberEntry[] = [
  {
    nahuatl: 'Ce',
    pronunciation: 'SEH',
    intensity: 'A first stirring',
    meaning: 'Something has only just begun, and is still small enough to miss.',
    lordOfDay: { deity: DEITIES.xiuhtecuhtli },
  },
  {
    nahuatl: 'Ome',
    pronunciation: 'OH-meh',
    intensity: 'A pull two ways',
    meaning: 'There are two sides to the matter, and each has a claim on you.',
    lordOfDay: { deity: DEITIES.tlaltecuhtli },
  },
  {
    nahuatl: 'Yei',
    pronunciation: 'YEH-ee',
    intensity: 'Getting under way',
    meaning: 'Thought turns into a first few steps, however rough.',
    lordOfDay: { deity: DEITIES.chalchiuhtlicue },
  },
  {
    nahuatl: 'Nahui',
    pronunciation: 'NAH-wee',
    intensity: 'Taking shape',
    meaning: 'What was loose has corners now, and you can see what it is.',
    lordOfDay: {
      deity: DEITIES.tonatiuh,
      differs: {
        text: 'Spence’s list names Tonatiuh. Elsewhere he gives the fourth place to Tonacatecuhtli, the creator.',
        sources: [spence(146)],
      },
    },
  },
  {
    nahuatl: 'Macuilli',
    pronunciation: 'mah-KWEEL-lee',
    intensity: 'A first test',
    meaning: 'A little resistance shows what holds and what needs more work.',
    lordOfDay: { deity: DEITIES.tlazolteotl },
  },
  {
    nahuatl: 'Chicuace',
    pronunciation: 'chee-KWAH-seh',
    intensity: 'A steady rhythm',
    meaning: 'The newness has worn off, and habit does the carrying.',
    lordOfDay: {
      deity: DEITIES.teoyaomiqui,
      differs: {
        text: 'Spence lists Teoyaomiqui, yet elsewhere doubts that there was such a deity. Some modern lists have Mictlantecuhtli.',
        sources: [spence(331)],
      },
    },
  },
  {
    nahuatl: 'Chicome',
    pronunciation: 'chee-KOH-meh',
    intensity: 'The balance point',
    meaning: 'With six days behind and six ahead, this is a place to look both ways.',
    lordOfDay: {
      deity: DEITIES.xochipilli,
      differs: {
        text: 'Spence’s list names Xochipilli. Elsewhere he gives the seventh place to Centeotl, the maize god, as some modern lists do.',
        sources: [spence(174)],
      },
    },
  },
  {
    nahuatl: 'Chicuei',
    pronunciation: 'chee-KWEH-ee',
    intensity: 'Gathering weight',
    meaning: 'Small things have added up, and the matter is harder to put down.',
    lordOfDay: { deity: DEITIES.tlaloc },
  },
  {
    nahuatl: 'Chiconahui',
    pronunciation: 'chee-koh-NAH-wee',
    intensity: 'Going deep',
    meaning: 'The easy answers are used up, and what lies under them is worth a look.',
    lordOfDay: { deity: DEITIES.quetzalcoatl },
  },
  {
    nahuatl: 'Matlactli',
    pronunciation: 'mah-TLAK-tlee',
    intensity: 'Out in the open',
    meaning: 'What was private stands where other people can see it.',
    lordOfDay: { deity: DEITIES.tezcatlipoca },
  },
  {
    nahuatl: 'Matlactli once',
    pronunciation: 'mah-TLAK-tlee OHN-seh',
    intensity: 'Under strain',
    meaning: 'There is more than two hands can hold, so it matters what you keep.',
    lordOfDay: {
      deity: DEITIES.mictlantecuhtli,
      differs: {
        text: 'Spence’s list names Mictlantecuhtli. Some modern lists have his wife, Mictecacihuatl.',
        sources: [],
      },
    },
  },
  {
    nahuatl: 'Matlactli omome',
    pronunciation: 'mah-TLAK-tlee oh-MOH-meh',
    intensity: 'A reckoning',
    meaning: 'Near the end, there is room to count up honestly what was given and what is owed.',
    lordOfDay: { deity: DEITIES.tlahuizcalpantecuhtli },
  },
  {
    nahuatl: 'Matlactli omei',
    pronunciation: 'mah-TLAK-tlee oh-MEH-ee',
    intensity: 'A culmination',
    meaning: 'The sign’s theme is at its fullest, just before the numbers start again.',
    lordOfDay: {
      deity: DEITIES.ilamatecuhtli,
      differs: {
        text: 'Some modern lists have Citlalicue, the star-skirted goddess. Spence takes that as another name of Ilamatecuhtli.',
        sources: [],
      },
    },
  },
];

export function dayNumber(number: number): DayNumber {
  const entry = itemAt(NUMBERS, number - 1);
  return { ...entry, lordOfDay: patronFact(entry.lordOfDay, LORDS_LISTED_AT) };
}
