import { BATCH_STATUSES, EVENT_TYPES, fields, pageFields, parse, periodSchema } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { farmPageSchema, pathId } from '../http/input';
import { submitOne } from '../sync/submit';
import { showEvent } from './eventHistory';
import { deletionRecords } from './eventRecords';
import { listBatches } from './list';
import { readBatch, reportOnBatch, setClosed, showBatch, showPast } from './service';
import { timelinePage } from './timeline';

const listSchema = farmPageSchema.shape({
  status: fields.choice(BATCH_STATUSES),
  species: fields.name(),
  search: fields.name(),
  empty: fields.flagInQuery(),
});
const asOfSchema = fields.record({ as_of: fields.instant() });
const pastSchema = fields.record({ as_of: fields.instant().required(fields.REQUIRED) });
const closeSchema = fields.record({ confirm: fields.flag() });
const timelineSchema = fields.record({
  ...pageFields,
  until: fields.text(),
  deleted: fields.flagInQuery(),
  types: fields
    .list(fields.choice(EVENT_TYPES).required(fields.REQUIRED), EVENT_TYPES.length)
    .transform((given: unknown) => (typeof given === 'string' ? given.split(',') : given))
    .optional(),
});

export function batchRoutes(app: FastifyInstance, context: Context): void {
  app.get('/events/:id', (request) => showEvent(context, request.user, pathId(request)));
  app.delete('/events/:id', async (request) => {
    const deletion = { ...(request.query as object), event_id: pathId(request) };
    return (await submitOne(context, request.user, deletionRecords, deletion)).body;
  });

  app.get('/batches', ({ user, query }) => listBatches(context, user, parse(listSchema, query)));
  app.get('/batches/:id', (request) =>
    showBatch(context, request.user, pathId(request), parse(asOfSchema, request.query).as_of),
  );
  app.get('/batches/:id/past', (request) =>
    showPast(context, request.user, pathId(request), parse(pastSchema, request.query).as_of),
  );
  app.get('/batches/:id/timeline', (request) => {
    const filter = parse(timelineSchema, request.query);
    return readBatch(context, request.user, pathId(request), 'see_records', (db, batch, { tz }) =>
      timelinePage(db, batch, filter, tz),
    );
  });
  app.get('/batches/:id/report', (request) =>
    reportOnBatch(context, request.user, pathId(request), parse(periodSchema, request.query)),
  );
  app.post('/batches/:id/close', (request) =>
    setClosed(context, request.user, pathId(request), true, parse(closeSchema, request.body).confirm),
  );
  app.post('/batches/:id/reopen', (request) => setClosed(context, request.user, pathId(request), false));
}
