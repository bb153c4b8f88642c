import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { AMATE, SPACE } from '../../lib/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text style={styles.label}>{label}</Text>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ true: colors.turquoise, false: colors.muted }}
          ios_backgroundColor={colors.muted}
          thumbColor={AMATE.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
