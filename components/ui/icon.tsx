import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { circle } from '../../lib/glyphs/drawing';

const ICON_GRID = 24;
const ICON_STROKE = 1.75;

const ICON_LINES = {
  today: [
    circle(12, 12, 6.5),
    circle(12, 12, 2.25),
    'M9.25 6L12 1.75L14.75 6M18 9.25L22.25 12L18 14.75M14.75 18L12 22.25L9.25 18M6 14.75L1.75 12L6 9.25',
    'M5 5L7.25 7.25M19 5L16.75 7.25M19 19L16.75 16.75M5 19L7.25 16.75',
  ],
  star: [
    'M12 1.75L15.25 8.75L22.25 12L15.25 15.25L12 22.25L8.75 15.25L1.75 12L8.75 8.75Z',
    circle(12, 12, 0.75),
  ],
  ask: [
    'M2.5 19.5H13.5C18.5 19.5 21.5 16 21.5 11.5C21.5 7 18.5 4 14.25 4C10.5 4 8 6.5 8 9.75C8 12.5 10 14.5 12.5 14.5C15 14.5 16.75 13 16.75 11C16.75 8.5 13.5 7.75 12.75 10',
    'M2.5 19.5C5 17.5 8 15 12.5 14.5',
  ],
  settings: [
    'M3 7H6.5M12 7H21M6.5 4.25H12V9.75H6.5Z',
    'M3 17H12M17.5 17H21M12 14.25H17.5V19.75H12Z',
  ],
  'chevron-left': ['M15 5L8 12L15 19'],
  'chevron-right': ['M9 5L16 12L9 19'],
  close: ['M5.5 5.5L18.5 18.5M18.5 5.5L5.5 18.5'],
  calendar: [
    'M3.5 5.5H20.5V20.5H3.5ZM3.5 10H20.5M8 3V6.5M16 3V6.5',
    circle(8, 15.25, 0.4),
    circle(12, 15.25, 0.4),
    circle(16, 15.25, 0.4),
  ],
  send: ['M12 3L20 12H15V20.5H9V12H4Z'],
  plus: ['M12 4.5V19.5M4.5 12H19.5'],
  history: ['M4.25 8.5A8.75 8.75 0 1 1 3.75 14M3.5 3.75V8.5H8.25', 'M12 7.75V12.75H16'],
  trash: ['M3.5 7H20.5M9 7V3.5H15V7', 'M5.75 7V17.5H8V20.5H16V17.5H18.25V7M10 11V16M14 11V16'],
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
