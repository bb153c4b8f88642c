import { StyleSheet, View } from 'react-native';

import { useApp, useStores } from '../../hooks/app-context';
import { showToast } from '../../hooks/show-toast';
import type { Answer, Question } from '../../lib/ask/conversation';
import { needsPredictionNote, PREDICTION_NOTE } from '../../lib/ask/prediction';
import type { Passage } from '../../lib/search/passage';
import { PassageCard } from '../sources/passage-card';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';

interface AnswerViewProps {
  question: Question;
  answer: Answer;
  passages: Passage[];
}

export function AnswerView({ question, answer, passages }: AnswerViewProps) {
  const { confirm } = useApp().services;
  const { reportAnswer } = useStores();

  async function report() {
    const confirmed = await confirm({
      title: 'Report this answer?',
      message:
        'This one answer is sent to Citlali and kept, so that we can review it. Your question is not sent.',
      action: 'Report',
      destructive: false,
    });
    if (!confirmed) return;
    await reportAnswer(answer.text).then(
      () => showToast('Thank you. The answer was reported.'),
      () => showToast('The report could not be sent. Try again later.'),
    );
  }

  return (
    <>
      <View>
        <View style={styles.label}>
          <Text variant="overline" color="muted">
            AI-written answer
          </Text>
          <TextLink role="button" label="Report" onPress={report} />
        </View>
        <Text selectable>{answer.text}</Text>
      </View>
      {needsPredictionNote(question.text, answer.text) && (
        <Text variant="gloss" color="muted">
          {PREDICTION_NOTE}
        </Text>
      )}
      {answer.citations.map(({ passageId }) => {
        const passage = passages.find(({ id }) => id === passageId);
        return passage ? (
          <PassageCard key={passageId} passage={passage} />
        ) : (
          <Text key={passageId} variant="caption" color="cochineal">
            A passage that this answer cites could not be read.
          </Text>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
