export const AMATE = {
  background: '#F6EEDD',
  surface: '#FFFAF0',
  ink: '#221A14',
  muted: '#6A5A4A',
  cochineal: '#A8281E',
  turquoise: '#0F6E6E',
  /** For ornament only: too pale for text. */
  ochre: '#C98A1B',
  /** The ground of Citlali's own notes, and of the dial's ring of numbers. */
  tint: '#F1E1BC',
  /** The ground of a notice that something went wrong. */
  blush: '#F4D9C8',
  /** The firm line round panels and controls. */
  outline: '#221A14',
  /** The faint line between rows. */
  rule: '#DCCDB0',
};

export type Colors = typeof AMATE;

export const OBSIDIAN: Colors = {
  background: '#14110F',
  surface: '#211C18',
  ink: '#F3E9D6',
  muted: '#B3A48F',
  cochineal: '#F0806C',
  turquoise: '#5CC8BF',
  ochre: '#E5B04A',
  tint: '#33291C',
  blush: '#3B211B',
  outline: '#85755F',
  rule: '#3A312A',
};

/** The star stands on the same night sky in both themes. */
export const NIGHT = {
  zenith: '#141B36',
  horizon: '#1F3A52',
  starlight: '#F3E9D6',
  arms: { red: '#C9402D', black: '#0C0A09', white: '#FFFAF0', blue: '#3B8FD0' },
};

export const FONTS = {
  regular: 'Alegreya_400Regular',
  italic: 'Alegreya_400Regular_Italic',
  bold: 'Alegreya_700Bold',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 20, xl: 32 };
export const RADIUS = 5;
export const LINE_WIDTH = 1.5;
export const TOUCH_TARGET = 44;
/** How far text may grow where more would break a word or crowd out a control. */
export const LIMITED_TEXT_SCALE = 1.4;
