import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';

/** A band of warm light from edge to edge, across the page's margins. */
export function DialBackdrop({ children }: { children: ReactNode }) {
  const { background, tint } = useColors();
  return (
    <LinearGradient colors={[background, tint, background]} style={styles.backdrop}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ backdrop: { marginHorizontal: -SPACE.lg } });
