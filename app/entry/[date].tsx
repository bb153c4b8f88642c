import { useLocalSearchParams } from 'expo-router';

import { DayNotRead } from '../../components/scenario/day-not-read';
import { EntryView } from '../../components/scenario/entry-view';
import { NothingHere } from '../../components/shell/nothing-here';
import { usePracticeOn } from '../../hooks/use-practice';
import { isoDateSchema, type IsoDate } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';

function EntryOn({ date }: { date: IsoDate }) {
  const practice = usePracticeOn(date);
  switch (practice.status) {
    case 'loading':
    case 'unreadable':
      return <DayNotRead day={practice} />;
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
