import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../lib/theme';
import { SteppedBand } from './stepped-band';
import { Text } from './text';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="name" role="heading" style={styles.title}>
          {title}
        </Text>
        <SteppedBand />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md, paddingTop: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flexShrink: 1 },
});
