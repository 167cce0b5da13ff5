import { parse, plantResultSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { farmPageSchema, pathId } from '../http/input';
import { listHarvests, savePlantResult, showHarvest } from './service';

export function plantRoutes(app: FastifyInstance, context: Context): void {
  app.get('/harvests', ({ user, query }) => listHarvests(context, user, parse(farmPageSchema, query)));
  app.get('/harvests/:id', (request) => showHarvest(context, request.user, pathId(request)));
  app.post('/plant-results', async ({ user, body }, reply) => {
    const { result, isNew } = await savePlantResult(context, user, parse(plantResultSchema, body));
    return reply.code(isNew ? 201 : 200).send(result);
  });
}
