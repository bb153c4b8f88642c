import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { daysSinceAnchor, pairAfterAnchor, pairForDate } from '../../lib/calendar/count';
import { addDays, type IsoDate } from '../../lib/calendar/date';
import { NUMBER_COUNT } from '../../lib/calendar/pair';
import { pairName } from '../../lib/content/sign-names';
import { range } from '../../lib/range';
import { LINE_WIDTH, RADIUS, SPACE } from '../../lib/theme';
import { Glyph } from '../glyph/glyph';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface TrecenaDaysProps {
  date: IsoDate;
  onPick(date: IsoDate): void;
}

export function TrecenaDays({ date, onPick }: TrecenaDaysProps) {
  const colors = useColors();
  const { number } = pairForDate(date);
  const marked = { borderColor: colors.cochineal, backgroundColor: colors.surface };

  return (
    <View style={styles.days}>
      {range(NUMBER_COUNT).map((index) => {
        const offset = index + 1 - number;
        const pair = pairAfterAnchor(daysSinceAnchor(date) + offset);
        const itsDate = addDays(date, offset);
        return (
          <Touchable
            key={index}
            aria-label={pairName(pair)}
            aria-selected={offset === 0}
            disabled={itsDate === null}
            onPress={() => itsDate && onPick(itsDate)}
            style={[styles.day, offset === 0 && marked]}
          >
            <Glyph signIndex={pair.signIndex} size={36} />
            <Text variant="caption" color={offset === 0 ? 'cochineal' : 'muted'}>
              {pair.number}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  day: {
    // Seven to a row.
    width: '14.2%',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: LINE_WIDTH,
    borderColor: 'transparent',
  },
});
