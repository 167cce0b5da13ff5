import { alertRuleSchema, fields, pageFields, parse, parseSensorPost, sensorSchema } from '@aquafarm/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { PUBLIC } from '../http/authentication';
import { farmIdSchema, farmPageSchema, pathId } from '../http/input';
import { createRule, deleteRule, listRules, replaceRule } from './alertRules';
import { listReadings, waterSeries } from './queries';
import { acceptPost, sensorOfKey, type PostingSensor } from './sensorPosts';
import { createSensor, listSensors, revokeSensor } from './sensors';

const POSTS_A_MINUTE = 600;
const LOGGED_DISCARDS = 20;

const readingsQuery = fields.record({ unit_id: fields.id().required(fields.REQUIRED), ...pageFields });
const seriesQuery = fields.record({ days: fields.wholeInQuery(1, 3660).default(7) });

/** The call that devices make. Its key is checked and counted before its body is read. */
function sensorPostRoute(app: FastifyInstance, context: Context): void {
  const sensorOf = (request: FastifyRequest): PostingSensor => request.getDecorator('sensor');
  app.decorateRequest('sensor');
  app.addHook('onRequest', async (request) => {
    request.setDecorator('sensor', await sensorOfKey(context, String(request.headers['x-sensor-key'] ?? '')));
  });
  app.addHook(
    'onRequest',
    app.rateLimit({ max: POSTS_A_MINUTE, timeWindow: '1 minute', keyGenerator: (request) => sensorOf(request).id }),
  );

  app.post('/sensors/readings', PUBLIC, async (request, reply) => {
    const sensor = sensorOf(request);
    const { stored, discards } = await acceptPost(context, sensor, parseSensorPost(request.body));
    if (discards.length) {
      const details = { sensor_id: sensor.id, count: discards.length, values: discards.slice(0, LOGGED_DISCARDS) };
      request.log.warn(details, 'discarded impossible sensor values');
    }
    return reply.code(stored ? 201 : 200).send({ stored, discarded: [...new Set(discards.map(({ field }) => field))] });
  });
}

export function waterRoutes(app: FastifyInstance, context: Context): void {
  app.get('/readings', ({ user, query }) => listReadings(context, user, parse(readingsQuery, query)));
  app.get('/units/:id/water', (request) =>
    waterSeries(context, request.user, pathId(request), parse(seriesQuery, request.query).days),
  );

  app.register(async (devices) => sensorPostRoute(devices, context));
  app.post('/sensors', async ({ user, body }, reply) =>
    reply.code(201).send(await createSensor(context, user, parse(sensorSchema, body))),
  );
  app.get('/sensors', ({ user, query }) => listSensors(context, user, parse(farmPageSchema, query)));
  app.delete('/sensors/:id', (request) => revokeSensor(context, request.user, pathId(request)));

  app.post('/alert-rules', async ({ user, body }, reply) =>
    reply
      .code(201)
      .send(await createRule(context, user, parse(farmIdSchema, body).farm_id, parse(alertRuleSchema, body))),
  );
  app.get('/alert-rules', ({ user, query }) => listRules(context, user, parse(farmPageSchema, query)));
  app.put('/alert-rules/:id', (request) =>
    replaceRule(context, request.user, pathId(request), parse(alertRuleSchema, request.body)),
  );
  app.delete('/alert-rules/:id', (request) => deleteRule(context, request.user, pathId(request)));
}
