import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/app-context';
import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { Text } from '../ui/text';

export function OfflineBanner() {
  const colors = useColors();
  const { online } = useStore(useStores().connection);
  if (online) return null;
  return (
    <Text
      role="alert"
      variant="caption"
      color="background"
      centred
      style={[styles.banner, { backgroundColor: colors.ink }]}
    >
      You’re offline — questions need a connection.
    </Text>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACE.sm } });
