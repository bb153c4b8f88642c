import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { RADIUS, SPACE } from '../../lib/theme';
import { Button } from './button';
import { Text } from './text';

interface NoticeProps {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says what went wrong and, where there is one, offers the way on. */
export function Notice({ message, action }: NoticeProps) {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.blush }]}>
      <Text role="alert">{message}</Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function UnreadableNotice({ what, onRetry }: { what: string; onRetry(): void }) {
  return (
    <Notice
      message={`Citlali could not read ${what}. Nothing will be saved over it. To go on without it, use Settings to export a backup, delete your data and import the backup.`}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, gap: SPACE.md, borderRadius: RADIUS },
});
