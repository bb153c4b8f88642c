import { Circle } from 'react-native-svg';

import { pointAt } from '../../lib/dial';
import { OUTLINE, PIGMENTS } from '../../lib/glyphs/drawing';
import { range } from '../../lib/range';
import { LINE_WIDTH } from '../../lib/theme';
import { DialLayer } from './dial-face';

const ARC_RADIUS = 78;
const DEGREES_APART = 11.5;

/** The day's number as a row of dots, curving under the glyph. */
export function NumberDots({ number }: { number: number }) {
  return (
    <DialLayer>
      {range(number).map((dot) => {
        const { x, y } = pointAt(ARC_RADIUS, 180 + (dot - (number - 1) / 2) * DEGREES_APART);
        return (
          <Circle
            key={dot}
            cx={x}
            cy={y}
            r={6}
            fill={PIGMENTS.turquoise}
            stroke={OUTLINE}
            strokeWidth={LINE_WIDTH}
          />
        );
      })}
    </DialLayer>
  );
}
