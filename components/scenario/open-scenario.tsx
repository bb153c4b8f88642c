import { StyleSheet } from 'react-native';

import { pairForDate } from '../../lib/calendar/count';
import type { IsoDate } from '../../lib/calendar/date';
import { scenarioFor } from '../../lib/practice/scenarios';
import { SPACE } from '../../lib/theme';
import { Notice } from '../ui/notice';
import { useCellStyle } from '../ui/panel';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { ScenarioDay, ScenarioStory } from './scenario-story';

interface OpenScenarioProps {
  date: IsoDate;
  saveFailed: boolean;
  onChoose(choiceIndex: number): void;
}

export function OpenScenario({ date, saveFailed, onChoose }: OpenScenarioProps) {
  const cell = useCellStyle();
  const { body, choices } = scenarioFor(pairForDate(date));
  return (
    <>
      <ScenarioDay date={date} />
      <ScenarioStory body={body} />
      <Section title="What do you do?">
        {saveFailed && (
          <Notice message="Your choice could not be saved. Free some space and choose again." />
        )}
        {choices.map(({ label }, index) => (
          <Touchable key={label} onPress={() => onChoose(index)} style={[cell, styles.choice]}>
            <Text>{label}</Text>
          </Touchable>
        ))}
        <Text variant="caption" color="muted" centred>
          There is no right answer. Once made, a choice stays.
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
});
