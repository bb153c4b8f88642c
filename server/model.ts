import { setImmediate } from 'node:timers/promises';

import { Anthropic } from '@anthropic-ai/sdk';

import type { AskRequest, AskResponse } from '../lib/ask/protocol';
import { readAnswer } from './answer';
import { describeError, Failure } from './failure';
import { leanFetch } from './lean-fetch';
import { INSTRUCTIONS, userMessage } from './prompt';
import type { Settings } from './settings';

/** Room for a short answer in any script, and for thinking, which counts towards it. */
const MAX_OUTPUT_TOKENS = 1500;

/** Rejects only with a `Failure`, or with the signal's reason. */
type Model = (request: AskRequest, signal: AbortSignal) => Promise<AskResponse>;

export function createModel(settings: Settings): Model {
  // Left to its defaults, the SDK takes credentials from its surroundings, tries three times for ten
  // minutes each, and lets an environment variable put questions into logs and traces.
  const client = new Anthropic({
    apiKey: settings.ASK_MODEL_API_KEY,
    baseURL: settings.ASK_MODEL_BASE_URL,
    maxRetries: 0,
    logLevel: 'off',
    openTelemetry: false,
    fetch: leanFetch,
  });

  // One call starts on each turn of the event loop. Otherwise, in a burst, none would leave until
  // all had been prepared, and the answers would then queue up again on their way back.
  let turn = Promise.resolve();

  return async (request, signal) => {
    turn = turn.then(() => setImmediate());
    await turn;
    try {
      const message = await client.messages.create(
        {
          model: settings.ASK_MODEL,
          max_tokens: MAX_OUTPUT_TOKENS,
          output_config: { effort: 'low' },
          system: INSTRUCTIONS,
          messages: [userMessage(request)],
        },
        { signal },
      );
      return readAnswer(message, request.passages);
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof Failure ? error : new Failure('model_failed', describeError(error));
    }
  };
}
