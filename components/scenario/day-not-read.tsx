import type { UnreadDay } from '../../hooks/use-practice';
import { Loading } from '../ui/loading';
import { UnreadableNotice } from '../ui/notice';
import { Screen } from '../ui/screen';

export function DayNotRead({ day }: { day: UnreadDay }) {
  if (day.status === 'loading') return <Loading label="Opening the day" />;
  return (
    <Screen>
      <UnreadableNotice what={`your practice of ${day.year}`} onRetry={day.readAgain} />
    </Screen>
  );
}
