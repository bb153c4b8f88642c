import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/use-announcement';
import { ASPECTS } from '../../lib/practice/aspects';
import type { PracticeEntry } from '../../lib/practice/entry';
import { scenarioOfEntry } from '../../lib/practice/scenarios';
import { AspectLine } from '../star/aspect-line';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { ScenarioDay, ScenarioStory } from './scenario-story';

/** An answered day, read-only. Any children stand under the reflection. */
export function EntryView({ entry, children }: { entry: PracticeEntry; children?: ReactNode }) {
  const scenario = scenarioOfEntry(entry);
  const choice = scenario?.choices[entry.choiceIndex];
  useAnnouncement(choice?.reflection);
  return (
    <Screen>
      <ScenarioDay date={entry.localDate} />
      <Panel>
        <Text variant="overline" color="muted">
          You chose
        </Text>
        {choice && <Text variant="name">{choice.label}</Text>}
        {choice && <Text variant="prose">{choice.reflection}</Text>}
        <AspectLine aspect={entry.aspect} text={`This choice fed ${ASPECTS[entry.aspect].name}`} />
      </Panel>
      {children}
      {scenario ? (
        <Section title="The scenario">
          <ScenarioStory body={scenario.body} />
        </Section>
      ) : (
        <Notice message="This scenario is from a newer Citlali. Update the app to read it." />
      )}
    </Screen>
  );
}
