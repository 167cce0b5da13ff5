import { MAX_BOOKS_PER_ANSWER, PROFILES, fields, parse, placeBefore } from '@aquafarm/domain';
import type { FastifyInstance } from 'fastify';
import { readBatch } from '../batches/service';
import type { Context } from '../context';
import { pathId } from '../http/input';
import { farmChanges, farmStanding } from './changes';
import { RECORD_KINDS, sync } from './service';
import { sharedBook } from './sharedBook';
import { submitOne } from './submit';

const changesSchema = fields.record({
  since: fields.wholeInQuery(0, Number.MAX_SAFE_INTEGER).default(0),
  first: fields.wholeInQuery(0, Number.MAX_SAFE_INTEGER),
  limit: fields.wholeInQuery(1, MAX_BOOKS_PER_ANSWER),
  profile: fields.choice(PROFILES),
  witness: fields.id(),
  witness_at: fields.instant(),
});
const bookSchema = fields.record({ from: fields.instant() });

export function syncRoutes(app: FastifyInstance, context: Context): void {
  for (const [path, kind] of RECORD_KINDS) {
    app.post(path, async (request, reply) => {
      const { status, body } = await submitOne(context, request.user, kind, request.body);
      return reply.code(status).send(body);
    });
  }
  app.post('/sync', ({ user, body }) => sync(context, user, body));

  app.get('/farms/:id/standing', (request) => farmStanding(context, request.user, pathId(request)));
  app.get('/farms/:id/changes', (request) =>
    farmChanges(context, request.user, pathId(request), parse(changesSchema, request.query)),
  );
  app.get('/batches/:id/book', (request) => {
    const { from } = parse(bookSchema, request.query);
    return readBatch(context, request.user, pathId(request), 'see_records', (db, batch) =>
      sharedBook(db, batch.id, from ? placeBefore(from) : undefined),
    );
  });
}
