import { type Drawing, liddedEye } from '../drawing';

/** Movement: two bands crossed round an eye. */
export const OLLIN: Drawing = [
  // Side loops
  {
    pigment: 'red',
    d: 'M39.3 34L22.3 34C1 34 1 66 22.3 66L39.3 66ZM60.7 34L77.7 34C99 34 99 66 77.7 66L60.7 66Z',
  },
  {
    pigment: 'bone',
    d: 'M39.3 43.6L23.4 43.6C14.8 43.6 14.8 56.4 23.4 56.4L39.3 56.4ZM60.7 43.6L76.6 43.6C85.2 43.6 85.2 56.4 76.6 56.4L60.7 56.4Z',
  },
  // Left band
  {
    pigment: 'turquoise',
    d: 'M14.8 15.9L35.1 4.2C39.3 18 50 24.4 50 37.2L50 62.8C50 75.6 39.3 82 35.1 95.8L14.8 84.1C20.2 71.3 30.8 64.9 30.8 50C30.8 35.1 20.2 28.7 14.8 15.9Z',
  },
  // Right band
  {
    pigment: 'ochre',
    d: 'M85.2 15.9L64.9 4.2C60.7 18 50 24.4 50 37.2L50 62.8C50 75.6 60.7 82 64.9 95.8L85.2 84.1C79.8 71.3 69.2 64.9 69.2 50C69.2 35.1 79.8 28.7 85.2 15.9Z',
  },
  // Hems
  { d: 'M19.6 24.4L39.3 13.2M19.6 75.6L39.3 86.8M80.4 24.4L60.7 13.2M80.4 75.6L60.7 86.8' },
  // Eye
  ...liddedEye(50, 50, 13.9, 'red'),
];
