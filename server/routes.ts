import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { askRequestSchema, reportRequestSchema } from '../lib/ask/protocol';
import { Failure } from './failure';
import { createLimits } from './limits';
import { createModel } from './model';
import type { Settings } from './settings';

// Each holds the largest valid request, at the six bytes that JSON can spend on a character.
const ASK_BODY_BYTES = 320 * 1024;
const REPORT_BODY_BYTES = 24 * 1024;

/** Fastify's own validation is not used, because it coerces types. */
function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new Failure('invalid_request');
  return result.data;
}

/** Fastify's `request.signal` will not do: it also aborts once a healthy POST has been read. */
function whileCallerWaits(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Failure('deadline')), deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) controller.abort(new Failure('caller_left'));
  });
  return controller.signal;
}

export function addAskRoute(app: FastifyInstance, settings: Settings): void {
  const askModel = createModel(settings);
  const schema = z.compile(askRequestSchema);
  const limits = createLimits(app, {
    route: 'ask',
    perMinute: settings.ASK_LIMIT_PER_MINUTE,
    perDay: settings.ASK_LIMIT_PER_DAY,
    overallPerDay: settings.ASK_LIMIT_OVERALL_PER_DAY,
    ipv6PrefixLength: settings.IPV6_PREFIX_LENGTH,
  });
  const options = { bodyLimit: ASK_BODY_BYTES, onRequest: limits.admit };

  app.post('/ask', options, async (request, reply) => {
    const question = parseBody(schema, request.body);
    const signal = whileCallerWaits(reply, settings.ASK_DEADLINE_MS);
    await limits.spend(request, reply);
    return askModel(question, signal);
  });
}

export function addReportRoute(app: FastifyInstance, settings: Settings): void {
  const limits = createLimits(app, {
    route: 'report',
    perMinute: settings.REPORT_LIMIT_PER_MINUTE,
    perDay: settings.REPORT_LIMIT_PER_DAY,
    overallPerDay: settings.REPORT_LIMIT_OVERALL_PER_DAY,
    ipv6PrefixLength: settings.IPV6_PREFIX_LENGTH,
  });
  const options = { bodyLimit: REPORT_BODY_BYTES, onRequest: limits.admit };

  app.post('/report', options, async (request, reply) => {
    const { text } = parseBody(reportRequestSchema, request.body);
    await limits.spend(request, reply);
    // The only content that is ever logged. The user has confirmed sending it.
    request.log.warn({ reportedAnswer: text }, 'answer reported');
    return reply.code(204).send();
  });
}
