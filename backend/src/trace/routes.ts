import { pageFields, parse, traceCodeSchema } from '@aquafarm/domain';
import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { PUBLIC } from '../http/authentication';
import { pathId } from '../http/input';
import { createTraceCode, listTraceCodes, revokeTraceCode } from './codes';
import { factsOfToken } from './facts';
import { deadCodePage, originPage } from './page';
import { STYLE_SOURCE } from './style';
import { chooseLanguage } from './words';

const PAGES_A_MINUTE = 600;
const NONE = ["'none'"];
const listSchema = traceCodeSchema.shape(pageFields);

async function publicPage(app: FastifyInstance, context: Context): Promise<void> {
  const directives = {
    ...{ defaultSrc: NONE, baseUri: NONE, formAction: NONE, frameAncestors: NONE },
    styleSrc: [STYLE_SOURCE],
    imgSrc: ['data:'],
  };
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: false,
  });
  app.addHook('onRequest', app.rateLimit({ max: PAGES_A_MINUTE, timeWindow: '1 minute' }));

  // A wildcard, so that a mangled link of any length gets a page and not JSON.
  app.get<{ Params: { '*': string } }>('/t/*', PUBLIC, async ({ params, headers }, reply) => {
    const language = chooseLanguage(headers['accept-language']);
    const facts = await factsOfToken(context, params['*'].replace(/\/$/, ''));
    // Never cached: a revocation or a late health record must show at once.
    reply.headers({ 'cache-control': 'no-store', 'content-language': language, 'x-robots-tag': 'noindex' });
    reply.type('text/html; charset=utf-8');
    if (typeof facts !== 'string') return originPage(facts, language);
    return reply.code(facts === 'revoked' ? 410 : 404).send(deadCodePage(facts, language));
  });
}

export function traceRoutes(app: FastifyInstance, context: Context): void {
  // The address at which the caller reached the server is the best guess at one that a buyer can reach.
  const baseUrl = ({ protocol, host }: FastifyRequest): string => context.settings.publicUrl ?? `${protocol}://${host}`;

  app.post('/trace-codes', async (request, reply) => {
    const { batch_id } = parse(traceCodeSchema, request.body);
    return reply.code(201).send(await createTraceCode(context, request.user, batch_id, baseUrl(request)));
  });
  app.get('/trace-codes', (request) =>
    listTraceCodes(context, request.user, parse(listSchema, request.query), baseUrl(request)),
  );
  app.delete('/trace-codes/:id', (request) =>
    revokeTraceCode(context, request.user, pathId(request), baseUrl(request)),
  );
  app.register((scope) => publicPage(scope, context));
}
