import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build. Each of its screens has an address, and all of them are the one page. */
export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, {
    // Farms serve over plain HTTP on their own network, and Sign in may name another server.
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, connectSrc: ['*', 'blob:', 'data:'], frameSrc: ["'self'", 'blob:'] },
    },
    strictTransportSecurity: false,
  });
  await app.register(fastifyStatic, { root, preCompressed: true });
  app.setNotFoundHandler((request, reply) =>
    /^\/app\/(_expo|assets)\//.test(request.url) ? reply.code(404).send() : reply.sendFile('index.html'),
  );
}
