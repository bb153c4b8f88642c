import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../../hooks/use-colors';
import { pathPoint } from '../../lib/dial';
import { OUTLINE, PIGMENTS } from '../../lib/glyphs/drawing';
import { range } from '../../lib/range';
import { LINE_WIDTH } from '../../lib/theme';
import { DIAL_VIEW_BOX, NUMBER_RING, RIM_RADIUS, SIGN_RING, topCellPath } from './geometry';

const RIM_TEETH = 80;

/** One drawn layer of the dial. Touches pass through it. */
export function DialLayer({ children }: { children: ReactNode }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

function rimTooth(index: number): string {
  const at = (radius: number, part: number) =>
    pathPoint(radius, ((index + part) * 360) / RIM_TEETH);
  return `M${at(SIGN_RING.outer, 0)}L${at(RIM_RADIUS, 0.5)}L${at(SIGN_RING.outer, 1)}Z`;
}

/** The fixed ground that the rings turn on. */
export const DialFace = memo(function DialFace() {
  const colors = useColors();
  return (
    <DialLayer>
      <G stroke={colors.outline} strokeWidth={LINE_WIDTH}>
        <Circle r={RIM_RADIUS} fill={PIGMENTS.ochre} stroke={OUTLINE} />
        <Path d={range(RIM_TEETH).map(rimTooth).join('')} fill={PIGMENTS.red} stroke="none" />
        <Circle r={SIGN_RING.outer} fill={colors.surface} stroke={OUTLINE} />
        <Circle r={NUMBER_RING.outer} fill={colors.tint} />
        <Circle r={NUMBER_RING.inner} fill={colors.surface} />
      </G>
      <Path
        d={topCellPath(SIGN_RING) + topCellPath(NUMBER_RING)}
        fill={colors.cochineal}
        opacity={0.18}
      />
    </DialLayer>
  );
});

/** The fixed marker that both rings turn under. */
export const DialMarker = memo(function DialMarker() {
  const colors = useColors();
  return (
    <DialLayer>
      <G stroke={colors.cochineal} strokeWidth={3} strokeLinejoin="round">
        <Path d={topCellPath(SIGN_RING) + topCellPath(NUMBER_RING)} fill="none" />
        <Path
          d={`M-11 ${-RIM_RADIUS - 1}h22l-11 13Z`}
          fill={colors.cochineal}
          stroke={OUTLINE}
          strokeWidth={LINE_WIDTH}
        />
      </G>
    </DialLayer>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
