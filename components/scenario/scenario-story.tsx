import { StyleSheet, View } from 'react-native';

import { pairForDate } from '../../lib/calendar/count';
import type { IsoDate } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';
import { pairGloss, pairName } from '../../lib/content/sign-names';
import { SPACE } from '../../lib/theme';
import { Glyph } from '../glyph/glyph';
import { Text } from '../ui/text';

export function ScenarioDay({ date }: { date: IsoDate }) {
  const pair = pairForDate(date);
  return (
    <View style={styles.day}>
      <Glyph signIndex={pair.signIndex} size={56} />
      <View style={styles.names}>
        <Text variant="title" role="heading">
          {pairName(pair)}
        </Text>
        <Text variant="caption" color="muted">
          {pairGloss(pair)} · {formatDate(date)}
        </Text>
      </View>
    </View>
  );
}

export function ScenarioStory({ body }: { body: string }) {
  return (
    <View style={styles.story}>
      {body.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="prose">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
  story: { gap: SPACE.md },
});
