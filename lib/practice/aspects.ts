import { z } from 'zod';

export const ASPECT_IDS = ['renewal', 'reflection', 'wisdom', 'resolve'] as const;
export const aspectSchema = z.enum(ASPECT_IDS);
export type Aspect = z.infer<typeof aspectSchema>;

interface AspectDetails {
  name: string;
  god: string;
  colour: 'red' | 'black' | 'white' | 'blue';
  direction: 'east' | 'north' | 'west' | 'south';
  meaning: string;
}

/** The gods, colours and directions follow a popular modern scheme. The aspects are our own. */
export const ASPECTS: Record<Aspect, AspectDetails> = {
  renewal: {
    name: 'Renewal',
    god: 'Xipe Totec',
    colour: 'red',
    direction: 'east',
    meaning: 'Letting the old shape go, so that something can start again.',
  },
  reflection: {
    name: 'Reflection',
    god: 'Tezcatlipoca',
    colour: 'black',
    direction: 'north',
    meaning: 'Looking honestly at yourself, and staying with what you find.',
  },
  wisdom: {
    name: 'Wisdom',
    god: 'Quetzalcoatl',
    colour: 'white',
    direction: 'west',
    meaning: 'Asking, listening and weighing, until you see more of the whole.',
  },
  resolve: {
    name: 'Resolve',
    god: 'Huitzilopochtli',
    colour: 'blue',
    direction: 'south',
    meaning: 'Taking a stand or keeping your word, and bearing what it costs.',
  },
};
