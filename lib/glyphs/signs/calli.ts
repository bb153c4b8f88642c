import { type Drawing } from '../drawing';

/** House: a thatched temple with stepped battlements and a red door frame. */
export const CALLI: Drawing = [
  // Walls
  { pigment: 'bone', d: 'M24.9 41.4L75.1 41.4L75.1 75.5L24.9 75.5Z' },
  // Doorway
  { pigment: 'soot', d: 'M42 53.4L58 53.4L58 74.5L42 74.5Z' },
  // Door posts
  {
    pigment: 'red',
    d: 'M33.9 53.4L42 53.4L42 74.5L33.9 74.5ZM66.1 53.4L58 53.4L58 74.5L66.1 74.5Z',
  },
  // Lintel
  { pigment: 'red', d: 'M29.9 48.4L70.1 48.4L70.1 56.4L29.9 56.4Z' },
  // Battlements
  {
    pigment: 'bone',
    d: 'M25.9 14.3L25.9 9.2L29.9 9.2L29.9 4.2L35.9 4.2L35.9 9.2L40 9.2L40 14.3ZM43 14.3L43 9.2L47 9.2L47 4.2L53 4.2L53 9.2L57 9.2L57 14.3ZM60 14.3L60 9.2L64.1 9.2L64.1 4.2L70.1 4.2L70.1 9.2L74.1 9.2L74.1 14.3Z',
  },
  // Thatch
  { pigment: 'ochre', d: 'M25.9 19.3L74.1 19.3L84.1 43.4L15.9 43.4Z' },
  // Straws
  {
    d: 'M50 34.3L50 43.4M43.7 34.3L43.2 43.4M37.4 34.3L36.3 43.4M31.3 34.3L29.5 43.4M25.5 34.3L22.7 43.4M47 24.3L46.8 29.3M41 24.3L40.3 29.3M34.9 24.3L33.8 29.3M29.2 24.3L27.6 29.3M56.3 34.3L56.8 43.4M62.6 34.3L63.7 43.4M68.7 34.3L70.5 43.4M74.5 34.3L77.3 43.4M53 24.3L53.2 29.3M59 24.3L59.7 29.3M65.1 24.3L66.2 29.3M70.8 24.3L72.4 29.3',
  },
  // Ridge
  { pigment: 'red', d: 'M23.9 13.3L76.1 13.3L76.1 19.8L23.9 19.8Z' },
  // Platform
  { pigment: 'ochre', d: 'M20.9 72.5L79.1 72.5L79.1 79.5L20.9 79.5Z' },
  { pigment: 'ochre', d: 'M15.9 79.5L84.1 79.5L84.1 86.5L15.9 86.5Z' },
  // Steps
  { pigment: 'bone', d: 'M39 72.5L61 72.5L61 86.5L39 86.5Z' },
  { d: 'M39 77.2L61 77.2M39 81.8L61 81.8' },
];
