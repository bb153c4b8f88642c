import { router } from 'expo-router';

import { usePracticeOn } from '../../hooks/use-practice';
import type { IsoDate } from '../../lib/calendar/date';
import { Button } from '../ui/button';
import { UnreadableNotice } from '../ui/notice';

export function ScenarioButton({ today }: { today: IsoDate }) {
  const practice = usePracticeOn(today);
  const open = () => router.navigate('/scenario');

  if (practice.status === 'unreadable') {
    return <UnreadableNotice what="this year’s practice" onRetry={practice.readAgain} />;
  }
  if (practice.status === 'answered') {
    return <Button label="Today’s scenario · done" icon="check" onPress={open} />;
  }
  return <Button label="Today’s scenario" kind="main" onPress={open} />;
}
