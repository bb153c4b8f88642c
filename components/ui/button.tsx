import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { LINE_WIDTH, RADIUS, SPACE } from '../../lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
  main: { fill: 'cochineal', line: 'cochineal', text: 'background' },
  plain: { fill: 'surface', line: 'outline', text: 'ink' },
  danger: { fill: 'surface', line: 'cochineal', text: 'cochineal' },
} as const;

interface ButtonProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  onPress(): void;
}

export function Button({ label, kind = 'plain', icon, busy = false, onPress }: ButtonProps) {
  const colors = useColors();
  const { fill, line, text } = KINDS[kind];
  return (
    <Touchable
      // Without a label of its own, TalkBack would call the button just "busy".
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[line] }]}
    >
      {busy && <ActivityIndicator color={colors[text]} />}
      {icon && <Icon name={icon} color={colors[text]} size={20} />}
      <Text variant="label" color={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: LINE_WIDTH,
  },
  label: { flexShrink: 1 },
});
