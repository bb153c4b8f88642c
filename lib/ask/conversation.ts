import { z } from 'zod';

import { instantSchema } from '../calendar/instant';
import { shorten } from '../characters';
import {
  answerTextSchema,
  MAX_HISTORY_MESSAGES,
  questionTextSchema,
  type HistoryMessage,
} from './protocol';

const MAX_TITLE_CHARACTERS = 40;
/** Even at the longest question and answer, so many fit into one stored value. */
export const MAX_EXCHANGES = 30;

const failureSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['offline', 'unavailable']) }),
  z.object({ kind: z.literal('refusal'), text: z.string() }),
]);

const questionSchema = z.object({
  id: z.guid(),
  text: questionTextSchema,
  createdAt: instantSchema,
});

const answerSchema = z.object({
  id: z.guid(),
  text: answerTextSchema,
  citations: z.array(z.object({ passageId: z.string() })),
  createdAt: instantSchema,
});

/** A question is kept with what came of it, so a retried one gets its answer in the right place. */
const exchangeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('sending'), question: questionSchema }),
  z.object({ status: z.literal('sent'), question: questionSchema, answer: answerSchema }),
  z.object({ status: z.literal('failed'), question: questionSchema, failure: failureSchema }),
]);

export const conversationSchema = z.object({
  id: z.guid(),
  title: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  exchanges: z.array(exchangeSchema),
});

export type Failure = z.infer<typeof failureSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;
export type Conversation = z.infer<typeof conversationSchema>;

export function newConversation(id: string, { text, createdAt }: Question): Conversation {
  const title = shorten(text.replace(/\s+/g, ' '), MAX_TITLE_CHARACTERS);
  return { id, title, createdAt, updatedAt: createdAt, exchanges: [] };
}

export function isFull({ exchanges }: Conversation): boolean {
  return exchanges.length >= MAX_EXCHANGES;
}

/** Puts the exchange in its question's place, or else at the end. An answer is never replaced. */
export function withExchange(
  conversation: Conversation,
  exchange: Exchange,
  updatedAt: string,
): Conversation {
  const exchanges = [...conversation.exchanges];
  const index = exchanges.findIndex(({ question }) => question.id === exchange.question.id);
  if (exchanges[index]?.status === 'sent') return conversation;
  exchanges[index === -1 ? exchanges.length : index] = exchange;
  return { ...conversation, exchanges, updatedAt };
}

/** A question left `sending` that nothing is waiting for was interrupted, and can be retried. */
export function withInterruptedFailed(
  conversation: Conversation,
  isAwaited: (question: Question) => boolean,
): Conversation {
  const exchanges = conversation.exchanges.map((exchange): Exchange =>
    exchange.status === 'sending' && !isAwaited(exchange.question)
      ? { status: 'failed', question: exchange.question, failure: { kind: 'unavailable' } }
      : exchange,
  );
  return { ...conversation, exchanges };
}

/** The last messages of the answered exchanges that come before this question. */
export function historyBefore({ exchanges }: Conversation, asked: Question): HistoryMessage[] {
  const history: HistoryMessage[] = [];
  for (const exchange of exchanges) {
    if (exchange.question.id === asked.id) break;
    if (exchange.status !== 'sent') continue;
    history.push({ role: 'user', text: exchange.question.text });
    history.push({ role: 'assistant', text: exchange.answer.text });
  }
  return history.slice(-MAX_HISTORY_MESSAGES);
}

export function citedPassageIds({ exchanges }: Conversation): string[] {
  const citations = exchanges.flatMap((exchange) =>
    exchange.status === 'sent' ? exchange.answer.citations : [],
  );
  return [...new Set(citations.map(({ passageId }) => passageId))];
}
