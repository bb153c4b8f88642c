import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AskHeader } from '../../components/ask/ask-header';
import { Composer } from '../../components/ask/composer';
import { ConsentRequest } from '../../components/ask/consent-request';
import { FirstQuestions } from '../../components/ask/first-questions';
import { OfflineBanner } from '../../components/ask/offline-banner';
import { Transcript } from '../../components/ask/transcript';
import { Notice } from '../../components/ui/notice';
import { useChat } from '../../hooks/use-chat';
import { SPACE } from '../../lib/theme';

export default function AskScreen() {
  const chat = useChat();
  const { conversation, openKey, problem } = chat;

  if (chat.needsConsent)
    return <ConsentRequest onAgreed={chat.sendHeld} onDeclined={chat.dropHeld} />;

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      <AskHeader onNew={chat.startNew} />
      <OfflineBanner />
      {conversation ? (
        <Transcript
          key={conversation.id}
          conversation={conversation}
          passages={chat.passages}
          onRetry={chat.retry}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.start}
        >
          {problem === 'unreadable' && openKey !== null && (
            <Notice
              message="Citlali could not read that conversation. Nothing will be saved over it."
              action={{ label: 'Try again', onPress: () => chat.open(openKey) }}
            />
          )}
          <FirstQuestions onPick={chat.send} />
        </ScrollView>
      )}
      {problem === 'not-saved' && (
        <View style={styles.notice}>
          <Notice message="That message could not be saved. Free some space and try again." />
        </View>
      )}
      <Composer waiting={chat.waiting} onSend={chat.send} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  start: { padding: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.lg },
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
