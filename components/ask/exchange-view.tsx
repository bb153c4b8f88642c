import { StyleSheet, View } from 'react-native';

import type { Exchange } from '../../lib/ask/conversation';
import { describeFailure } from '../../lib/ask/failure';
import type { Passage } from '../../lib/search/passage';
import { SPACE } from '../../lib/theme';
import { Loading } from '../ui/loading';
import { Notice } from '../ui/notice';
import { useCellStyle } from '../ui/panel';
import { Text } from '../ui/text';
import { AnswerView } from './answer-view';

interface ExchangeViewProps {
  exchange: Exchange;
  passages: Passage[];
  onRetry(): void;
}

export function ExchangeView({ exchange, passages, onRetry }: ExchangeViewProps) {
  const { question } = exchange;
  return (
    <View style={styles.exchange}>
      <View style={[useCellStyle(), styles.question]}>
        <Text selectable aria-label={`You asked: ${question.text}`}>
          {question.text}
        </Text>
      </View>
      {exchange.status === 'sending' && <Loading label="Reading the sources" />}
      {exchange.status === 'failed' && (
        <Notice
          message={describeFailure(exchange.failure)}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {exchange.status === 'sent' && (
        <AnswerView question={question} answer={exchange.answer} passages={passages} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACE.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
