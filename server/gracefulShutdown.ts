import type { FastifyInstance } from 'fastify';

// Longer than the 5 s that a request can wait for the database.
const DRAIN_TIMEOUT_MS = 8000;

/** Closes `app` on SIGTERM or SIGINT after its active requests finish. Call before `listen`. */
export function enableGracefulShutdown(app: FastifyInstance): void {
  let isDraining = false;

  // `close` ends only idle connections. An active one would stay open for the keep-alive timeout.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
    done();
  });

  async function drainRequests(signal: NodeJS.Signals): Promise<void> {
    isDraining = true;
    app.log.info({ signal }, 'Draining requests');
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await app.close();
  }

  process.on('SIGTERM', drainRequests);
  process.on('SIGINT', drainRequests);
}
