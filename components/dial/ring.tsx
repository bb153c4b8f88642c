import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useColors } from '../../hooks/use-colors';
import { useRingTurn } from '../../hooks/use-dial-motion';
import { pathPoint, pointAt } from '../../lib/dial';
import { range } from '../../lib/range';
import { TOUCH_TARGET } from '../../lib/theme';
import { DialLayer } from './dial-face';
import { DIAL_GRID, type RingShape } from './geometry';

export interface CellProps {
  index: number;
  /** Points on the screen to one unit of the dial's grid. */
  scale: number;
}

interface CellsProps {
  shape: RingShape;
  scale: number;
  Cell: ComponentType<CellProps>;
}

/** Knows nothing of the date, so turning the ring never renders it again. */
const Cells = memo(function Cells({ shape: { count, inner, outer }, scale, Cell }: CellsProps) {
  const colors = useColors();
  // Anticlockwise, as on the Sun Stone.
  const angleOf = (index: number) => (-360 * index) / count;
  const dividers = range(count).map((index) => {
    const angle = angleOf(index + 0.5);
    return `M${pathPoint(inner, angle)}L${pathPoint(outer, angle)}`;
  });

  function placeOf(index: number) {
    const { x, y } = pointAt((inner + outer) / 2, angleOf(index));
    return {
      left: (DIAL_GRID / 2 + x) * scale - TOUCH_TARGET / 2,
      top: (DIAL_GRID / 2 + y) * scale - TOUCH_TARGET / 2,
      transform: [{ rotate: `${angleOf(index)}deg` }],
    };
  }

  return (
    <>
      <DialLayer>
        <Path d={dividers.join('')} stroke={colors.outline} strokeWidth={0.75} />
      </DialLayer>
      {range(count).map((index) => (
        <View key={index} style={[styles.cell, placeOf(index)]}>
          <Cell index={index} scale={scale} />
        </View>
      ))}
    </>
  );
});

export function Ring({ indexOnTop, ...cells }: CellsProps & { indexOnTop: number }) {
  const turn = useRingTurn(indexOnTop, cells.shape.count);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turn]} pointerEvents="box-none">
      <Cells {...cells} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
