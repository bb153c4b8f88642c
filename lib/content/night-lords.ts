import { itemAt } from '../item-at';
import { DEITIES, patronFact, type Patronage } from './deities';
import { spence, type Fact } from './fact';

const LISTED_AT = spence(364);

const NIGHT_LORDS: readonly Patronage[] = [
  { deity: DEITIES.xiuhtecuhtli },
  { deity: DEITIES.itztli },
  { deity: DEITIES.piltzintecuhtli },
  { deity: DEITIES.centeotl },
  {
    deity: DEITIES.mictlantecuhtli,
    differs: {
      text: 'Spence’s list names Mictlantecuhtli. Elsewhere he also gives the fifth place to Tecciztecatl, the moon god.',
      sources: [spence(308)],
    },
  },
  { deity: DEITIES.chalchiuhtlicue },
  { deity: DEITIES.tlazolteotl },
  { deity: DEITIES.tepeyollotl },
  { deity: DEITIES.tlaloc },
];

/** From 0 for Xiuhtecuhtli to 8 for Tlaloc. */
export function nightLord(index: number): Fact {
  return patronFact(itemAt(NIGHT_LORDS, index), LISTED_AT);
}
