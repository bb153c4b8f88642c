import { View } from 'react-native';

import type { Pair } from '../../lib/calendar/pair';
import { dayNumber } from '../../lib/content/numbers';
import { signName } from '../../lib/content/sign-names';
import { daySign } from '../../lib/content/signs';
import { OwnVoice } from '../ui/own-voice';
import { Text } from '../ui/text';

export function PairReading({ pair }: { pair: Pair }) {
  const sign = daySign(pair.signIndex);
  const number = dayNumber(pair.number);
  return (
    <OwnVoice>
      <View>
        <Text variant="name">
          {signName(pair.signIndex).gloss}: {sign.quality.toLowerCase()}
        </Text>
        <Text>{sign.meaning}</Text>
      </View>
      <View>
        <Text variant="name">
          {pair.number}: {number.intensity.toLowerCase()}
        </Text>
        <Text>{number.meaning}</Text>
      </View>
    </OwnVoice>
  );
}
