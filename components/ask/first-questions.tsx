import { View } from 'react-native';

import { useBirthPair } from '../../hooks/use-profile';
import { ABOUT_MY_SIGN, SUGGESTED_QUESTIONS } from '../../lib/ask/suggestions';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

export function FirstQuestions({ onPick }: { onPick(question: string): void }) {
  const hasBirthSign = useBirthPair() !== null;
  const questions = SUGGESTED_QUESTIONS.filter((each) => hasBirthSign || each !== ABOUT_MY_SIGN);
  return (
    <>
      <Text variant="prose">
        Ask about a sign, a number or the tradition. An AI answers from six old books and our guide,
        and shows you the pages it used.
      </Text>
      <View>
        <Text variant="overline" color="muted">
          You might start with
        </Text>
        {questions.map((question) => (
          <Row key={question} title={question} onPress={() => onPick(question)} />
        ))}
      </View>
    </>
  );
}
