import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { useApp } from '../../hooks/app-context';
import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { Medallion } from '../glyph/medallion';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const OLLIN = 16;

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const colors = useColors();
  const { store } = useApp();

  async function restart() {
    await store.getState().launch();
    await retry();
  }

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <Medallion signIndex={OLLIN} />
      <Text variant="title" role="heading" centred>
        Something went wrong
      </Text>
      <Text centred>What you have saved is still on this phone.</Text>
      <Button label="Restart Citlali" kind="main" onPress={restart} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2 * SPACE.xl,
  },
});
