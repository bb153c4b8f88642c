import type { PageReference } from './books';
import { alexander, bancroftIII, spence, type Fact } from './fact';

interface Deity {
  /** In today's spelling. The books write Xiuhtecutli, Mayauel, Ueuecoyotl and so on. */
  name: string;
  gloss: string;
  /** The page that supports the gloss. */
  source: PageReference;
}

/** A deity's place in one of the lists, with any account that has it otherwise. */
export interface Patronage {
  deity: Deity;
  differs?: { text: string; sources: PageReference[] };
}

export const DEITIES = {
  centeotl: { name: 'Centeotl', gloss: 'god of maize', source: alexander(56) },
  chalchiuhtlicue: {
    name: 'Chalchiuhtlicue',
    gloss: 'goddess of running water',
    source: alexander(56),
  },
  chalchiuhtotolin: { name: 'Chalchiuhtotolin', gloss: 'the jewelled bird', source: spence(111) },
  chantico: { name: 'Chantico', gloss: 'goddess of the hearth', source: spence(283) },
  huehuecoyotl: { name: 'Huehuecoyotl', gloss: 'old coyote, god of dance', source: alexander(83) },
  ilamatecuhtli: {
    name: 'Ilamatecuhtli',
    gloss: 'old goddess with a skirt of stars',
    source: spence(229),
  },
  itzpapalotl: { name: 'Itzpapalotl', gloss: 'the obsidian butterfly', source: spence(223) },
  itztlacoliuhqui: {
    name: 'Itztlacoliuhqui',
    gloss: 'god of frost and justice',
    source: spence(339),
  },
  itztli: { name: 'Itztli', gloss: 'god of the stone knife', source: alexander(56) },
  mayahuel: { name: 'Mayahuel', gloss: 'goddess of the agave', source: spence(297) },
  mictlantecuhtli: { name: 'Mictlantecuhtli', gloss: 'god of death', source: alexander(53) },
  patecatl: { name: 'Patecatl', gloss: 'god of agave wine', source: spence(293) },
  piltzintecuhtli: {
    name: 'Piltzintecuhtli',
    gloss: 'young prince, a sun god',
    source: spence(300),
  },
  quetzalcoatl: {
    name: 'Quetzalcoatl',
    gloss: 'feathered serpent, god of wind',
    source: alexander(57),
  },
  tecciztecatl: { name: 'Tecciztecatl', gloss: 'god of the moon', source: spence(309) },
  teoyaomiqui: { name: 'Teoyaomiqui', gloss: 'guide of fallen warriors', source: bancroftIII(188) },
  tepeyollotl: { name: 'Tepeyollotl', gloss: 'heart of the mountains', source: alexander(56) },
  tezcatlipoca: { name: 'Tezcatlipoca', gloss: 'god of the smoking mirror', source: alexander(61) },
  tlahuizcalpantecuhtli: {
    name: 'Tlahuizcalpantecuhtli',
    gloss: 'lord of dawn, the morning star',
    source: alexander(102),
  },
  tlaloc: { name: 'Tlaloc', gloss: 'god of rain', source: alexander(56) },
  tlaltecuhtli: { name: 'Tlaltecuhtli', gloss: 'lord of the earth', source: spence(203) },
  tlazolteotl: {
    name: 'Tlazolteotl',
    gloss: 'goddess of earth, desire and pardon',
    source: spence(168),
  },
  tonacatecuhtli: {
    name: 'Tonacatecuhtli',
    gloss: 'creator god, giver of food',
    source: spence(150),
  },
  tonatiuh: { name: 'Tonatiuh', gloss: 'god of the sun', source: spence(300) },
  xipeTotec: { name: 'Xipe Totec', gloss: 'god of spring growth', source: spence(154) },
  xiuhtecuhtli: { name: 'Xiuhtecuhtli', gloss: 'god of fire', source: alexander(53) },
  xochipilli: { name: 'Xochipilli', gloss: 'flower prince, god of pleasure', source: spence(196) },
  xochiquetzal: {
    name: 'Xochiquetzal',
    gloss: 'goddess of love and flowers',
    source: alexander(77),
  },
  xolotl: { name: 'Xolotl', gloss: 'twin of the feathered serpent', source: spence(344) },
} satisfies Record<string, Deity>;

export function patronFact({ deity, differs }: Patronage, listedAt: PageReference): Fact {
  const fact = { name: deity.name, gloss: deity.gloss, sources: [listedAt, deity.source] };
  if (!differs) return fact;
  return { ...fact, sources: [...fact.sources, ...differs.sources], differs: differs.text };
}
