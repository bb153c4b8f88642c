import { itemAt } from '../item-at';
import { DEITIES, patronFact, type Patronage } from './deities';
import { spence, type Fact } from './fact';

const LISTED_AT = spence(363);

/** The last trecena, 1 Tochtli, is the only one that the list gives to two gods. */
const SHARED_TRECENA = 20;

const SOLE_PATRONS: readonly Patronage[] = [
  { deity: DEITIES.tonacatecuhtli },
  { deity: DEITIES.quetzalcoatl },
  { deity: DEITIES.tepeyollotl },
  { deity: DEITIES.huehuecoyotl },
  { deity: DEITIES.chalchiuhtlicue },
  { deity: DEITIES.tecciztecatl },
  { deity: DEITIES.tlaloc },
  { deity: DEITIES.mayahuel },
  {
    deity: DEITIES.xiuhtecuhtli,
    differs: {
      text: 'Spence’s list names Xiuhtecuhtli alone. Elsewhere he has him share these days with Tlahuizcalpantecuhtli, lord of dawn.',
      sources: [spence(319)],
    },
  },
  { deity: DEITIES.mictlantecuhtli },
  { deity: DEITIES.patecatl },
  { deity: DEITIES.itztlacoliuhqui },
  { deity: DEITIES.tlazolteotl },
  { deity: DEITIES.xipeTotec },
  { deity: DEITIES.itzpapalotl },
  { deity: DEITIES.xolotl },
  { deity: DEITIES.chalchiuhtotolin },
  { deity: DEITIES.chantico },
  { deity: DEITIES.xochiquetzal },
];

function sharedPatrons(): Fact {
  const { xiuhtecuhtli, itztli } = DEITIES;
  return {
    name: `${xiuhtecuhtli.name} and ${itztli.name}`,
    gloss: `${xiuhtecuhtli.gloss} and ${itztli.gloss}`,
    sources: [LISTED_AT, xiuhtecuhtli.source, itztli.source, spence(204)],
    differs:
      'Spence’s list pairs the fire god with Itztli. Elsewhere he pairs him with Xipe Totec.',
  };
}

/** From 1 for the trecena of 1 Cipactli to 20 for that of 1 Tochtli. */
export function trecenaPatron(ordinal: number): Fact {
  if (ordinal === SHARED_TRECENA) return sharedPatrons();
  return patronFact(itemAt(SOLE_PATRONS, ordinal - 1), LISTED_AT);
}
