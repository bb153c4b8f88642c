import { circle, type Drawing, liddedEye } from '../drawing';

/** Movement: two bands crossed round an eye. */
export const OLLIN: Drawing = [
  // Side loops
  {
    pigment: 'ochre',
    d: 'M39.5 35.3L24.8 35.3C4.9 35.3 4.9 64.7 24.8 64.7L39.5 64.7ZM60.5 35.3L75.2 35.3C95.1 35.3 95.1 64.7 75.2 64.7L60.5 64.7Z',
  },
  { pigment: 'red', d: circle(23.8, 50, 4.7) },
  { pigment: 'turquoise', d: circle(76.2, 50, 4.7) },
  // Left band
  {
    pigment: 'turquoise',
    d: 'M15.4 15.4L36.4 4.9C39.5 18.5 50 24.8 50 37.4L50 62.6C50 75.2 39.5 81.5 36.4 95.2L15.4 84.7C20.6 71 31.1 64.7 31.1 50C31.1 35.3 20.6 29 15.4 15.4Z',
  },
  // Right band
  {
    pigment: 'red',
    d: 'M84.6 15.4L63.6 4.9C60.5 18.5 50 24.8 50 37.4L50 62.6C50 75.2 60.5 81.5 63.6 95.2L84.6 84.7C79.4 71 68.9 64.7 68.9 50C68.9 35.3 79.4 29 84.6 15.4Z',
  },
  // Hems
  {
    pigment: 'ochre',
    d: 'M15.4 15.4L36.4 4.9Q37.4 9.1 39.5 12.7L19 23Q16.9 19.6 15.4 15.4ZM15.4 84.7L36.4 95.2Q37.4 91 39.5 87.3L19 77Q16.9 80.5 15.4 84.7ZM84.6 15.4L63.6 4.9Q62.6 9.1 60.5 12.7L81 23Q83.1 19.6 84.6 15.4ZM84.6 84.7L63.6 95.2Q62.6 91 60.5 87.3L81 77Q83.1 80.5 84.6 84.7Z',
  },
  // Hub
  { pigment: 'ochre', d: circle(50, 50, 17.3) },
  // Eye
  ...liddedEye(50, 48.4, 12.6, 'red'),
];
