import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { range } from '../../lib/range';
import { LINE_WIDTH, SPACE } from '../../lib/theme';

export function PageDots({ page, count }: { page: number; count: number }) {
  const colors = useColors();
  return (
    <View accessible aria-label={`Page ${page + 1} of ${count}`} style={styles.dots}>
      {range(count).map((index) => (
        <View
          key={index}
          style={[
            styles.dot,
            {
              borderColor: colors.outline,
              backgroundColor: index === page ? colors.cochineal : colors.surface,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.sm },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: LINE_WIDTH },
});
