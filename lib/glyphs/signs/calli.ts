import { type Drawing } from '../drawing';

/** House: a temple with a thatched roof and a red door frame, on a stepped platform. */
export const CALLI: Drawing = [
  // Walls
  { pigment: 'bone', d: 'M22.3 41.1L77.7 41.1L77.7 78L22.3 78Z' },
  // Doorway
  { pigment: 'soot', d: 'M41.8 55.5L58.2 55.5L58.2 77L41.8 77Z' },
  // Door posts
  {
    pigment: 'red',
    d: 'M32.6 55.5L41.8 55.5L41.8 77L32.6 77ZM67.4 55.5L58.2 55.5L58.2 77L67.4 77Z',
  },
  // Lintel
  { pigment: 'red', d: 'M28.5 48.3L71.5 48.3L71.5 57.5L28.5 57.5Z' },
  // Thatch
  {
    pigment: 'ochre',
    d: 'M28.5 14.4L71.5 14.4C72.6 24.7 77.7 31.9 85.9 37L85.9 43.1L14.1 43.1L14.1 37C22.3 31.9 27.4 24.7 28.5 14.4Z',
  },
  // Straws
  {
    d: 'M14.1 37L85.9 37M50 24.7L50 37M40.8 24.7Q39.7 31.9 38.7 37M32.6 27.7Q30.5 32.9 27.4 37M59.2 24.7Q60.3 31.9 61.3 37M67.4 27.7Q69.5 32.9 72.6 37',
  },
  // Ridge
  { pigment: 'red', d: 'M24.3 8.3L75.7 8.3L75.7 16.5L24.3 16.5Z' },
  // Platform
  { pigment: 'ochre', d: 'M18.2 76L81.8 76L81.8 87.3L18.2 87.3Z' },
  // Steps
  { pigment: 'bone', d: 'M37.7 76L62.3 76L62.3 91.4L37.7 91.4Z' },
  { d: 'M37.7 81.1L62.3 81.1M37.7 86.2L62.3 86.2' },
];
