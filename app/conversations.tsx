import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ConversationRow } from '../components/ask/conversation-row';
import { Button } from '../components/ui/button';
import { Loading } from '../components/ui/loading';
import { Notice } from '../components/ui/notice';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { useStores } from '../hooks/app-context';
import { openTab } from '../hooks/open-tab';
import { SPACE } from '../lib/theme';

export default function ConversationsScreen() {
  const { status, listed, load, loadMore } = useStore(useStores().conversations);

  useEffect(() => {
    void load();
  }, [load]);

  if (status === 'loading') return <Loading label="Finding your conversations" />;
  if (status === 'failed') {
    return (
      <Screen>
        <Notice
          message="Citlali could not read your conversations."
          action={{ label: 'Try again', onPress: load }}
        />
      </Screen>
    );
  }
  if (listed.length === 0) {
    return (
      <Screen>
        <Text variant="prose">No conversations yet. What you ask is kept here, on this phone.</Text>
        <Button label="Ask a question" kind="main" onPress={() => openTab('/ask')} />
      </Screen>
    );
  }
  return (
    <FlatList
      data={listed}
      renderItem={({ item }) => <ConversationRow listed={item} />}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: 2 * SPACE.xl },
});
