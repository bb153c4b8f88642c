import { StyleSheet, View } from 'react-native';

import { pairForDate } from '../../lib/calendar/count';
import { FIRST_DATE, LAST_DATE, type IsoDate } from '../../lib/calendar/date';
import { PairTitle } from '../day/pair-title';
import { IconButton } from '../ui/icon-button';

export function DayStepper({ date, onStep }: { date: IsoDate; onStep(days: number): void }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        disabled={date === FIRST_DATE}
        onPress={() => onStep(-1)}
      />
      <View style={styles.title}>
        <PairTitle pair={pairForDate(date)} />
      </View>
      <IconButton
        icon="chevron-right"
        label="Next day"
        disabled={date === LAST_DATE}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -16 },
  title: { flex: 1 },
});
