import { circle, type Drawing, liddedEye } from '../drawing';

/** Wind: the wind god in his beaked mask, bearded, under a pointed cap. */
export const EHECATL: Drawing = [
  // Beard
  {
    pigment: 'bone',
    d: 'M45.6 74.1L39.7 91.6L48.5 87.7L49.5 97.5L57.3 89.7L62.2 97.5L66.1 86.7L73.9 90.6L72.9 70.2Z',
  },
  // Cap
  { pigment: 'red', d: 'M51.4 31.2L74.8 7.8L86.5 39Z' },
  // Head
  { pigment: 'turquoise', d: 'M47.5 31.2L86.5 39C93.4 50.7 90.4 70.2 76.8 77L43.6 64.3Z' },
  // Headband
  {
    pigment: 'bone',
    d: 'M48.2 24.3C61.7 23.3 77 26.4 89.7 34.7C94 37.6 89.6 44.1 85.3 41.2C74.5 34.1 60.7 31.2 48.8 32.1C43.7 32.5 43.1 24.7 48.2 24.3Z',
  },
  // Teeth
  { pigment: 'bone', d: 'M16.3 60.4L55.3 60.4L55.3 72.1L16.3 72.1Z' },
  { d: 'M25.1 60.4L25.1 72.1M33.9 60.4L33.9 72.1M42.7 60.4L42.7 72.1' },
  // Beaked mask
  {
    pigment: 'red',
    d: 'M5.6 50.7C16.3 52.6 24.1 52.6 30 50.7C24.1 42.9 30 35.1 37.8 37C45.6 39 43.6 50.7 51.4 54.6C57.3 57.5 67 54.6 72.9 60.4C78.7 68.2 73.9 81.9 61.2 81.9C49.5 81.9 43.6 78 31.9 78L10.5 78.9L8.5 70.2L49.5 70.2C55.3 70.2 55.3 62.4 49.5 62.4L6.6 62.4Z',
  },
  // Nostril
  { d: 'M30 50.7C37.8 51.6 39.7 44.8 34.9 43.8' },
  // Eye
  ...liddedEye(60.2, 43.8, 7.8, 'red'),
  // Ear spool
  { pigment: 'bone', d: circle(83.6, 64.3, 8.8) },
  { pigment: 'red', d: circle(83.6, 64.3, 3.4) },
];
