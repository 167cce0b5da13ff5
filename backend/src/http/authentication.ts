import type { User } from '@aquafarm/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { userOfToken } from '../accounts/sessions';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyRequest {
    user: User;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

/** The options of a route that needs no session. Every other API route does. */
export const PUBLIC = { config: { isPublic: true } };

export function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireSessions(app: FastifyInstance, context: Context): void {
  app.decorateRequest('user');
  // After the rate limits, so that they count calls with a wrong token too, and before the body is read.
  app.addHook('preParsing', async (request) => {
    if (!request.routeOptions.config.isPublic) request.user = await userOfToken(context, bearerToken(request));
  });
}
