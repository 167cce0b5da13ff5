import { compareSchema, parse, periodSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { pathId } from '../http/input';
import { compareBatches, reportOnFarm } from './service';

export function reportRoutes(app: FastifyInstance, context: Context): void {
  app.get('/farms/:id/report', (request) =>
    reportOnFarm(context, request.user, pathId(request), parse(periodSchema, request.query)),
  );
  app.get('/compare', ({ user, query }) => compareBatches(context, user, parse(compareSchema, query).batch_ids));
}
