import { circle, type Drawing } from '../drawing';

/** Water: a curling wave whose streams end in shells and beads. */
export const ATL: Drawing = [
  // Streams
  {
    pigment: 'turquoise',
    d: 'M22.7 60.1C14.3 55.9 10.1 49.6 9 41.2C16.4 45.4 20.6 45.4 24.8 45.4C20.6 39.1 20.6 30.7 23.7 22.3C29 30.7 33.2 32.8 38.4 33.8C39.5 26.5 43.7 19.1 50 13.9C56.3 19.1 60.5 26.5 61.6 33.8C66.8 32.8 71 30.7 76.3 22.3C79.4 30.7 79.4 39.1 75.2 45.4C79.4 45.4 83.6 45.4 91 41.2C89.9 49.6 85.7 55.9 77.3 60.1L77.3 85.3L22.7 85.3Z',
  },
  // Eddy
  {
    d: 'M29 70.6C29 53.8 37.4 44.3 51.1 44.3C61.6 44.3 67.9 50.6 67.9 59C67.9 66.4 61.6 71.7 54.2 71.7C46.8 71.7 42.6 67.4 42.6 62.2C42.6 53.8 56.3 52.7 56.3 61.1',
  },
  // Beads
  { pigment: 'bone', d: circle(9, 38, 6.3) },
  { pigment: 'bone', d: circle(50, 11.8, 6.3) },
  { pigment: 'bone', d: circle(91, 38, 6.3) },
  { pigment: 'bone', d: circle(22.7, 20.2, 5.3) },
  { pigment: 'bone', d: circle(77.3, 20.2, 5.3) },
  { pigment: 'soot', d: circle(9, 38, 0.8) },
  { pigment: 'soot', d: circle(50, 11.8, 0.8) },
  { pigment: 'soot', d: circle(91, 38, 0.8) },
  // Basin
  {
    pigment: 'ochre',
    d: 'M8 60.1L25.8 60.1L25.8 72.7C25.8 79 29 82.2 35.3 82.2L64.7 82.2C71 82.2 74.2 79 74.2 72.7L74.2 60.1L92 60.1L92 69.5L84.7 69.5L84.7 74.8C84.7 86.4 77.3 93.7 66.8 93.7L33.2 93.7C22.7 93.7 15.3 86.4 15.3 74.8L15.3 69.5L8 69.5Z',
  },
];
