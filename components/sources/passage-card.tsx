import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/use-colors';
import { GUIDE, type Passage } from '../../lib/search/passage';
import { SPACE } from '../../lib/theme';
import { OwnVoice } from '../ui/own-voice';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';

const LINES_WHEN_FOLDED = 4;

export function Quotation({ passage, lines }: { passage: Passage; lines?: number }) {
  const colors = useColors();
  return (
    <View
      style={[styles.quotation, { backgroundColor: colors.surface, borderColor: colors.turquoise }]}
    >
      <Text variant="overline" color="turquoise">
        Quoted word for word
      </Text>
      <Text variant="prose" numberOfLines={lines}>
        {passage.text}
      </Text>
      <Text variant="caption" color="turquoise">
        {passage.work} ({passage.year}), {passage.locator}
      </Text>
    </View>
  );
}

/** A folded quotation from a book, or a note from the guide, which never looks like one. */
export function PassageCard({ passage }: { passage: Passage }) {
  const [expanded, setExpanded] = useState(false);
  const lines = expanded ? undefined : LINES_WHEN_FOLDED;
  const isNote = passage.book === GUIDE;

  return (
    <View>
      {isNote ? (
        <OwnVoice label={`Citlali’s guide · ${passage.locator}`}>
          <Text numberOfLines={lines}>{passage.text}</Text>
        </OwnVoice>
      ) : (
        <Quotation passage={passage} lines={lines} />
      )}
      <TextLink
        role="button"
        label={expanded ? 'Show less' : `Show the whole ${isNote ? 'note' : 'passage'}`}
        onPress={() => setExpanded(!expanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { borderLeftWidth: 3, padding: SPACE.md, gap: SPACE.sm },
});
