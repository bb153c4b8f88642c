/** The side of the square that every glyph is drawn on. */
export const GLYPH_GRID = 100;

/** In grid units, so the line grows with the glyph. Its joins and ends are round. */
export const GLYPH_STROKE = 1.9;

export const OUTLINE = '#221A14';

/** The same in both themes, as paint would be. */
export const PIGMENTS = {
  red: '#C43D2B',
  turquoise: '#36A39D',
  ochre: '#E2A632',
  green: '#739A4C',
  bone: '#FBF1DA',
  clay: '#BC7A43',
  ash: '#B5A998',
  /** For pupils and spots only: at a glyph's edge it would vanish on a dark ground. */
  soot: OUTLINE,
};

export type Pigment = keyof typeof PIGMENTS;

/** An outlined SVG path. Without a pigment it is a bare line. */
export interface Shape {
  d: string;
  pigment?: Pigment;
}

/** Shapes in painting order, from the back to the front. */
export type Drawing = readonly Shape[];

export function fillOf({ pigment }: Shape): string {
  return pigment ? PIGMENTS[pigment] : 'none';
}

export function circle(x: number, y: number, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 0 1`;
  return `M${x} ${y}m${-radius} 0${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0Z`;
}

/** A slice of a circle on a level chord. It hangs below, or stands above if `depth` is negative. */
function segment(x: number, y: number, halfWidth: number, depth: number): string {
  const radius = ((halfWidth ** 2 + depth ** 2) / Math.abs(2 * depth)).toFixed(2);
  const sweep = depth < 0 ? 1 : 0;
  return `M${x} ${y}m${-halfWidth} 0a${radius} ${radius} 0 0 ${sweep} ${2 * halfWidth} 0Z`;
}

/** The half-closed eye of the codices, which is also their sign for a star. */
export function liddedEye(x: number, y: number, halfWidth: number, lid: Pigment): Drawing {
  return [
    { pigment: 'bone', d: segment(x, y, halfWidth, 0.72 * halfWidth) },
    { pigment: 'soot', d: circle(x, y + 0.08 * halfWidth, 0.26 * halfWidth) },
    { pigment: lid, d: segment(x, y, halfWidth, -0.48 * halfWidth) },
  ];
}
