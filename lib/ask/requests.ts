import type { Services } from '../services';
import type { Failure } from './conversation';
import { askResponseSchema, type AskRequest } from './protocol';

const TIMEOUT_MS = 30_000;

export type Reply =
  | { status: 'answered'; text: string; passageIds: string[] }
  | { status: 'failed'; failure: Failure };

function readReply(body: unknown, request: AskRequest): Reply {
  const { data } = askResponseSchema.safeParse(body);
  if (data?.refusal) return { status: 'failed', failure: { kind: 'refusal', text: data.text } };
  if (!data?.text) return { status: 'failed', failure: { kind: 'unavailable' } };

  const sent = new Set(request.passages.map(({ id }) => id));
  const cited = new Set(data.citations.map(({ passageId }) => passageId));
  return {
    status: 'answered',
    text: data.text,
    passageIds: [...cited].filter((id) => sent.has(id)),
  };
}

/** Calls to our server. Each is aborted after 30 seconds, or as soon as `closed` is. */
export function createRequests(
  { askServer, connectivity }: Pick<Services, 'askServer' | 'connectivity'>,
  closed: AbortSignal,
) {
  async function withDeadline<Result>(call: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    closed.addEventListener('abort', abort);
    if (closed.aborted) abort();
    try {
      return await call(controller.signal);
    } finally {
      clearTimeout(timer);
      closed.removeEventListener('abort', abort);
    }
  }

  return {
    async ask(request: AskRequest): Promise<Reply> {
      try {
        return readReply(await withDeadline((signal) => askServer.ask(request, signal)), request);
      } catch {
        // On Android the error is the same for a timeout and for no network, so ask the phone.
        const kind = (await connectivity.isOnline()) ? 'unavailable' : 'offline';
        return { status: 'failed', failure: { kind } };
      }
    },

    report(text: string): Promise<void> {
      return withDeadline((signal) => askServer.report({ text }, signal));
    },
  };
}

export type Requests = ReturnType<typeof createRequests>;
