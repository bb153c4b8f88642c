import { View } from 'react-native';

import type { Fact } from '../../lib/content/fact';
import { CitationLink } from '../sources/citation-link';
import { useRuleStyle } from '../ui/row';
import { Text } from '../ui/text';

interface FactRowProps {
  label: string;
  fact: Fact;
  note?: string;
}

export function FactRow({ label, fact, note }: FactRowProps) {
  return (
    <View style={useRuleStyle()}>
      <View accessible>
        <Text variant="overline" color="muted">
          {label}
        </Text>
        <Text variant="name">{fact.name}</Text>
        <Text variant="gloss">{fact.gloss}</Text>
        {fact.differs !== undefined && (
          <Text variant="caption" color="muted">
            Sources differ. {fact.differs}
          </Text>
        )}
        {note !== undefined && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      <CitationLink pages={fact.sources} />
    </View>
  );
}
