import { circle, type Drawing, liddedEye } from '../drawing';

/** Monkey: a bare red face under a forward crest, with a shell ear pendant. */
export const OZOMATLI: Drawing = [
  // Crest and fur
  {
    pigment: 'clay',
    d: 'M31.6 31.8C25.3 27.6 21.1 21.3 20 14L31.6 18.2L30.5 5.6L42.1 14L45.2 1.4L53.6 12.9L61 3.5L65.2 16.1L74.6 10.8L75.7 22.4C86.2 30.8 90.4 42.3 88.3 54.9C86.2 73.8 71.5 86.4 52.6 85.4Z',
  },
  // Face
  {
    pigment: 'red',
    d: 'M26.3 48.6C23.2 36 31.6 26.6 44.2 26.6C58.9 26.6 65.2 38.1 62 48.6C61 52.8 61 54.9 63.1 59.1C67.3 71.7 58.9 84.3 44.2 84.3Z',
  },
  // Muzzle
  {
    pigment: 'bone',
    d: 'M26.3 48.6C19 46.5 13.7 50.7 14.8 57C6.4 61.2 5.3 69.6 9.5 72.8C8.5 81.2 16.9 86.4 29.5 86.4C44.2 86.4 51.5 80.1 50.5 69.6C49.4 59.1 35.8 58.1 26.3 48.6Z',
  },
  // Mouth
  { d: 'M9.5 72.8C19 73.8 31.6 73.8 40 69.6' },
  // Nostril
  { d: 'M20 56Q23.2 53.9 24.2 58.1' },
  // Eye
  ...liddedEye(44.2, 42.3, 8.9, 'bone'),
  // Pendant
  {
    pigment: 'bone',
    d: 'M77.8 61.2C71.5 69.6 69.4 75.9 70.4 81.2C72.5 89.6 84.1 89.6 86.2 81.2C87.2 75.9 84.1 69.6 77.8 61.2Z',
  },
  { d: 'M78.3 74.9L78.3 81.2' },
  // Ear
  { pigment: 'red', d: circle(76.7, 53.9, 8.4) },
  { pigment: 'bone', d: circle(76.7, 53.9, 3.1) },
];
