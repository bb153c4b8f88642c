import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { RADIUS, SPACE } from '../../lib/theme';
import { Text } from './text';

interface OwnVoiceProps {
  label?: string;
  children: ReactNode;
}

/** Sets Citlali's own words apart from the record, under their name. */
export function OwnVoice({ label = 'Citlali’s reading', children }: OwnVoiceProps) {
  const colors = useColors();
  return (
    <View style={[styles.note, { backgroundColor: colors.tint }]}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS },
});
