import { membershipChangeSchema, parse, passwordChangeSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import { createSignInGuard } from '../accounts/signInGuard';
import type { Context } from '../context';
import { bearerToken } from '../http/authentication';
import { farmPageSchema, pathId } from '../http/input';
import { changeFarm, showFarm } from './farmSettings';
import { listInvites, withdrawInvite } from './invites';
import { changeMembership, listMemberships } from './memberships';
import { changePassword } from './passwords';

export function userRoutes(app: FastifyInstance, context: Context): void {
  app.get('/memberships', ({ user, query }) => listMemberships(context, user, parse(farmPageSchema, query)));
  app.patch('/memberships/:id', (request) =>
    changeMembership(context, request.user, pathId(request), parse(membershipChangeSchema, request.body)),
  );

  app.get('/invites', ({ user, query }) => listInvites(context, user, parse(farmPageSchema, query)));
  app.delete('/invites/:id', (request) => withdrawInvite(context, request.user, pathId(request)).then(() => ({})));

  app.get('/farms/:id', (request) => showFarm(context, request.user, pathId(request)));
  app.patch('/farms/:id', (request) => changeFarm(context, request.user, pathId(request), request.body));

  const guard = createSignInGuard();
  const rateLimit = { max: context.settings.authRateLimit, timeWindow: '1 minute' };
  app.post('/auth/password', { config: { rateLimit } }, async (request) => {
    const { user, ip, body } = request;
    const change = parse(passwordChangeSchema, body);
    await guard(user.email, ip, () => changePassword(context, user, bearerToken(request), change));
    return {};
  });
}
