import { circle, type Drawing, liddedEye } from '../drawing';

/** Rain: Tlaloc, the rain god, with his goggle eye, curled lip and fangs. */
export const QUIAHUITL: Drawing = [
  // Crown
  { pigment: 'bone', d: 'M31.1 20.6L33.1 6.7L43 14.6L53 1.7L62.9 14.6L72.9 6.7L74.9 20.6Z' },
  // Face
  {
    pigment: 'turquoise',
    d: 'M29.1 24.6L78.9 24.6L78.9 66.4C78.9 76.4 70.9 82.3 61 80.4L29.1 62.4Z',
  },
  // Fangs
  {
    pigment: 'bone',
    d: 'M25.1 67.4L34.1 67.4C34.1 79.4 33.1 87.3 27.1 93.3C26.1 85.3 25.1 77.4 25.1 67.4ZM34.1 67.4L43 67.4C43 79.4 42 87.3 36.1 93.3C35.1 85.3 34.1 77.4 34.1 67.4ZM43 67.4L52 67.4C52 79.4 51 87.3 45 93.3C44 85.3 43 77.4 43 67.4ZM52 67.4L61 67.4C61 79.4 60 87.3 54 93.3C53 85.3 52 77.4 52 67.4Z',
  },
  // Headband
  { pigment: 'red', d: 'M21.1 17.6L84.8 17.6L84.8 27.6L21.1 27.6Z' },
  // Curled lip
  {
    pigment: 'turquoise',
    d: 'M19.9 52.8C16.9 50.9 15.2 52.7 15.2 55.5C15.2 59.3 17.6 61.4 25.1 61.4C35.7 61.4 46.4 61.4 57 61.4C66.8 61.5 72.1 69.4 70.9 77C70 82.2 62.1 80.9 63 75.7C63.7 71.3 63.1 69.4 57 69.4C46.4 69.4 35.7 69.4 25.1 69.4C16.6 69.4 7.3 65.6 7.2 55.5C7.3 48.2 15.3 40.3 24.3 46.2C28.7 49.1 24.3 55.7 19.9 52.8Z',
  },
  // Goggle
  { pigment: 'turquoise', d: circle(48, 41.5, 17.9) },
  // Eye
  ...liddedEye(48, 41.5, 10.5, 'red'),
  // Ear pendant
  { pigment: 'red', d: 'M77.9 56.5L87.8 56.5L90.8 76.4L74.9 76.4Z' },
  // Ear spool
  { pigment: 'bone', d: circle(82.9, 50.5, 10) },
  { pigment: 'red', d: circle(82.9, 50.5, 4) },
];
