import { APIError } from '@anthropic-ai/sdk';

const STATUS_OF_REASON = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  caller_left: 499,
  internal: 500,
  model_failed: 502,
  incomplete_answer: 502,
  deadline: 504,
};

type Reason = keyof typeof STATUS_OF_REASON;

/** For the operator's log. Nothing that a caller or the model wrote belongs here. */
type Details = Record<string, string | number | null | undefined>;

/** Why a request gets no answer. The caller is told the reason and nothing else. */
export class Failure extends Error {
  readonly status: number;

  constructor(
    readonly reason: Reason,
    readonly details: Details = {},
  ) {
    super(reason);
    this.status = STATUS_OF_REASON[reason];
  }
}

/** Leaves out the message, in which parsers and the model's API quote what they were sent. */
export function describeError(error: unknown): Details {
  if (error instanceof APIError) {
    return {
      kind: error.constructor.name,
      modelStatus: error.status,
      modelRequestId: error.requestID,
    };
  }
  return { kind: error instanceof Error ? error.name : typeof error };
}

export function toFailure(error: Error & { statusCode?: number }): Failure {
  if (error instanceof Failure) return error;
  // Fastify's own errors, such as a body that is not JSON, carry a status.
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Failure('too_large');
  if (statusCode < 500) return new Failure('invalid_request');
  return new Failure('internal', describeError(error));
}
