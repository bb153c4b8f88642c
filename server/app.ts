import { fastifyRateLimit } from '@fastify/rate-limit';
import {
  fastify,
  LogController,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import { Failure, toFailure } from './failure';
import { addAskRoute, addReportRoute } from './routes';
import type { Settings } from './settings';

/** Without one, a caller could hold a connection for ever by never finishing the body. */
const UPLOAD_TIMEOUT_MS = 30_000;

interface LogStream {
  write(line: string): void;
}

function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { reason, status, details } = toFailure(error);
  request.log[status >= 500 ? 'error' : 'info']({ reason, ...details }, 'request failed');
  reply.code(status).send({ error: reason });
}

export async function createApp(settings: Settings, log: LogStream): Promise<FastifyInstance> {
  const app = fastify({
    logger: { stream: log },
    // Fastify's own request lines hold the caller's address and the whole URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendFailure,
  });
  await app.register(fastifyRateLimit, { global: false });

  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure(new Failure('not_found'), request, reply));
  app.addHook('onResponse', async (request, reply) => {
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ route: request.routeOptions.url, status: reply.statusCode, ms }, 'replied');
  });
  app.addHook('preClose', async () => {
    // Otherwise a connection that is busy now would delay the exit by its whole keep-alive time.
    app.server.keepAliveTimeout = 1;
  });

  app.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));
  addAskRoute(app, settings);
  addReportRoute(app, settings);
  return app;
}
