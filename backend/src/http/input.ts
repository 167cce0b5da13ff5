import { fields, notFound, pageFields } from '@aquafarm/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const idField = fields.id().required();

export const farmIdSchema = fields.record({ farm_id: fields.id().required(fields.REQUIRED) });
export const farmPageSchema = farmIdSchema.shape(pageFields);

export interface PageQuery {
  limit: number;
  cursor?: string;
}

/** The `:id` of the path. What is no UUID names nothing. */
export function pathId({ params }: FastifyRequest): string {
  const { id } = params as { id: string };
  if (!idField.isValidSync(id)) throw notFound('record');
  return id.toLowerCase();
}

/** Many clients say "JSON" on every call, even on one with no body. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}
