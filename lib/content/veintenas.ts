import { itemAt } from '../item-at';
import type { PageReference } from './books';
import { alexander, bancroftII, bancroftIII, spence, type Fact } from './fact';

/** Where the books say that years are named by four signs: Acatl, Tecpatl, Calli and Tochtli. */
export const YEAR_SOURCES: PageReference[] = [spence(368), bancroftII(506)];

const LISTED_AT = spence(367);

/** A gloss that speaks of a month gives its season or its god. The others translate the name. */
const VEINTENAS: readonly Fact[] = [
  {
    name: 'Atlcahualo',
    gloss: 'the waters withdraw',
    sources: [LISTED_AT, bancroftII(509), alexander(99)],
    differs:
      'Alexander reports that Sahagún began the year with this month, and that others began it with Toxcatl.',
  },
  { name: 'Tlacaxipehualiztli', gloss: 'the month of sowing', sources: [LISTED_AT] },
  { name: 'Tozoztontli', gloss: 'the small vigil', sources: [LISTED_AT, bancroftII(509)] },
  { name: 'Huey Tozoztli', gloss: 'the great vigil', sources: [LISTED_AT, bancroftII(509)] },
  { name: 'Toxcatl', gloss: 'the month when the rains begin', sources: [LISTED_AT] },
  {
    name: 'Etzalcualiztli',
    gloss: 'a meal of beans or maize',
    sources: [LISTED_AT, bancroftII(509)],
  },
  {
    name: 'Tecuilhuitontli',
    gloss: 'the lord’s small feast',
    sources: [LISTED_AT, bancroftII(510)],
  },
  {
    name: 'Huey Tecuilhuitl',
    gloss: 'the lord’s great feast',
    sources: [LISTED_AT, bancroftII(510)],
  },
  { name: 'Tlaxochimaco', gloss: 'the giving of flowers', sources: [LISTED_AT, bancroftII(510)] },
  { name: 'Xocotl Huetzi', gloss: 'the fruit ripens', sources: [LISTED_AT, bancroftII(510)] },
  { name: 'Ochpaniztli', gloss: 'sweeping the streets', sources: [LISTED_AT, bancroftII(510)] },
  { name: 'Teotleco', gloss: 'the gods arrive', sources: [LISTED_AT, bancroftII(510)] },
  { name: 'Tepeilhuitl', gloss: 'the mountain feast', sources: [LISTED_AT, bancroftII(511)] },
  {
    name: 'Quecholli',
    gloss: 'the month of the hunting god',
    sources: [LISTED_AT, bancroftIII(403)],
  },
  { name: 'Panquetzaliztli', gloss: 'banners are raised', sources: [LISTED_AT, bancroftII(511)] },
  {
    name: 'Atemoztli',
    gloss: 'a month of the rain gods',
    sources: [LISTED_AT, bancroftII(511)],
    differs:
      'Spence ties this month to rain. Bancroft takes its name to mean that the waters dry up.',
  },
  {
    name: 'Tititl',
    gloss: 'the stretching',
    sources: [LISTED_AT, spence(229), bancroftII(509)],
    differs:
      'Spence reads the name as a stretching of the limbs. Bancroft reports two other readings, our mother and fire.',
  },
  {
    name: 'Izcalli',
    gloss: 'new growth',
    sources: [LISTED_AT, bancroftII(509)],
    differs: 'Bancroft reports three readings of the name: renewal, sprouting and skill.',
  },
  {
    name: 'Nemontemi',
    gloss: 'the five empty days',
    sources: [bancroftII(508), alexander(99), spence(370)],
    differs:
      'Bancroft puts these days at the year’s end. Spence thinks that the priests sometimes moved them.',
  },
];

/** From 1 for Atlcahualo to 18 for Izcalli. The five nemontemi are 19. */
export function veintena(ordinal: number): Fact {
  return itemAt(VEINTENAS, ordinal - 1);
}
