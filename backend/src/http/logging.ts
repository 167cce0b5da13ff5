import type { FastifyServerOptions } from 'fastify';

/** JSON lines on standard output, with no token, key or password in them. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    stream: process.stdout,
    serializers: {
      // The route's pattern and not its address, which can hold a trace token.
      req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, remoteAddress: ip }),
      // PostgreSQL's errors quote the failing row in their other fields.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
