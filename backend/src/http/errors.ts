import { Refusal } from '@aquafarm/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

// A full, read-only, locked or broken disk; a PostgreSQL that is out of reach, out of room or shutting down.
const STORAGE_CODES = [
  /^SQLITE_(FULL|READONLY|IOERR|BUSY|CANTOPEN)/,
  /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/,
  /^(08...|53...|57P..|58030|25006)$/,
];
// These come with no code. SQLite ends a transaction itself when the disk fails it, and the rollback that then fails
// hides the cause.
const STORAGE_MESSAGES = /connection terminated|not queryable|timeout exceeded when trying to connect|cannot rollback/i;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'The body may be at most 2 MB.');
  if (error.statusCode === 429) return new Refusal('too_fast', `${error.message}.`);
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', `${error.message}.`, { field: 'body' });
  if (STORAGE_CODES.some((codes) => codes.test(error.code)) || STORAGE_MESSAGES.test(error.message)) {
    return new Refusal('unavailable', 'The database cannot be reached or written to. Send this again later.');
  }
  return new Refusal('internal', 'The server failed. Its log has the cause.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(refusal.status).send({ error: refusal.body });
}
