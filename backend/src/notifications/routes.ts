import { fields, pageFields, parse } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { pathId } from '../http/input';
import { listNotifications, markAllRead, markRead, unreadOf } from './inbox';

const pageSchema = fields.record(pageFields);
const readAllSchema = fields.record({ up_to: fields.instant() });

export function notificationRoutes(app: FastifyInstance, context: Context): void {
  app.get('/notifications', ({ user, query }) => listNotifications(context, user, parse(pageSchema, query)));
  app.get('/notifications/unread', ({ user }) => unreadOf(context, user));
  app.post('/notifications/:id/read', (request) => markRead(context, request.user, pathId(request)).then(() => ({})));
  app.post('/notifications/read', ({ user, body }) =>
    markAllRead(context, user, parse(readAllSchema, body).up_to).then(() => ({})),
  );
}
