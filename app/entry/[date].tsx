import { useLocalSearchParams } from 'expo-router';

import { EntryView } from '../../components/scenario/entry-view';
import { NothingHere } from '../../components/shell/nothing-here';
import { Loading } from '../../components/ui/loading';
import { UnreadableNotice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { usePracticeOn } from '../../hooks/use-practice';
import { isoDateSchema, type IsoDate } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';

function EntryOn({ date }: { date: IsoDate }) {
  const practice = usePracticeOn(date);
  switch (practice.status) {
    case 'loading':
      return <Loading label="Opening the day" />;
    case 'unreadable':
      return (
        <Screen>
          <UnreadableNotice what="that year’s practice" onRetry={practice.readAgain} />
        </Screen>
      );
    case 'unanswered':
      return <NothingHere message={`You made no choice on ${formatDate(date)}.`} />;
    case 'answered':
      return <EntryView entry={practice.entry} />;
  }
}

export default function EntryScreen() {
  const { data: date } = isoDateSchema.safeParse(useLocalSearchParams().date);
  return date ? <EntryOn date={date} /> : <NothingHere />;
}
