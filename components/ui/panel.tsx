import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { LINE_WIDTH, RADIUS, SPACE } from '../../lib/theme';

/** The look of a codex cell, shared by panels, fields and choices. */
export function useCellStyle() {
  const colors = useColors();
  return [styles.cell, { backgroundColor: colors.surface, borderColor: colors.outline }];
}

export function Panel({ style, ...props }: ViewProps) {
  return <View style={[useCellStyle(), styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  cell: { borderWidth: LINE_WIDTH, borderRadius: RADIUS },
  panel: { padding: SPACE.lg, gap: SPACE.sm },
});
