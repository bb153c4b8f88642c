import Svg, { Circle, G, Path } from 'react-native-svg';

import { pathPoint, pointAt } from '../../lib/dial';
import { fillOf, liddedEye, OUTLINE, PIGMENTS } from '../../lib/glyphs/drawing';
import { ASPECT_IDS, ASPECTS } from '../../lib/practice/aspects';
import type { Star } from '../../lib/practice/star';
import { range } from '../../lib/range';
import { LINE_WIDTH, NIGHT } from '../../lib/theme';

const BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
/** At full size. An arm's length is measured from the edge of the hub. */
const HUB_RADIUS = 38;
const LONGEST_ARM = 100;
const HALOS = [1.5, 2.1, 2.8];
const FAR_STARS = 70;
/** The golden angle scatters points evenly, without a pattern that the eye picks out. */
const GOLDEN_ANGLE = 137.508;

function FarStars() {
  return range(FAR_STARS).map((index) => {
    const { x, y } = pointAt(28 * Math.sqrt(index + 6), index * GOLDEN_ANGLE);
    const radius = 0.6 + (index % 3) * 0.35;
    return <Circle key={index} cx={x} cy={y} r={radius} fill={NIGHT.starlight} opacity={0.4} />;
  });
}

/** A kite from the centre, widest at `shoulder` and ending at `tip`. */
function rayPath(bearing: number, shoulder: number, tip: number): string {
  const corners = [
    pathPoint(shoulder, bearing - 45),
    pathPoint(tip, bearing),
    pathPoint(shoulder, bearing + 45),
  ];
  return `M0 0L${corners.join('L')}Z`;
}

function Light({ hub }: { hub: number }) {
  const rays = Object.values(BEARINGS).map((bearing) =>
    rayPath(bearing + 45, hub * 0.6, hub * 1.45),
  );
  return (
    <>
      {HALOS.map((reach) => (
        <Circle key={reach} r={hub * reach} fill={NIGHT.starlight} opacity={0.05} />
      ))}
      <Path d={rays.join('')} fill={PIGMENTS.ochre} />
    </>
  );
}

function Eye({ hub }: { hub: number }) {
  return (
    <G stroke={OUTLINE} strokeWidth={LINE_WIDTH}>
      <Circle r={hub * 0.74} fill={PIGMENTS.ochre} />
      {liddedEye(0, 0, hub * 0.52, 'turquoise').map((shape) => (
        <Path key={shape.d} d={shape.d} fill={fillOf(shape)} />
      ))}
    </G>
  );
}

export function StarFigure({ star }: { star: Star }) {
  const isEmpty = star.daysPractised === 0;
  const hub = HUB_RADIUS * Math.sqrt(star.size);

  return (
    <Svg width="100%" height="100%" viewBox="-180 -180 360 360">
      <FarStars />
      {!isEmpty && <Light hub={hub} />}
      <G stroke={NIGHT.starlight} strokeWidth={LINE_WIDTH} strokeLinejoin="round">
        {ASPECT_IDS.map((aspect) => {
          const { direction, colour } = ASPECTS[aspect];
          const length = LONGEST_ARM * star.size * (isEmpty ? 1 : star.arms[aspect]);
          const fill = isEmpty ? 'none' : NIGHT.arms[colour];
          return (
            <Path key={aspect} d={rayPath(BEARINGS[direction], hub, hub + length)} fill={fill} />
          );
        })}
      </G>
      {!isEmpty && <Eye hub={hub} />}
    </Svg>
  );
}
