import type Anthropic from '@anthropic-ai/sdk';

import { askResponseSchema, type AskRequest, type AskResponse } from '../lib/ask/protocol';
import { Failure } from './failure';

/** Turns the model's message into the reply for the app, or throws if it is not a whole answer. */
export function readAnswer(
  message: Anthropic.Message,
  passages: AskRequest['passages'],
): AskResponse {
  const blocks = message.content.filter((block) => block.type === 'text');
  // The API splits sentences into blocks wherever a citation starts or ends.
  const text = blocks
    .map((block) => block.text)
    .join('')
    .trim();
  const fits = askResponseSchema.shape.text.safeParse(text).success;

  if (message.stop_reason === 'refusal') {
    return { text: fits ? text : '', citations: [], refusal: true };
  }
  if (message.stop_reason !== 'end_turn' || text === '' || !fits) {
    throw new Failure('incomplete_answer', {
      stopReason: message.stop_reason,
      length: text.length,
    });
  }

  const sources = blocks
    .flatMap((block) => block.citations ?? [])
    .filter((citation) => citation.type === 'search_result_location')
    .map((citation) => citation.source)
    .filter((source) => passages.some((passage) => passage.id === source));
  const citations = [...new Set(sources)].map((passageId) => ({ passageId }));
  return { text, citations, refusal: false };
}
