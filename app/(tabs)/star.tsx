import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { HistoryRow } from '../../components/star/history-row';
import { NightSky } from '../../components/star/night-sky';
import { Button } from '../../components/ui/button';
import { Loading } from '../../components/ui/loading';
import { Notice, UnreadableNotice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { Text } from '../../components/ui/text';
import { usePracticeHistory } from '../../hooks/use-practice';
import { formatDate } from '../../lib/calendar/format';
import { plural } from '../../lib/plural';
import { starFor } from '../../lib/practice/star';
import { SPACE } from '../../lib/theme';

export default function StarScreen() {
  const { status, newestFirst, unreadableYears, readAgain } = usePracticeHistory();
  if (status === 'not-loaded') return <Loading label="Finding your star" />;
  if (status === 'failed') {
    return (
      <Screen>
        <Notice
          message="Citlali could not read your practice."
          action={{ label: 'Try again', onPress: readAgain }}
        />
      </Screen>
    );
  }

  const first = newestFirst.at(-1);
  const isWhole = unreadableYears.length === 0;
  const header = (
    <View style={styles.header}>
      <Text variant="display" role="heading">
        Your star
      </Text>
      {!isWhole && (
        <UnreadableNotice
          what={`your practice of ${unreadableYears.join(', ')}`}
          onRetry={readAgain}
        />
      )}
      <NightSky star={starFor(newestFirst)} />
      {first && (
        <>
          <View accessible>
            <Text variant="title" centred>
              {plural(newestFirst.length, 'day')} practised
            </Text>
            <Text variant="gloss" color="muted" centred>
              since {formatDate(first.localDate)}
            </Text>
          </View>
          <Section title="Your choices" />
        </>
      )}
      {!first && isWhole && (
        <>
          <Text variant="prose" centred>
            Your star begins with your first choice.
          </Text>
          <Button
            label="Open today’s scenario"
            kind="main"
            onPress={() => router.navigate('/scenario')}
          />
        </>
      )}
    </View>
  );

  return (
    <FlatList
      data={newestFirst}
      keyExtractor={(entry) => entry.localDate}
      renderItem={({ item }) => <HistoryRow entry={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { padding: SPACE.lg }, header: { gap: SPACE.md } });
