import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { SIGN_COUNT } from '../../lib/calendar/pair';
import { PIGMENTS } from '../../lib/glyphs/drawing';
import { range } from '../../lib/range';
import { RADIUS, SPACE } from '../../lib/theme';
import { Glyph } from './glyph';

const SHORT_SCREEN = 700;

/** The twenty signs in red-ruled cells, like a page of a codex. */
export function SignTable() {
  const colors = useColors();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const cell = { backgroundColor: colors.surface, paddingVertical: isShort ? SPACE.xs : SPACE.md };
  return (
    <View accessible role="img" aria-label="The twenty day signs" style={styles.table}>
      {range(SIGN_COUNT).map((signIndex) => (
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
    gap: 1.5,
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: PIGMENTS.red,
  },
  // Five to a row.
  cell: { flexBasis: '18%', flexGrow: 1, alignItems: 'center' },
});
