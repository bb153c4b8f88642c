import { type Drawing, liddedEye } from '../drawing';

/** Flint: a leaf-shaped knife, red at the tips, with an eye and teeth. */
export const TECPATL: Drawing = [
  // Blade
  {
    pigment: 'bone',
    d: 'M24 8.5C42.7 10.6 58.7 21.5 69.1 38.1C79.5 54.7 82.2 73.8 76 91.6C57.3 89.4 41.3 78.6 30.9 62C20.5 45.3 17.8 26.2 24 8.5Z',
  },
  // Tips
  {
    pigment: 'red',
    d: 'M24 8.5C35.2 9.6 46.2 14.3 55.7 22.2L21.3 35.6C20 26 20.9 17.3 24 8.5ZM76 91.6C64.9 90.4 53.8 85.7 44.3 77.8L78.7 64.4C80 74 79.1 82.7 76 91.6Z',
  },
  // Teeth
  {
    d: 'M31.9 63.6L51 51.7C56 48.6 61.7 57.7 56.8 60.8L38.5 72.2M38.6 59.5L44.3 68.6M45.2 55.3L50.9 64.4',
  },
  // Eye
  ...liddedEye(45.1, 39.2, 6.9, 'red'),
];
