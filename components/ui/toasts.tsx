import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useColors } from '../../hooks/use-colors';
import { RADIUS, SPACE } from '../../lib/theme';
import { Text } from './text';

const VISIBLE_MS = 6000;

export function Toasts() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const config: ToastConfig = {
    info: ({ text1, isVisible }) => (
      <View aria-hidden={!isVisible} style={[styles.toast, { backgroundColor: colors.ink }]}>
        <Text color="background">{text1}</Text>
      </View>
    ),
  };
  return (
    <Toast config={config} type="info" topOffset={top + SPACE.sm} visibilityTime={VISIBLE_MS} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
  },
});
