import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/app-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { Text } from '../ui/text';

const OFFLINE = 'You’re offline — questions need a connection.';

export function OfflineBanner() {
  const colors = useColors();
  const { online } = useStore(useStores().connection);
  useAnnouncement(online ? null : OFFLINE);
  if (online) return null;
  return (
    <Text
      role="alert"
      variant="caption"
      color="background"
      centred
      style={[styles.banner, { backgroundColor: colors.ink }]}
    >
      {OFFLINE}
    </Text>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACE.sm } });
