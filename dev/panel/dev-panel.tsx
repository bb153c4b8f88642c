import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/ui/button';
import { TextField } from '../../components/ui/field';
import { useCellStyle } from '../../components/ui/panel';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useColors } from '../../hooks/use-colors';
import { isoDateSchema } from '../../lib/calendar/date';
import { RADIUS, SPACE } from '../../lib/theme';
import { SWITCH_POSITIONS, type Switches } from '../switches';
import type { Actions } from './actions';

function Group({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="overline" color="muted">
        {name}
      </Text>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

interface OptionProps {
  group: string;
  label: string;
  selected?: boolean;
  onPress(): void;
}

function Option({ group, label, selected, onPress }: OptionProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${group}: ${label}`}
      onPress={() => onPress()}
      style={[useCellStyle(), styles.option, selected && { backgroundColor: colors.ink }]}
    >
      <Text variant="caption" color={selected ? 'background' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DevPanel({ switches, actions }: { switches: Switches; actions: Actions }) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const current: Record<string, unknown> = useStore(switches);

  if (!open) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={SPACE.sm}
        onPress={() => setOpen(true)}
        style={[styles.handle, { backgroundColor: colors.turquoise }]}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.panel}
    >
      <Button label="Close the dev panel" kind="main" onPress={() => setOpen(false)} />
      <TextField
        label="Set the date"
        placeholder="YYYY-MM-DD"
        onChangeText={(text) => isoDateSchema.safeParse(text).success && actions.setDate(text)}
      />
      {Object.entries(actions.groups).map(([group, buttons]) => (
        <Group key={group} name={group}>
          {Object.entries(buttons).map(([label, act]) => (
            <Option key={label} group={group} label={label} onPress={act} />
          ))}
        </Group>
      ))}
      {Object.entries(SWITCH_POSITIONS).map(([name, positions]) => (
        <Group key={name} name={name}>
          {positions.map((position) => (
            <Option
              key={position}
              group={name}
              label={position}
              selected={current[name] === position}
              onPress={() => switches.setState({ [name]: position })}
            />
          ))}
        </Group>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '16%',
    width: 14,
    height: 48,
    borderTopLeftRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
  },
  panel: { paddingHorizontal: SPACE.lg, paddingVertical: 2 * SPACE.xl, gap: SPACE.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingTop: SPACE.xs },
  option: { paddingHorizontal: SPACE.md },
});
