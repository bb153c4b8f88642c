import { View } from 'react-native';

import type { Pair } from '../../lib/calendar/pair';
import { dayNumber } from '../../lib/content/numbers';
import { daySign } from '../../lib/content/signs';
import { OwnVoice } from '../ui/own-voice';
import { Text } from '../ui/text';

export function PairReading({ pair }: { pair: Pair }) {
  const sign = daySign(pair.signIndex);
  const number = dayNumber(pair.number);
  return (
    <OwnVoice>
      <View>
        <Text variant="name">{sign.quality}</Text>
        <Text>{sign.meaning}</Text>
      </View>
      <View>
        <Text variant="name">{number.intensity}</Text>
        <Text>{number.meaning}</Text>
      </View>
    </OwnVoice>
  );
}
