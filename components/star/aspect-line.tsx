import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { ASPECTS, type Aspect } from '../../lib/practice/aspects';
import { LINE_WIDTH, NIGHT, SPACE } from '../../lib/theme';
import { Text } from '../ui/text';

/** A heading beside the aspect's colour, and what the aspect means. */
export function AspectLine({ aspect, text }: { aspect: Aspect; text: string }) {
  const colors = useColors();
  const { colour, meaning } = ASPECTS[aspect];
  return (
    <View accessible style={styles.line}>
      <View
        style={[styles.diamond, { backgroundColor: NIGHT.arms[colour], borderColor: colors.ink }]}
      />
      <View style={styles.words}>
        <Text variant="label">{text}</Text>
        <Text variant="caption" color="muted">
          {meaning}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.sm },
  diamond: {
    width: 14,
    height: 14,
    margin: SPACE.xs,
    borderWidth: LINE_WIDTH,
    transform: [{ rotate: '45deg' }],
  },
  words: { flex: 1 },
});
