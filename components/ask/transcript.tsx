import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { isFull, type Conversation, type Question } from '../../lib/ask/conversation';
import type { Passage } from '../../lib/search/passage';
import { SPACE } from '../../lib/theme';
import { Text } from '../ui/text';
import { ExchangeView } from './exchange-view';

interface TranscriptProps {
  conversation: Conversation;
  passages: Passage[];
  onRetry(question: Question): void;
}

/** Not virtualised: a conversation's length is bounded. */
export function Transcript({ conversation, passages, onRetry }: TranscriptProps) {
  const list = useRef<ScrollView>(null);
  const scrolledFor = useRef<string>(null);
  const latest = conversation.exchanges.at(-1);
  const latestState = `${latest?.question.id} ${latest?.status}`;
  useAnnouncement(latest?.status === 'sent' ? latest.answer.text : null);

  // To the top of the latest exchange, so that a long answer is read from its start. Only once
  // for each of its states, so that unfolding a card does not move the page.
  function showLatest({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledFor.current === latestState) return;
    scrolledFor.current = latestState;
    const y = Math.max(nativeEvent.layout.y - SPACE.md, 0);
    requestAnimationFrame(() => list.current?.scrollTo({ y, animated: false }));
  }

  return (
    <ScrollView
      ref={list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {conversation.exchanges.map((exchange) => (
        <View key={exchange.question.id} onLayout={exchange === latest ? showLatest : undefined}>
          <ExchangeView
            exchange={exchange}
            passages={passages}
            onRetry={() => onRetry(exchange.question)}
          />
        </View>
      ))}
      {isFull(conversation) && (
        <Text variant="caption" color="muted" centred>
          This conversation is full. Your next question starts a new one.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.lg },
});
