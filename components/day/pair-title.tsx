import { View } from 'react-native';

import type { Pair } from '../../lib/calendar/pair';
import { pairGloss, pairName } from '../../lib/content/sign-names';
import { Text } from '../ui/text';

export function PairTitle({ pair }: { pair: Pair }) {
  return (
    <View>
      <Text variant="display" role="heading" centred>
        {pairName(pair)}
      </Text>
      <Text variant="gloss" color="muted" centred>
        {pairGloss(pair)}
      </Text>
    </View>
  );
}
