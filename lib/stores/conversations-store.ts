import { createStore } from 'zustand/vanilla';

import { itemAt } from '../item-at';
import { createQueue } from '../queue';
import { valueOf, type Database } from '../storage/database';
import { conversationKeys, conversationSlot } from '../storage/slots';
import type { ChatStore } from './chat-store';

const PAGE_SIZE = 30;

export interface ListedConversation {
  key: string;
  /** Null if the conversation cannot be read. */
  summary: { title: string; createdAt: string } | null;
}

interface ConversationsState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first, read a page at a time. */
  listed: ListedConversation[];
  load(): Promise<void>;
  loadMore(): Promise<void>;
  remove(key: string): Promise<void>;
}

export function createConversationsStore(database: Database, chat: ChatStore) {
  const enqueue = createQueue();
  let unlistedKeys: string[] = [];

  async function readNextPage(): Promise<ListedConversation[]> {
    const keys = unlistedKeys.splice(0, PAGE_SIZE);
    const readings = await database.readAll(keys.map(conversationSlot));
    return keys.map((key, index) => {
      const found = valueOf(itemAt(readings, index));
      return { key, summary: found && { title: found.title, createdAt: found.createdAt } };
    });
  }

  return createStore<ConversationsState>((set, get) => ({
    status: 'loading',
    listed: [],

    load: () =>
      enqueue(async () => {
        unlistedKeys = await conversationKeys(database);
        set({ status: 'ready', listed: await readNextPage() });
      }).catch(() => set({ status: 'failed' })),

    loadMore: () =>
      enqueue(async () => {
        const page = await readNextPage();
        if (page.length > 0) set({ listed: [...get().listed, ...page] });
      }),

    async remove(key) {
      await database.remove(key);
      set({ listed: get().listed.filter((each) => each.key !== key) });
      if (chat.getState().openKey === key) chat.getState().startNew();
    },
  }));
}
