import { MAX_PROJECTION_DAYS, feedLotSchema, feedTableSchema, fields, pageFields, parse } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { farmIdSchema, farmPageSchema, pathId } from '../http/input';
import { createTable, deleteTable, listTables, projectBatch, replaceTable } from './diets';
import { createLot, listLots, listMoves, replaceLot } from './lots';

const newLotSchema = feedLotSchema.concat(farmIdSchema).shape({ client_id: fields.id() });
const movesSchema = fields.record({ ...pageFields, feed_lot_id: fields.id().required(fields.REQUIRED) });
const horizonSchema = fields.record({ days: fields.wholeInQuery(1, MAX_PROJECTION_DAYS).default(14) });

/** `POST /stock-moves` is a queued record, and so one of the sync routes. */
export function feedRoutes(app: FastifyInstance, context: Context): void {
  app.post('/feed-lots', async ({ user, body }, reply) => {
    const { lot, isNew } = await createLot(context, user, parse(newLotSchema, body));
    return reply.code(isNew ? 201 : 200).send(lot);
  });
  app.get('/feed-lots', ({ user, query }) => listLots(context, user, parse(farmPageSchema, query)));
  app.put('/feed-lots/:id', (request) =>
    replaceLot(context, request.user, pathId(request), parse(feedLotSchema, request.body)),
  );
  app.get('/stock-moves', ({ user, query }) => listMoves(context, user, parse(movesSchema, query)));

  app.post('/feed-tables', async ({ user, body }, reply) => {
    const table = await createTable(context, user, parse(farmIdSchema, body).farm_id, parse(feedTableSchema, body));
    return reply.code(201).send(table);
  });
  app.get('/feed-tables', ({ user, query }) => listTables(context, user, parse(farmPageSchema, query)));
  app.put('/feed-tables/:id', (request) =>
    replaceTable(context, request.user, pathId(request), parse(feedTableSchema, request.body)),
  );
  app.delete('/feed-tables/:id', (request) => deleteTable(context, request.user, pathId(request)).then(() => ({})));

  app.get('/batches/:id/projection', (request) =>
    projectBatch(context, request.user, pathId(request), parse(horizonSchema, request.query).days),
  );
}
