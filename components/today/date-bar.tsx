import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import type { IsoDate } from '../../lib/calendar/date';
import { formatDate, formatJulianDate, weekdayOf } from '../../lib/calendar/format';
import { SPACE } from '../../lib/theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function DateBar({ date, isToday }: { date: IsoDate; isToday: boolean }) {
  const colors = useColors();
  const julian = formatJulianDate(date);
  return (
    <View style={styles.bar}>
      <View style={styles.date} accessible>
        <Text variant="overline" color={isToday ? 'cochineal' : 'muted'}>
          {isToday ? `Today · ${weekdayOf(date)}` : weekdayOf(date)}
        </Text>
        <Text variant="name">
          {formatDate(date)}
          {julian !== null && (
            <Text variant="gloss" color="muted">
              {' '}
              Gregorian
            </Text>
          )}
        </Text>
        {julian !== null && (
          <Text variant="gloss" color="muted">
            {julian} Julian
          </Text>
        )}
      </View>
      <Touchable onPress={() => router.navigate('/go-to-date')} style={styles.goTo}>
        <Icon name="calendar" color={colors.turquoise} size={20} />
        <Text variant="caption" color="turquoise" style={styles.goToLabel}>
          Go to date
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  date: { flexGrow: 1, flexShrink: 1 },
  goTo: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  goToLabel: { fontWeight: '600' },
});
