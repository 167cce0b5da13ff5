import { acceptInviteSchema, inviteSchema, parse, signInSchema, signUpSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { bearerToken, PUBLIC } from '../http/authentication';
import { acceptInvite, invite, signIn, signUp } from './service';
import { describeSession, endSession } from './sessions';
import { createSignInGuard } from './signInGuard';

function authRoutes(app: FastifyInstance, context: Context): void {
  const guard = createSignInGuard();
  app.addHook('onRequest', app.rateLimit({ max: context.settings.authRateLimit, timeWindow: '1 minute' }));

  app.post('/signup', PUBLIC, async ({ body }, reply) =>
    reply.code(201).send(await signUp(context, parse(signUpSchema, body))),
  );
  app.post('/signin', PUBLIC, ({ body, ip }) => {
    const credentials = parse(signInSchema, body);
    return guard(credentials.email, ip, () => signIn(context, credentials));
  });
  app.post('/invite/accept', PUBLIC, ({ body, ip }) => {
    const acceptance = parse(acceptInviteSchema, body);
    return guard(acceptance.email, ip, () => acceptInvite(context, acceptance));
  });
  app.post('/refresh', (request) => describeSession(context.db, request.user, bearerToken(request)));
  app.post('/signout', (request) => endSession(context, bearerToken(request)).then(() => ({})));
}

export function accountRoutes(app: FastifyInstance, context: Context): void {
  app.register(async (auth) => authRoutes(auth, context), { prefix: '/auth' });

  app.post('/invites', async ({ user, body }, reply) =>
    reply.code(201).send(await invite(context, user, parse(inviteSchema, body))),
  );
}
