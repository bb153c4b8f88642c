import { circle, type Drawing } from '../drawing';

/** Reed: a feathered dart shaft between two leaves, bound with a sash. */
export const ACATL: Drawing = [
  // Leaves
  {
    pigment: 'turquoise',
    d: 'M43.7 77.4C20.5 75.3 12.1 56.3 3.7 37.4C22.6 39.5 37.4 52.1 43.7 66.9ZM56.3 77.4C79.5 75.3 87.9 56.3 96.3 37.4C77.4 39.5 62.6 52.1 56.3 66.9Z',
  },
  { d: 'M39.5 70Q26.8 62.6 18.4 50M60.5 70Q73.2 62.6 81.6 50' },
  // Fletching
  {
    pigment: 'red',
    d: 'M44.7 52.1C33.2 47.9 26.8 39.5 26.8 29L26.8 7.9L44.7 20.5ZM55.3 52.1C66.8 47.9 73.2 39.5 73.2 29L73.2 7.9L55.3 20.5Z',
  },
  {
    pigment: 'bone',
    d: 'M26.8 19.5L44.7 32.1L44.7 40.5L26.8 27.9ZM73.2 19.5L55.3 32.1L55.3 40.5L73.2 27.9Z',
  },
  // Shaft
  { pigment: 'turquoise', d: 'M42.6 1.6L50 6.8L57.4 1.6L57.4 98.4L42.6 98.4Z' },
  // Joints
  { d: 'M42.6 22.6L57.4 22.6M42.6 41.6L57.4 41.6M42.6 89L57.4 89' },
  // Ball of down
  { pigment: 'bone', d: circle(50, 52.1, 9.5) },
  { pigment: 'red', d: circle(50, 52.1, 3.6) },
  // Sash
  {
    pigment: 'red',
    d: 'M34.2 71.6C44.7 71.6 55.3 71.6 65.8 71.6C72 71.6 72 81.1 65.8 81.1C55.3 81.1 44.7 81.1 34.2 81.1C28 81.1 28 71.6 34.2 71.6Z',
  },
];
