import { circle, type Drawing } from '../drawing';

/** Vulture: a bald red head, a long pale beak, a ruff and an ear jewel. */
export const COZCACUAUHTLI: Drawing = [
  // Head and neck
  {
    pigment: 'red',
    d: 'M36.6 22C40.9 7.2 53.5 1.9 65.1 4C81 7.2 88.4 19.9 85.2 36.8C83.1 47.3 81 53.7 83.1 66.3L53.5 66.3C56.7 57.9 55.6 49.4 47.2 45.2L36.6 41Z',
  },
  // Wattle
  {
    pigment: 'red',
    d: 'M26.1 24.1C19.7 17.8 24 10.4 30.3 12.5C33.5 5.1 43 8.3 41.9 16.7L38.7 26.2Z',
  },
  // Lower beak
  {
    pigment: 'bone',
    d: 'M14.5 36.8L47.2 36.8C47.2 43.1 43 46.3 36.6 46.3C28.2 46.3 19.7 44.2 14.5 36.8Z',
  },
  // Upper beak
  {
    pigment: 'bone',
    d: 'M37.7 22C28.2 23 21.9 20.9 14.5 23C1.8 27.3 -0.3 42 8.1 51.5C9.2 43.1 12.4 37.8 19.7 36.8L47.2 36.8C43 32.5 39.8 28.3 37.7 22Z',
  },
  // Nostril
  { d: 'M24 29.4L30.3 29.4' },
  // Wrinkles
  { d: 'M55.6 52.6Q60.9 54.7 66.2 52.6' },
  // Ruff
  {
    pigment: 'ash',
    d: 'M49.3 60C59.9 64.2 76.8 62.1 86.3 55.8C94.7 57.9 96.8 66.3 91.5 70.6C93.7 79 85.2 83.2 78.9 80.1C75.7 87.4 65.1 88.5 60.9 82.2C54.6 86.4 45.1 82.2 46.1 74.8C38.7 71.6 40.9 61 49.3 60Z',
  },
  { d: 'M60.9 82.2L62 73.7M78.9 80.1L76.8 71.6' },
  // Eye
  { pigment: 'bone', d: circle(57.8, 22, 8.4) },
  { pigment: 'soot', d: circle(57.8, 22, 2.6) },
  // Ear jewel
  { pigment: 'bone', d: circle(75.7, 38.9, 5.3) },
];
