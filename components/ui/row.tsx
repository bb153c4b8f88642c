import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  detail?: string;
  picture?: ReactNode;
  onPress(): void;
}

/** A line of a list that leads to another screen. */
export function Row({ title, detail, picture, onPress }: RowProps) {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, useRuleStyle()]}>
      {picture}
      <View style={styles.words}>
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color={colors.muted} size={18} />
    </Touchable>
  );
}

/** The faint line under a row. */
export function useRuleStyle() {
  return { borderBottomWidth: 1, borderBottomColor: useColors().rule };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1 },
});
