import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { pathId } from '../http/input';
import { recallBatch, recallEvent, recallFeedLot } from './recall';
import { showGrowth, showLineage } from './service';

export function lineageRoutes(app: FastifyInstance, context: Context): void {
  app.get('/batches/:id/lineage', (request) => showLineage(context, request.user, pathId(request)));
  app.get('/batches/:id/growth', (request) => showGrowth(context, request.user, pathId(request)));
  app.get('/batches/:id/recall', (request) => recallBatch(context, request.user, pathId(request)));
  app.get('/events/:id/recall', (request) => recallEvent(context, request.user, pathId(request)));
  app.get('/feed-lots/:id/recall', (request) => recallFeedLot(context, request.user, pathId(request)));
}
