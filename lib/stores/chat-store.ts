import { createStore } from 'zustand/vanilla';

import {
  citedPassageIds,
  isFull,
  newConversation,
  withExchange,
  withInterruptedFailed,
  type Conversation,
  type Exchange,
  type Question,
} from '../ask/conversation';
import { questionTextSchema } from '../ask/protocol';
import type { Passage } from '../search/passage';
import type { Services } from '../services';
import { foundValues, type Database } from '../storage/database';
import { conversationKey, conversationSlot, passageSlot } from '../storage/slots';
import type { Answerer } from './answerer';

interface ChatState {
  /** The storage key of the open conversation, or null for a new one. */
  openKey: string | null;
  conversation: Conversation | null;
  /** The stored passages that the conversation's answers cite. */
  passages: Passage[];
  problem: 'unreadable' | 'not-saved' | null;
  draft: string;
  setDraft(draft: string): void;
  startNew(): void;
  open(key: string): Promise<void>;
  /** Resolves when the question has been answered or has failed. */
  send(text: string): Promise<void>;
  retry(question: Question): Promise<void>;
}

interface Dependencies extends Pick<Services, 'clock' | 'newId'> {
  database: Database;
  answer: Answerer;
}

const NOTHING_OPEN = { openKey: null, conversation: null, passages: [], problem: null };

export function createChatStore({ database, answer, clock, newId }: Dependencies) {
  /** By conversation key, the id of the question whose answer is on its way. */
  const awaited = new Map<string, string>();
  const now = () => clock.now().toISOString();

  return createStore<ChatState>((set, get) => {
    /** Shows the conversation, unless the user has moved on to another. */
    async function show(stored: Conversation) {
      const key = conversationKey(stored);
      const passages = foundValues(
        await database.readAll(citedPassageIds(stored).map(passageSlot)),
      );
      const conversation = withInterruptedFailed(stored, ({ id }) => awaited.get(key) === id);
      if (get().openKey === key) set({ conversation, passages });
    }

    function saveQuestion(conversation: Conversation, question: Question) {
      return database.update(conversationSlot(conversationKey(conversation)), (stored) =>
        withExchange(stored ?? conversation, { status: 'sending', question }, now()),
      );
    }

    /** Saves nothing if the conversation was deleted while its answer was on the way. */
    function saveOutcome(key: string, exchange: Exchange) {
      return database.update(
        conversationSlot(key),
        (stored) => stored && withExchange(stored, exchange, now()),
      );
    }

    async function ask(conversation: Conversation, question: Question) {
      const key = conversationKey(conversation);
      let lastSaved = get().conversation;
      set({ openKey: key, problem: null });
      awaited.set(key, question.id);
      try {
        lastSaved = await saveQuestion(conversation, question);
        if (get().draft.trim() === question.text) set({ draft: '' });
        await show(lastSaved);
        lastSaved = await saveOutcome(key, await answer(lastSaved, question));
      } catch {
        // A new conversation that was never saved must not stay open.
        const openKey = lastSaved && conversationKey(lastSaved);
        if (get().openKey === key) set({ problem: 'not-saved', openKey });
      }
      awaited.delete(key);
      if (lastSaved) await show(lastSaved);
    }

    function isWaiting(): boolean {
      const { openKey } = get();
      return openKey !== null && awaited.has(openKey);
    }

    return {
      ...NOTHING_OPEN,
      draft: '',
      setDraft: (draft) => set({ draft }),
      startNew: () => set(NOTHING_OPEN),

      async open(key) {
        set({ ...NOTHING_OPEN, openKey: key });
        const reading = await database.read(conversationSlot(key));
        if (reading.status === 'found') await show(reading.value);
        else if (get().openKey === key) set({ problem: 'unreadable' });
      },

      async send(text) {
        const question = { id: newId(), text: text.trim(), createdAt: now() };
        if (isWaiting() || !questionTextSchema.safeParse(question.text).success) return;
        const { conversation } = get();
        const hasRoom = conversation !== null && !isFull(conversation);
        await ask(hasRoom ? conversation : newConversation(newId(), question), question);
      },

      async retry(question) {
        const { conversation } = get();
        if (conversation && !isWaiting()) await ask(conversation, question);
      },
    };
  });
}

export type ChatStore = ReturnType<typeof createChatStore>;
