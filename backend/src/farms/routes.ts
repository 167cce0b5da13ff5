import { farmSchema, parse, unitSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { farmIdSchema, farmPageSchema, pathId } from '../http/input';
import { createFarm } from './service';
import { createUnit, deleteUnit, listUnits, replaceUnit } from './units';

export function farmRoutes(app: FastifyInstance, context: Context): void {
  app.post('/farms', async ({ user, body }, reply) =>
    reply.code(201).send(await createFarm(context, user, parse(farmSchema, body))),
  );

  app.post('/units', async ({ user, body }, reply) =>
    reply.code(201).send(await createUnit(context, user, parse(farmIdSchema, body).farm_id, parse(unitSchema, body))),
  );
  app.get('/units', ({ user, query }) => listUnits(context, user, parse(farmPageSchema, query)));
  app.put('/units/:id', (request) =>
    replaceUnit(context, request.user, pathId(request), parse(unitSchema, request.body)),
  );
  app.delete('/units/:id', (request) => deleteUnit(context, request.user, pathId(request)).then(() => ({})));
}
