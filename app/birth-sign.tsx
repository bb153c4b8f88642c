import { router } from 'expo-router';
import { View } from 'react-native';

import { NoBirthDate } from '../components/birth/no-birth-date';
import { DayInDepth } from '../components/day/day-in-depth';
import { PairReading } from '../components/day/pair-reading';
import { PairTitle } from '../components/day/pair-title';
import { Medallion } from '../components/glyph/medallion';
import { Button } from '../components/ui/button';
import { Row } from '../components/ui/row';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { useAskAbout } from '../hooks/use-ask-about';
import { useProfile } from '../hooks/use-profile';
import { useShowOnDial } from '../hooks/use-show-on-dial';
import { useToday } from '../hooks/use-today';
import { ABOUT_MY_SIGN } from '../lib/ask/suggestions';
import { nextDateOfPair, pairForDate } from '../lib/calendar/count';
import { formatDate } from '../lib/calendar/format';

export default function BirthSignScreen() {
  const { profile } = useProfile();
  const today = useToday();
  const askAbout = useAskAbout();
  const showOnDial = useShowOnDial();
  if (!profile?.birthDate) return <NoBirthDate />;

  const { birthDate, birthTime, birthPlaceLabel } = profile;
  const pair = pairForDate(birthDate);
  const returnsOn = nextDateOfPair(pair, today);

  return (
    <Screen>
      <Medallion signIndex={pair.signIndex} />
      <View>
        <PairTitle pair={pair} />
        <Text variant="caption" color="muted" centred>
          {[formatDate(birthDate), birthTime, birthPlaceLabel].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <PairReading pair={pair} />
      <Button
        label="Ask about my sign"
        kind="main"
        icon="ask"
        onPress={() => askAbout(ABOUT_MY_SIGN)}
      />
      <View>
        {returnsOn !== null && (
          <Row
            title={
              returnsOn === today
                ? 'Your pair returns today'
                : `Your pair returns on ${formatDate(returnsOn)}`
            }
            detail="It comes round every 260 days"
            onPress={() => showOnDial(returnsOn)}
          />
        )}
        <Row
          title="Why does another calendar give me a different sign?"
          onPress={() => router.navigate('/other-counts')}
        />
        <Row title="Edit birth details" onPress={() => router.navigate('/birth-details')} />
      </View>
      <DayInDepth date={birthDate} onPickDate={showOnDial} />
    </Screen>
  );
}
