import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { pathId } from '../http/input';
import { showLineage } from './service';

export function lineageRoutes(app: FastifyInstance, context: Context): void {
  app.get('/batches/:id/lineage', (request) => showLineage(context, request.user, pathId(request)));
}
