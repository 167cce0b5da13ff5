import { MINUTE_MS, notFound } from '@aquafarm/domain';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { batchRoutes } from './batches/routes';
import type { Context } from './context';
import { farmRoutes } from './farms/routes';
import { feedRoutes } from './feed/routes';
import { PUBLIC, requireSessions } from './http/authentication';
import { drainOnClose } from './http/drain';
import { answerError } from './http/errors';
import { allowEmptyJson } from './http/input';
import { loggerOptions } from './http/logging';
import { webApp } from './http/webApp';
import { lineageRoutes } from './lineage/routes';
import { notificationRoutes } from './notifications/routes';
import { plantRoutes } from './plant/routes';
import { reportRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { traceRoutes } from './trace/routes';
import { userRoutes } from './users/routes';
import { waterRoutes } from './water/routes';

const AREAS = [
  accountRoutes,
  farmRoutes,
  userRoutes,
  batchRoutes,
  lineageRoutes,
  syncRoutes,
  feedRoutes,
  waterRoutes,
  notificationRoutes,
  reportRoutes,
  plantRoutes,
  traceRoutes,
];

async function api(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(compress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  requireSessions(app, context);
  allowEmptyJson(app);

  app.get('/health', PUBLIC, async () => {
    await context.db.selectFrom('farms').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  for (const addRoutes of AREAS) addRoutes(app, context);
}

/** The API, and the web app if its build's folder is given. */
export function buildApp(context: Context, webRoot?: string): FastifyInstance {
  const app = Fastify({
    bodyLimit: 2 * 1024 * 1024,
    trustProxy: context.settings.trustProxy ?? false,
    frameworkErrors: answerError,
    // A phone on a weak signal may take long to send, but not for ever.
    requestTimeout: 2 * MINUTE_MS,
    return503OnClosing: false,
    logger: loggerOptions(context.settings.logLevel),
  });
  drainOnClose(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));
  // Any origin may call: a request proves itself with a token, never with a cookie.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  app.register((scope) => api(scope, context));

  if (webRoot) {
    app.get('/', (_, reply) => reply.redirect('/app/'));
    app.register(webApp, { prefix: '/app', root: webRoot });
  }
  return app;
}
