import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { useBirthPair } from '../../hooks/use-profile';
import { useToday } from '../../hooks/use-today';
import { pairForDate } from '../../lib/calendar/count';
import { pairName } from '../../lib/content/sign-names';
import { LIMITED_TEXT_SCALE, RADIUS, SPACE } from '../../lib/theme';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function AskHeader({ onNew }: { onNew(): void }) {
  const colors = useColors();
  const today = pairForDate(useToday());
  const birth = useBirthPair();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading" style={styles.title}>
          Ask
        </Text>
        <IconButton
          icon="history"
          label="Past conversations"
          onPress={() => router.navigate('/conversations')}
        />
        <IconButton icon="plus" label="New conversation" onPress={onNew} />
      </View>
      <View style={[styles.chip, { backgroundColor: colors.tint }]}>
        <Text variant="caption" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          Today: {pairName(today)}
          {birth && ` · Born: ${pairName(birth)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
  chip: {
    alignSelf: 'flex-start',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
});
