import { circle, type Drawing } from '../drawing';

/** Rabbit: long ears, a round eye and two front teeth. */
export const TOCHTLI: Drawing = [
  // Far ear
  { pigment: 'ash', d: 'M36.9 44.2C32.2 30.3 35.8 11.9 48.6 1.4C55.2 14.6 52.6 33.2 44.3 45.2Z' },
  { pigment: 'red', d: 'M41.4 39.1C39 29.4 40.4 19.2 46.2 11.5C48.7 20.3 46.4 30.4 41.4 39.1Z' },
  // Front teeth
  { pigment: 'bone', d: 'M13.4 69L26.6 69L26.6 83.1L14.4 83.1Z' },
  { d: 'M20 72.8L20 83.1' },
  // Head
  {
    pigment: 'ash',
    d: 'M7.8 61.6C11.6 48.4 24.7 38.2 40.6 38.2C56.5 38.2 66.8 48.4 66.8 62.5C66.8 70 69.6 75.6 73.4 80.3C62.1 87.8 45.3 87.8 34 83.1C30.3 81.2 28.4 77.5 28.4 73.7C17.2 76.5 6 72.8 7.8 61.6Z',
  },
  // Near ear
  { pigment: 'ash', d: 'M49.1 45.6C54.2 31.1 69 18.2 86.4 17.8C83.4 33 69.2 46.7 54.6 51.3' },
  { pigment: 'red', d: 'M56.1 44.4C60.4 34.7 68.2 27.2 78 24.6C74.3 33.5 65.9 40.4 56.1 44.4Z' },
  // Pale cheek
  {
    pigment: 'bone',
    d: 'M28.4 73.7C35.9 66.2 52.8 67.2 55.6 76.5C56.5 80.3 55.6 84 52.8 85.9C45.3 85.9 39.7 85 34 83.1C30.3 81.2 28.4 77.5 28.4 73.7Z',
  },
  // Nose
  { pigment: 'red', d: 'M7.8 61.6C8.8 58.7 9.7 55.9 11.6 54.1C18.1 55 18.1 63.4 7.8 64.4Z' },
  // Eye
  { pigment: 'bone', d: circle(35.9, 54.1, 7.5) },
  { pigment: 'soot', d: circle(35.9, 54.1, 2.6) },
];
