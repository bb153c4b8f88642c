import type { Pair } from '../calendar/pair';
import { itemAt } from '../item-at';

export interface SignName {
  nahuatl: string;
  gloss: string;
}

export const SIGN_NAMES: readonly SignName[] = [
  { nahuatl: 'Cipactli', gloss: 'Crocodile' },
  { nahuatl: 'Ehecatl', gloss: 'Wind' },
  { nahuatl: 'Calli', gloss: 'House' },
  { nahuatl: 'Cuetzpalin', gloss: 'Lizard' },
  { nahuatl: 'Coatl', gloss: 'Serpent' },
  { nahuatl: 'Miquiztli', gloss: 'Death' },
  { nahuatl: 'Mazatl', gloss: 'Deer' },
  { nahuatl: 'Tochtli', gloss: 'Rabbit' },
  { nahuatl: 'Atl', gloss: 'Water' },
  { nahuatl: 'Itzcuintli', gloss: 'Dog' },
  { nahuatl: 'Ozomatli', gloss: 'Monkey' },
  { nahuatl: 'Malinalli', gloss: 'Grass' },
  { nahuatl: 'Acatl', gloss: 'Reed' },
  { nahuatl: 'Ocelotl', gloss: 'Jaguar' },
  { nahuatl: 'Cuauhtli', gloss: 'Eagle' },
  { nahuatl: 'Cozcacuauhtli', gloss: 'Vulture' },
  { nahuatl: 'Ollin', gloss: 'Movement' },
  { nahuatl: 'Tecpatl', gloss: 'Flint' },
  { nahuatl: 'Quiahuitl', gloss: 'Rain' },
  { nahuatl: 'Xochitl', gloss: 'Flower' },
];

export function signName(signIndex: number): SignName {
  return itemAt(SIGN_NAMES, signIndex);
}

/** "1 Coatl" */
export function pairName({ number, signIndex }: Pair): string {
  return `${number} ${signName(signIndex).nahuatl}`;
}

/** "1 Serpent" */
export function pairGloss({ number, signIndex }: Pair): string {
  return `${number} ${signName(signIndex).gloss}`;
}
