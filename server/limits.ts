import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { Failure } from './failure';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** Beyond this many callers, a limit forgets the one it has not seen for longest. */
const REMEMBERED_CALLERS = 50_000;

interface Allowance {
  route: string;
  perMinute: number;
  perDay: number;
  overallPerDay: number;
  ipv6PrefixLength: number;
}

/** Counts the request, and throws if it is one too many. */
type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

interface Limits {
  /** For every request, before its body is read. */
  admit: Limit;
  /** For valid requests only, so that junk cannot use up the day's budget. */
  spend: Limit;
}

/** Built on `createRateLimit`, because of several `rateLimit()` hooks only the first would run. */
export function createLimits(app: FastifyInstance, allowance: Allowance): Limits {
  // One IPv6 subscriber holds a whole prefix, and could take a new address for each request.
  const caller = (request: FastifyRequest) => normalizeIP(request.ip, allowance.ipv6PrefixLength);
  const everyone = () => 'everyone';

  function createLimit(name: string, max: number, timeWindow: number, who: typeof caller): Limit {
    const options: RateLimitOptions = {
      max,
      timeWindow,
      cache: REMEMBERED_CALLERS,
      keyGenerator: (request) => `${allowance.route}:${name}:${who(request)}`,
    };
    const count = app.createRateLimit(options);

    return async (request, reply) => {
      const result = await count(request);
      // `isAllowed` means only that the caller is on an allow list.
      if (result.isAllowed || !result.isExceeded) return;
      reply.header('retry-after', result.ttlInSeconds);
      throw new Failure('rate_limited', { limit: name });
    };
  }

  const perDay = createLimit('day', allowance.perDay, DAY_MS, caller);
  const overall = createLimit('overall', allowance.overallPerDay, DAY_MS, everyone);

  return {
    admit: createLimit('minute', allowance.perMinute, MINUTE_MS, caller),
    async spend(request, reply) {
      // In this order, a caller over their own limit takes nothing from the others.
      await perDay(request, reply);
      await overall(request, reply);
    },
  };
}
