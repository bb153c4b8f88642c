import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { circle } from '../../lib/glyphs/drawing';

const ICON_GRID = 24;
const ICON_STROKE = 1.75;

const ICON_LINES = {
  today: [
    circle(12, 12, 4.75),
    circle(12, 12, 0.9),
    'M9.75 4.5L12 1.75L14.25 4.5M19.5 9.75L22.25 12L19.5 14.25',
    'M14.25 19.5L12 22.25L9.75 19.5M4.5 14.25L1.75 12L4.5 9.75',
    'M5 5L6.5 6.5M19 5L17.5 6.5M19 19L17.5 17.5M5 19L6.5 17.5',
  ],
  star: [
    'M12 1.75L15.25 8.75L22.25 12L15.25 15.25L12 22.25L8.75 15.25L1.75 12L8.75 8.75Z',
    circle(12, 12, 0.9),
  ],
  ask: [
    'M2.5 20.5C4.5 17 3.75 14 4.5 10.5C5.5 6 9 3.5 13.25 3.5C18 3.5 21.5 6.75 21.5 11.25',
    'C21.5 15.25 18.75 17.75 15.25 17.75C12.25 17.75 10 15.75 10 13',
    'M2.5 20.5C7.5 20 9.75 17 10 13C10.25 10.25 11.75 8.5 14 8.5C17.5 8.5 18 13.25 14.75 13.25',
  ],
  settings: [
    'M3 7H6.5M12 7H21M6.5 4.25H12V9.75H6.5Z',
    'M3 17H12M17.5 17H21M12 14.25H17.5V19.75H12Z',
  ],
  'chevron-left': ['M15 5L8 12L15 19'],
  'chevron-right': ['M9 5L16 12L9 19'],
  close: ['M5.5 5.5L18.5 18.5M18.5 5.5L5.5 18.5'],
  calendar: ['M3.5 5.5H20.5V20.5H3.5ZM3.5 10H20.5M8 3V6.5M16 3V6.5', 'M13.5 13.5H17V17H13.5Z'],
  send: ['M12 3L20 20.5L12 16.5L4 20.5ZM12 16.5V11.5'],
  plus: ['M12 4.5V19.5M4.5 12H19.5'],
  history: ['M4.25 8.5A8.75 8.75 0 1 1 3.75 14M3.5 3.75V8.5H8.25', 'M12 7.75V12.75H16'],
  trash: ['M3.5 7H20.5M9 7V3.5H15V7', 'M5.5 7L6.75 20.5H17.25L18.5 7M10 11V16.5M14 11V16.5'],
  check: ['M4.5 12.5L9.5 17.5L19.5 6.5'],
};

export type IconName = keyof typeof ICON_LINES;

interface IconProps {
  name: IconName;
  color: ColorValue;
  size?: number;
}

/** Decorative: the control that holds an icon carries the label. */
export function Icon({ name, color, size = 24 }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${ICON_GRID} ${ICON_GRID}`} aria-hidden>
      <Path
        d={ICON_LINES[name].join('')}
        fill="none"
        stroke={color}
        strokeWidth={ICON_STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
