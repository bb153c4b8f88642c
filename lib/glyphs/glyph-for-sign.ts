import { itemAt } from '../item-at';
import type { Drawing } from './drawing';
import { ACATL } from './signs/acatl';
import { ATL } from './signs/atl';
import { CALLI } from './signs/calli';
import { CIPACTLI } from './signs/cipactli';
import { COATL } from './signs/coatl';
import { COZCACUAUHTLI } from './signs/cozcacuauhtli';
import { CUAUHTLI } from './signs/cuauhtli';
import { CUETZPALIN } from './signs/cuetzpalin';
import { EHECATL } from './signs/ehecatl';
import { ITZCUINTLI } from './signs/itzcuintli';
import { MALINALLI } from './signs/malinalli';
import { MAZATL } from './signs/mazatl';
import { MIQUIZTLI } from './signs/miquiztli';
import { OCELOTL } from './signs/ocelotl';
import { OLLIN } from './signs/ollin';
import { OZOMATLI } from './signs/ozomatli';
import { QUIAHUITL } from './signs/quiahuitl';
import { TECPATL } from './signs/tecpatl';
import { TOCHTLI } from './signs/tochtli';
import { XOCHITL } from './signs/xochitl';

const GLYPHS: readonly Drawing[] = [
  CIPACTLI,
  EHECATL,
  CALLI,
  CUETZPALIN,
  COATL,
  MIQUIZTLI,
  MAZATL,
  TOCHTLI,
  ATL,
  ITZCUINTLI,
  OZOMATLI,
  MALINALLI,
  ACATL,
  OCELOTL,
  CUAUHTLI,
  COZCACUAUHTLI,
  OLLIN,
  TECPATL,
  QUIAHUITL,
  XOCHITL,
];

export function glyphForSign(signIndex: number): Drawing {
  return itemAt(GLYPHS, signIndex);
}
