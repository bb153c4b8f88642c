import { router } from 'expo-router';

import { useBirthPair } from '../../hooks/use-profile';
import { pairGloss, pairName } from '../../lib/content/sign-names';
import { Row } from '../ui/row';

export function BirthSignRow() {
  const pair = useBirthPair();
  return (
    <Row
      title="Your birth sign"
      detail={pair ? `${pairName(pair)}, ${pairGloss(pair)}` : 'Add your birth date to find it'}
      onPress={() => router.navigate('/birth-sign')}
    />
  );
}
