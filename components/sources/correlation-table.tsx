import { StyleSheet, View } from 'react-native';

import {
  DRIFTING_CORRELATIONS,
  FIXED_CORRELATIONS,
  type FixedCorrelation,
} from '../../lib/calendar/correlations';
import { SPACE } from '../../lib/theme';
import { useRuleStyle } from '../ui/row';
import { Text } from '../ui/text';

function CountRow({ name, value, note }: { name: string; value: string; note: string }) {
  return (
    <View accessible style={[styles.row, useRuleStyle()]}>
      <View style={styles.columns}>
        <Text variant="label">{name}</Text>
        <Text>{value}</Text>
      </View>
      <Text variant="caption" color="muted">
        {note}
      </Text>
    </View>
  );
}

export function CorrelationTable({ valueFor }: { valueFor(count: FixedCorrelation): string }) {
  return (
    <>
      <View>
        {FIXED_CORRELATIONS.map((count) => (
          <CountRow key={count.name} name={count.name} value={valueFor(count)} note={count.basis} />
        ))}
        {DRIFTING_CORRELATIONS.map(({ name, reason }) => (
          <CountRow key={name} name={name} value="Drifts" note={reason} />
        ))}
      </View>
      <Text>
        Our count gives every day the next pair, without a pause. A count that adds or skips days
        drifts away from it over the years, so no single offset converts it. We know those three
        only at second hand.
      </Text>
      <Text>Communities keep several of these counts today. We call none of them wrong.</Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
