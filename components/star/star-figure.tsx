import Svg, { Circle, G, Path } from 'react-native-svg';

import { pathPoint, pointAt } from '../../lib/dial';
import { OUTLINE, PIGMENTS } from '../../lib/glyphs/drawing';
import { ASPECT_IDS, ASPECTS, type Aspect } from '../../lib/practice/aspects';
import type { Star } from '../../lib/practice/star';
import { range } from '../../lib/range';
import { NIGHT } from '../../lib/theme';

const BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
/** At full size. An arm's length is measured from the edge of the hub. */
const HUB_RADIUS = 30;
const LONGEST_ARM = 106;
const FAR_STARS = 70;
/** The golden angle scatters points evenly, without a pattern that the eye picks out. */
const GOLDEN_ANGLE = 137.508;

function FarStars() {
  return range(FAR_STARS).map((index) => {
    const { x, y } = pointAt(28 * Math.sqrt(index + 6), index * GOLDEN_ANGLE);
    return (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={0.6 + (index % 3) * 0.35}
        fill={NIGHT.starlight}
        opacity={0.45}
      />
    );
  });
}

function armPath(bearing: number, hub: number, length: number): string {
  const tip = pathPoint(hub + length, bearing);
  return `M0 0L${pathPoint(hub, bearing - 45)}L${tip}L${pathPoint(hub, bearing + 45)}Z`;
}

export function StarFigure({ star, onPick }: { star: Star; onPick(aspect: Aspect): void }) {
  const isEmpty = star.daysPractised === 0;
  const hub = HUB_RADIUS * (isEmpty ? 1 : Math.sqrt(star.size));

  return (
    <Svg width="100%" height="100%" viewBox="-180 -180 360 360">
      <FarStars />
      <Circle
        r={HUB_RADIUS + LONGEST_ARM}
        fill="none"
        stroke={PIGMENTS.ochre}
        strokeDasharray="1 6"
        strokeLinecap="round"
        opacity={0.7}
      />
      <G stroke={NIGHT.starlight} strokeWidth={1.5} strokeLinejoin="round">
        {ASPECT_IDS.map((aspect) => {
          const { direction, colour } = ASPECTS[aspect];
          const length = LONGEST_ARM * star.size * (isEmpty ? 1 : star.arms[aspect]);
          return (
            <Path
              key={aspect}
              d={armPath(BEARINGS[direction], hub, length)}
              fill={isEmpty ? 'transparent' : NIGHT.arms[colour]}
              onPress={() => onPick(aspect)}
            />
          );
        })}
      </G>
      {!isEmpty && (
        <G stroke={OUTLINE} strokeWidth={1.5}>
          <Circle r={hub * 0.6} fill={PIGMENTS.ochre} />
          <Circle r={hub * 0.28} fill={PIGMENTS.turquoise} />
        </G>
      )}
    </Svg>
  );
}
