import { pairsIn, termsOf } from '../../../lib/search/terms';

test.each([
  ['Huitzilopochtli', 'Uitzilopochtli'],
  ['Huitzilopochtli', 'Vitzilopochtli'],
  ['Cuauhtli', 'quauhtli'],
  ['Mictlantecuhtli', 'Mictlantecutli'],
  ['Mictlantecuhtli', 'Mictlanteuctli'],
  ['Chalchiuhtlicue', 'Chalchihuitlicue'],
  ['Itztlacoliuhqui', 'Ytzlacoliuhqui'],
  ['Ehecatl', 'eecatl'],
  ['Ollin', 'olin'],
  ['Mazatl', 'maçatl'],
  ['Quetzalcoatl', 'Ketzalkoatl'],
  ['nawal', 'nagual'],
  ['TĒZCATLĪPŌCA', 'Tezcatlipocâ'],
  ['Te\u0304zcatlipoca’s', 'Tezcatlipoca'],
  ['13 days', 'thirteen day'],
  ['midwives', 'midwife'],
  ['taught', 'teaching'],
])('%s and %s are indexed alike', (one, other) => {
  expect(termsOf(one)).toEqual(termsOf(other));
});

test.each([
  ['Calli', 'called'],
  ['Cuauhtli', 'Cozcacuauhtli'],
  ['Xolotl', 'axolotl'],
])('%s and %s stay apart', (one, other) => {
  expect(termsOf(one)).not.toEqual(termsOf(other));
});

test('the words that only frame a question are dropped', () => {
  expect(termsOf('Please tell me what the Aztecs believed about rain')).toEqual(['rain']);
});

test('two neighbours make the same pair in either order', () => {
  expect(pairsIn(termsOf('rain god'))).toEqual(pairsIn(termsOf('god of the rain')));
});
