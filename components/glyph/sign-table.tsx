import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { SIGN_COUNT } from '../../lib/calendar/pair';
import { PIGMENTS } from '../../lib/glyphs/drawing';
import { range } from '../../lib/range';
import { RADIUS, SPACE } from '../../lib/theme';
import { Glyph } from './glyph';

const SHORT_SCREEN = 700;

/** Day signs in red-ruled cells, like a page of a codex. */
export function SignTable({ count = SIGN_COUNT }: { count?: number }) {
  const colors = useColors();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const cell = { backgroundColor: colors.surface, paddingVertical: isShort ? SPACE.xs : SPACE.md };
  return (
    <View aria-hidden style={styles.table}>
      {range(count).map((signIndex) => (
        <View key={signIndex} style={[styles.cell, cell]}>
          <Glyph signIndex={signIndex} size={isShort ? 48 : 54} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: PIGMENTS.red,
  },
  // Five to a row.
  cell: { flexBasis: '18%', flexGrow: 1, alignItems: 'center' },
});
