import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../components/ui/button';
import { IconButton } from '../components/ui/icon-button';
import { Loading } from '../components/ui/loading';
import { UnreadableNotice } from '../components/ui/notice';
import { useRuleStyle } from '../components/ui/row';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { Touchable } from '../components/ui/touchable';
import { useApp, useStores } from '../hooks/app-context';
import { openTab } from '../hooks/open-tab';
import { showToast } from '../hooks/show-toast';
import { localDateAt } from '../lib/calendar/date';
import { formatDate } from '../lib/calendar/format';
import type { ListedConversation } from '../lib/stores/conversations-store';
import { SPACE } from '../lib/theme';

function ConversationRow({ listed: { key, summary } }: { listed: ListedConversation }) {
  const { confirm } = useApp().services;
  const { chat, conversations } = useStores();
  const title = summary?.title ?? 'A conversation that could not be read';

  async function open() {
    await chat.getState().open(key);
    openTab('/ask');
  }

  async function remove() {
    const confirmed = await confirm({
      title: 'Delete this conversation?',
      message: title,
      action: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await conversations
      .getState()
      .remove(key)
      .catch(() => showToast('The conversation could not be deleted. Try again.'));
  }

  return (
    <View style={[styles.row, useRuleStyle()]}>
      <Touchable onPress={open} style={styles.summary}>
        <Text color={summary ? 'ink' : 'cochineal'}>{title}</Text>
        {summary && (
          <Text variant="caption" color="muted">
            {formatDate(localDateAt(new Date(summary.createdAt)))}
          </Text>
        )}
      </Touchable>
      <IconButton icon="trash" label={`Delete: ${title}`} onPress={remove} />
    </View>
  );
}

export default function ConversationsScreen() {
  const { status, listed, load, loadMore } = useStore(useStores().conversations);

  useEffect(() => {
    void load();
  }, [load]);

  if (status === 'loading') return <Loading label="Finding your conversations" />;
  if (status === 'failed') {
    return (
      <Screen>
        <UnreadableNotice what="your list of conversations" onRetry={load} />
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
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingVertical: SPACE.md },
});
