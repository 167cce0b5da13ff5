import type { FastifyInstance } from 'fastify';

const PATIENCE_MS = 20_000;

/** Lets `app.close()` answer the calls under way, and end soon after. */
export function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    // Node closes idle connections once. One that falls idle later would be kept alive for over a minute.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS).unref();
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  });
}
