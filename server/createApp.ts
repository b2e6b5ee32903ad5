import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { feedbackSchema } from '../src/domain/feedbackSchema';
import type { Config } from './config';
import { createPool, insertFeedback, pingDatabase } from './database';
import { handleError } from './errorHandler';
import { serializeError } from './serializeError';

// The longest message, 2,000 emoji written as \uXXXX pairs, takes 24,000 bytes.
const BODY_LIMIT_BYTES = 32 * 1024;

// Longer than the app's 10 s timeout, so that the app never receives the resulting 408.
const REQUEST_TIMEOUT_MS = 30_000;

export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 ? config.trustedProxies : false,
    logger: { serializers: { err: serializeError } },
    // Fastify's request logs contain the client address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no child logger with a request id.
    childLoggerFactory: logger => logger,
  });

  const pool = createPool(config.databaseUrl);
  pool.on('error', error => app.log.warn({ err: error }, 'Idle database connection closed'));
  app.addHook('onClose', () => pool.end());

  app.setErrorHandler(handleError);
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: 60_000,
    // The app does not read these headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  app.post('/feedback', async request => {
    await insertFeedback(pool, feedbackSchema.parse(request.body));
    return { status: 'ok' };
  });

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await pingDatabase(pool);
    return { status: 'ok' };
  });

  return app;
}
