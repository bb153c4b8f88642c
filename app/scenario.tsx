import { useState } from 'react';

import { DayNotRead } from '../components/scenario/day-not-read';
import { EntryView } from '../components/scenario/entry-view';
import { OpenScenario } from '../components/scenario/open-scenario';
import { Button } from '../components/ui/button';
import { Notice } from '../components/ui/notice';
import { Screen } from '../components/ui/screen';
import { useApp, useStores } from '../hooks/app-context';
import { usePracticeOn } from '../hooks/use-practice';
import { useShowOnDial } from '../hooks/use-show-on-dial';
import type { ChoiceOutcome } from '../lib/stores/practice-store';

export default function ScenarioScreen() {
  const { tick } = useApp().services;
  const { day, practice } = useStores();
  const showOnDial = useShowOnDial();
  // Bound to the date on which it was opened: midnight must not swap the text under the reader.
  const [date, setDate] = useState(day.getState().today);
  const [outcome, setOutcome] = useState<ChoiceOutcome | null>(null);
  const dayOfPractice = usePracticeOn(date);

  async function choose(choiceIndex: number) {
    const result = await practice.getState().choose(date, choiceIndex);
    setOutcome(result);
    if (result === 'day-turned') setDate(day.getState().today);
    if (result === 'saved') tick();
  }

  switch (dayOfPractice.status) {
    case 'loading':
    case 'unreadable':
      return <DayNotRead day={dayOfPractice} />;
    case 'answered':
      return (
        <EntryView entry={dayOfPractice.entry}>
          <Button label="Return to Today" kind="main" onPress={() => showOnDial(null)} />
        </EntryView>
      );
    case 'unanswered':
      return (
        <Screen key={date}>
          {outcome === 'day-turned' && (
            <Notice message="The day has turned, so that choice was not saved. Here is the new day’s scenario." />
          )}
          <OpenScenario date={date} saveFailed={outcome === 'not-saved'} onChoose={choose} />
        </Screen>
      );
  }
}
