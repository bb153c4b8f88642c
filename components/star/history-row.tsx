import { router } from 'expo-router';
import { memo } from 'react';

import { formatDate } from '../../lib/calendar/format';
import { pairName } from '../../lib/content/sign-names';
import { ASPECTS } from '../../lib/practice/aspects';
import type { PracticeEntry } from '../../lib/practice/entry';
import { scenarioOfEntry } from '../../lib/practice/scenarios';
import { Glyph } from '../glyph/glyph';
import { Row } from '../ui/row';

export const HistoryRow = memo(function HistoryRow({ entry }: { entry: PracticeEntry }) {
  const choice = scenarioOfEntry(entry)?.choices[entry.choiceIndex];
  return (
    <Row
      picture={<Glyph signIndex={entry.signIndex} size={40} />}
      title={choice?.label ?? ASPECTS[entry.aspect].name}
      detail={`${formatDate(entry.localDate)} · ${pairName(entry)}`}
      onPress={() => router.navigate(`/entry/${entry.localDate}`)}
    />
  );
});
