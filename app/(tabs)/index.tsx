import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BirthSignRow } from '../../components/birth/birth-sign-row';
import { ProfileNotice } from '../../components/birth/profile-notice';
import { DayInDepth } from '../../components/day/day-in-depth';
import { PairReading } from '../../components/day/pair-reading';
import { Dial } from '../../components/dial/dial';
import { DialBackdrop } from '../../components/dial/dial-backdrop';
import { CorrelationLink } from '../../components/sources/correlation-link';
import { DateBar } from '../../components/today/date-bar';
import { DayStepper } from '../../components/today/day-stepper';
import { ScenarioButton } from '../../components/today/scenario-button';
import { Button } from '../../components/ui/button';
import { Row } from '../../components/ui/row';
import { Text } from '../../components/ui/text';
import { useApp, useStores } from '../../hooks/app-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useAskAbout } from '../../hooks/use-ask-about';
import { useBirthPair } from '../../hooks/use-profile';
import { useScrollToDial } from '../../hooks/use-scroll-to-dial';
import { useToday } from '../../hooks/use-today';
import { ABOUT_TODAY } from '../../lib/ask/suggestions';
import { pairForDate } from '../../lib/calendar/count';
import { formatDate } from '../../lib/calendar/format';
import { pairName } from '../../lib/content/sign-names';
import { SPACE } from '../../lib/theme';

export default function TodayScreen() {
  const { tick } = useApp().services;
  const { day } = useStores();
  const today = useToday();
  const date = useStore(day, (state) => state.browsedDate ?? state.today);
  const { browseTo } = day.getState();
  const pair = pairForDate(date);
  const isToday = date === today;
  const isBirthPair = useBirthPair()?.countDay === pair.countDay;
  const askAbout = useAskAbout();
  const page = useScrollToDial(date);
  useAnnouncement(`${formatDate(date)}: ${pairName(pair)}`);

  function step(days: number) {
    tick();
    day.getState().step(days);
  }

  return (
    <ScrollView ref={page} contentContainerStyle={styles.page}>
      <ProfileNotice />
      <View style={styles.aboveTheFold}>
        <DateBar date={date} isToday={isToday} />
        <DialBackdrop>
          <Dial pair={pair} onStep={step} />
        </DialBackdrop>
        <DayStepper date={date} onStep={step} />
        {isBirthPair && (
          <Text variant="overline" color="cochineal" centred>
            {isToday ? 'Your birth pair returns today' : 'Your birth pair'}
          </Text>
        )}
        {isToday ? (
          <ScenarioButton today={today} />
        ) : (
          <Button label="Back to today" onPress={() => browseTo(null)} />
        )}
        <CorrelationLink />
        <PairReading pair={pair} />
      </View>
      {isToday && (
        <Button label="Ask about today" icon="ask" onPress={() => askAbout(ABOUT_TODAY)} />
      )}
      <View>
        <BirthSignRow />
        <Row
          title="The guide"
          detail="The signs, the numbers and the count"
          onPress={() => router.navigate('/guide')}
        />
      </View>
      <DayInDepth date={date} onPickDate={browseTo} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
  aboveTheFold: { gap: SPACE.sm },
});
