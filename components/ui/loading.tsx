import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { Text } from './text';

export function Loading({ label }: { label: string }) {
  const colors = useColors();
  useAnnouncement(label);
  return (
    <View style={styles.loading}>
      <ActivityIndicator color={colors.muted} aria-hidden />
      <Text variant="gloss" color="muted" centred>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
});
