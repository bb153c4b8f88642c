import { circle, type Drawing } from '../drawing';

/** Death: a fleshless skull whose eye is still open. */
export const MIQUIZTLI: Drawing = [
  // Jaw
  {
    pigment: 'bone',
    d: 'M20.2 74.4L53.2 74.4L59.4 53.7L73.8 53.7C75.9 66.1 73.8 76.4 67.7 82.6C61.5 88.8 38.8 88.8 25.4 88.8C19.2 88.8 17.1 80.5 20.2 74.4Z',
  },
  // Teeth
  { pigment: 'bone', d: 'M17.1 59.9L54.3 59.9L54.3 77.4L19.2 77.4Z' },
  { d: 'M18.2 69.2L54.3 69.2M26.4 61L26.4 77.4M35.7 61L35.7 77.4M45 61L45 77.4' },
  // Skull
  {
    pigment: 'bone',
    d: 'M20.2 31.1C22.3 14.6 36.7 5.3 55.3 5.3C75.9 5.3 90.3 18.7 90.3 37.2C90.3 51.7 82.1 61 69.7 62C63.5 55.8 56.3 56.8 54.3 61L15.1 61C13 55.8 15.1 52.7 20.2 50.6C25.4 47.5 22.3 41.4 12 43.4Z',
  },
  // Gum
  {
    pigment: 'red',
    d: 'M16.1 55.8C28.5 55.8 40.9 55.8 53.2 55.8C57.3 55.8 57.3 62 53.2 62C40.9 62 28.5 62 16.1 62C12 62 12 55.8 16.1 55.8Z',
  },
  // Eye socket
  { pigment: 'red', d: circle(42.9, 33.1, 14.4) },
  // Eye
  { pigment: 'bone', d: circle(42.9, 33.1, 8.2) },
  { pigment: 'soot', d: circle(42.9, 33.1, 2.6) },
  // Marks of bare bone
  { pigment: 'ochre', d: circle(67.7, 19.7, 4.1) },
  { pigment: 'ochre', d: circle(79, 34.1, 4.1) },
  // Ear spool
  { pigment: 'ochre', d: circle(72.8, 58.9, 10.3) },
  { pigment: 'red', d: circle(72.8, 58.9, 4.1) },
];
