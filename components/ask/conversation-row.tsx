import { StyleSheet, View } from 'react-native';

import { useApp, useStores } from '../../hooks/app-context';
import { openTab } from '../../hooks/open-tab';
import { showToast } from '../../hooks/show-toast';
import { localDateAt } from '../../lib/calendar/date';
import { formatDate } from '../../lib/calendar/format';
import type { ListedConversation } from '../../lib/stores/conversations-store';
import { SPACE } from '../../lib/theme';
import { IconButton } from '../ui/icon-button';
import { useRuleStyle } from '../ui/row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function ConversationRow({ listed: { key, summary } }: { listed: ListedConversation }) {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingVertical: SPACE.md },
});
