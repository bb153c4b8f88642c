/** The side of the square that every glyph is drawn on. */
export const GLYPH_GRID = 100;

/** In grid units, so the line grows with the glyph. Its joins and ends are round. */
export const GLYPH_STROKE = 2.2;

export const OUTLINE = '#221A14';

/** The same in both themes, as paint would be. */
export const PIGMENTS = {
  red: '#C9402D',
  turquoise: '#35A7A0',
  ochre: '#E5A82E',
  green: '#6C9F48',
  bone: '#FBF1DA',
  clay: '#BC7A43',
  ash: '#B4AA9E',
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

function halfDisc(x: number, y: number, radius: number, half: 'upper' | 'lower'): string {
  const sweep = half === 'upper' ? 1 : 0;
  return `M${x} ${y}m${-radius} 0a${radius} ${radius} 0 0 ${sweep} ${2 * radius} 0Z`;
}

/** The half-closed eye of the codices, which is also their sign for a star. */
export function liddedEye(x: number, y: number, radius: number, lid: Pigment): Drawing {
  return [
    { d: halfDisc(x, y, radius, 'lower'), pigment: 'bone' },
    { d: halfDisc(x, y, radius / 3, 'lower'), pigment: 'soot' },
    { d: halfDisc(x, y, radius, 'upper'), pigment: lid },
  ];
}
