/** What the app and the server say to each other. Anyone can call the server, so all is bounded. */
import { z } from 'zod';

import { pairSchema } from '../calendar/pair';
import { hasAtMost } from '../characters';

export const MAX_QUESTION_CHARACTERS = 500;
export const MAX_ANSWER_CHARACTERS = 4000;
const MAX_PASSAGE_CHARACTERS = 3000;
export const MAX_HISTORY_MESSAGES = 10;
export const MAX_PASSAGES = 4;
/** The `work` of a passage that is one of the app's own notes. */
export const GUIDE_WORK = "Citlali's guide";

function textOfAtMost(limit: number) {
  return z
    .string()
    .regex(/\S/, 'must not be blank')
    .refine((text) => hasAtMost(limit, text), `must have at most ${limit} characters`);
}

export const questionTextSchema = textOfAtMost(MAX_QUESTION_CHARACTERS);
export const answerTextSchema = textOfAtMost(MAX_ANSWER_CHARACTERS);

export const sentPassageSchema = z.object({
  id: textOfAtMost(80),
  work: textOfAtMost(160),
  year: z.int().min(1).max(9999),
  locator: textOfAtMost(120),
  text: textOfAtMost(MAX_PASSAGE_CHARACTERS),
});

const historyMessageSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: questionTextSchema }),
  z.object({ role: z.literal('assistant'), text: answerTextSchema }),
]);

export const askRequestSchema = z.object({
  question: questionTextSchema,
  todayPair: pairSchema,
  birthPair: pairSchema.nullable(),
  history: z.array(historyMessageSchema).max(MAX_HISTORY_MESSAGES),
  passages: z.array(sentPassageSchema).max(MAX_PASSAGES),
});

export const askResponseSchema = z.object({
  // A refusal may come without text.
  text: answerTextSchema.or(z.literal('')),
  citations: z.array(z.object({ passageId: z.string() })),
  refusal: z.boolean(),
});

export const reportRequestSchema = z.object({ text: answerTextSchema });

export type HistoryMessage = z.infer<typeof historyMessageSchema>;
export type AskRequest = z.infer<typeof askRequestSchema>;
export type AskResponse = z.infer<typeof askResponseSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
