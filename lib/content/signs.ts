import { SIGN_COUNT } from '../calendar/pair';
import { itemAt } from '../item-at';
import { DEITIES, patronFact, type Patronage } from './deities';
import { spence, thomas, type Fact } from './fact';

export interface DaySign {
  /** An English respelling, with the stress in capitals. */
  pronunciation: string;
  /** Citlali's own reading, as is `meaning`. Neither comes from the books. */
  quality: string;
  meaning: string;
  patron: Fact;
  direction: Fact;
}

interface SignEntry extends Omit<DaySign, 'patron' | 'direction'> {
  patron: Patronage;
}

/** The signs take these in turn, from Cipactli in the east. */
const DIRECTIONS: readonly Fact[] = [
  { name: 'East', gloss: 'place of dawn', sources: [thomas(50), spence(59)] },
  { name: 'North', gloss: 'place of the dead', sources: [thomas(50), spence(59)] },
  { name: 'West', gloss: 'place of women', sources: [thomas(50), spence(59)] },
  { name: 'South', gloss: 'place of thorns', sources: [thomas(50), spence(59)] },
];

const SIGNS: readonly SignEntry[] = [
  {
    pronunciation: 'see-PAK-tlee',
    quality: 'Beginnings and firm ground',
    meaning:
      'Crocodile is the ground that everything else stands on. It invites you to find your footing and begin from there.',
    patron: { deity: DEITIES.tonacatecuhtli },
  },
  {
    pronunciation: 'eh-HEH-katl',
    quality: 'Words that carry',
    meaning:
      'Wind is breath, speech and news on its way. It asks what your words carry, and how far.',
    patron: { deity: DEITIES.quetzalcoatl },
  },
  {
    pronunciation: 'KAHL-lee',
    quality: 'Home and shelter',
    meaning:
      'House is the place where you can set things down. It has a door too, and you choose who comes in.',
    patron: { deity: DEITIES.tepeyollotl },
  },
  {
    pronunciation: 'kwets-PAH-leen',
    quality: 'Making much of little',
    meaning:
      'Lizard lives well on a warm stone and whatever comes by. It stands for finding plenty in what is at hand.',
    patron: { deity: DEITIES.huehuecoyotl },
  },
  {
    pronunciation: 'KOH-atl',
    quality: 'Shedding what is outgrown',
    meaning:
      'Serpent grows by leaving a skin behind. It asks what once fitted you well and has become too tight.',
    patron: { deity: DEITIES.chalchiuhtlicue },
  },
  {
    pronunciation: 'mee-KEES-tlee',
    quality: 'Endings and what remains',
    meaning:
      'Death stands here for ordinary endings, and is no omen. It asks what is over, and what you want to keep from it.',
    patron: { deity: DEITIES.tecciztecatl },
  },
  {
    pronunciation: 'MAH-satl',
    quality: 'Gentle and alert',
    meaning:
      'Deer listens before it steps into the open. It stands for the care that notices things and treads lightly.',
    patron: { deity: DEITIES.tlaloc },
  },
  {
    pronunciation: 'TOHCH-tlee',
    quality: 'Pleasure, luck and enough',
    meaning:
      'Rabbit loves a feast and a stroke of luck. Its art is to enjoy them fully and know what is enough.',
    patron: { deity: DEITIES.mayahuel },
  },
  {
    pronunciation: 'AHTL',
    quality: 'Feeling that flows',
    meaning:
      'Water runs out of a closed fist and rests in an open hand. It stands for feeling, and for all that will not be held.',
    patron: { deity: DEITIES.xiuhtecuhtli },
  },
  {
    pronunciation: 'eets-KWEEN-tlee',
    quality: 'Loyalty and good company',
    meaning:
      'Dog stays close when the road gets hard. It asks who you walk beside, and who does the same for you.',
    patron: {
      deity: DEITIES.mictlantecuhtli,
      differs: {
        text: 'Spence’s list names Mictlantecuhtli. Elsewhere he gives the sign to Mictecacihuatl, that god’s wife.',
        sources: [spence(331)],
      },
    },
  },
  {
    pronunciation: 'oh-soh-MAH-tlee',
    quality: 'Play and craft',
    meaning:
      'Monkey learns by playing and loves an audience. It stands for the joy of making something and showing it.',
    patron: { deity: DEITIES.xochipilli },
  },
  {
    pronunciation: 'mah-lee-NAHL-lee',
    quality: 'Growing back',
    meaning:
      'Grass is cut and trodden, and comes up again from the root. It stands for the quiet strength of carrying on.',
    patron: { deity: DEITIES.patecatl },
  },
  {
    pronunciation: 'AH-katl',
    quality: 'Principle and aim',
    meaning:
      'Reed grows straight enough to make a staff or an arrow. It asks what you stand for, and where you point the authority you have.',
    patron: {
      deity: DEITIES.tezcatlipoca,
      differs: {
        text: 'Spence’s list names Tezcatlipoca or a form of him. Elsewhere he names the form: Itztlacoliuhqui, the blindfolded god.',
        sources: [spence(337)],
      },
    },
  },
  {
    pronunciation: 'oh-SEH-lotl',
    quality: 'Courage in the dark',
    meaning:
      'Jaguar moves at night and keeps its own counsel. It stands for courage, for secrets, and for what you do when nobody sees.',
    patron: { deity: DEITIES.tlazolteotl },
  },
  {
    pronunciation: 'KWOW-tlee',
    quality: 'The long view',
    meaning:
      'Eagle climbs until it can see the whole valley. It stands for ambition, and for the freedom to choose your own heights.',
    patron: { deity: DEITIES.xipeTotec },
  },
  {
    pronunciation: 'kohs-kah-KWOW-tlee',
    quality: 'Age and good counsel',
    meaning:
      'Vulture is in no hurry and wastes nothing. It stands for what the years teach, and for seeing worth in what others throw away.',
    patron: { deity: DEITIES.itzpapalotl },
  },
  {
    pronunciation: 'OH-leen',
    quality: 'Change underfoot',
    meaning:
      'Movement is the tremor that shifts what seemed settled. It asks what you hold on to, and what you let move.',
    patron: { deity: DEITIES.xolotl },
  },
  {
    pronunciation: 'TEK-patl',
    quality: 'The clean cut',
    meaning:
      'Flint has an edge, as a hard truth does. It stands for saying the plain thing, and cutting no more than you must.',
    patron: {
      deity: DEITIES.tezcatlipoca,
      differs: {
        text: 'Spence’s list names Tezcatlipoca or a form of him. Elsewhere he names the form: Chalchiuhtotolin, the jewelled bird.',
        sources: [spence(111)],
      },
    },
  },
  {
    pronunciation: 'kee-AH-weetl',
    quality: 'Giving and receiving',
    meaning:
      'Rain arrives unasked, welcome or not. It invites you to notice how you give, and how you take what you are given.',
    patron: {
      deity: DEITIES.chantico,
      differs: {
        text: 'Spence’s list names Chantico, but his entry on Tonatiuh gives this sign to that sun god.',
        sources: [spence(300)],
      },
    },
  },
  {
    pronunciation: 'SHOH-cheetl',
    quality: 'Beauty, love and completion',
    meaning:
      'Flower is the last sign, what all the growing was for. It stands for beauty, for love, and for seeing a thing through.',
    patron: {
      deity: DEITIES.xochiquetzal,
      differs: {
        text: 'Spence’s list names Xochiquetzal. Elsewhere he also gives the sign to Xochipilli, the flower prince.',
        sources: [spence(196)],
      },
    },
  },
];

export function daySign(signIndex: number): DaySign {
  const sign = itemAt(SIGNS, signIndex);
  // The last entry of Spence's table of patrons falls on the next page.
  const listedAt = spence(signIndex === SIGN_COUNT - 1 ? 363 : 362);
  return {
    ...sign,
    patron: patronFact(sign.patron, listedAt),
    direction: itemAt(DIRECTIONS, signIndex % DIRECTIONS.length),
  };
}
