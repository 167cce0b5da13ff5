// One good request for each route, and who may make it. The sweep derives all its bad requests from these.
import { randomUUID } from 'node:crypto';
import { PROFILES, type Profile } from '@aquafarm/domain';
import { PASSWORD, ago, dayAgo, newEmail, type FarmCaller } from '../../../testing/client';
import type { enterEverything } from '../../../testing/history';
import { STARTER, addTable } from '../../feed/__tests__/fixtures';

export type World = Awaited<ReturnType<typeof enterEverything>> & {
  farm: FarmCaller;
  farm_id: string;
  /** An account of the farm that is used for nothing else, and its membership. */
  spare: { email: string; membership: string };
  move: string;
  notification: string;
};

export interface Request {
  /** What stands for `:id` or `*` in the path. */
  id?: string;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `public` needs no session, `account` any session, and `addressee` is the one user whom the record is for. */
export type Who = readonly Profile[] | 'public' | 'account' | 'addressee';
export type RouteCase = [route: string, who: Who, make: (world: World) => Request | Promise<Request>];

const ADMIN = ['admin'] as const;
const MANAGERS = ['admin', 'technician'] as const;
const POND_SIDE = ['admin', 'technician', 'feeder'] as const;
const PLANT = ['admin', 'technician', 'plant'] as const;

/** For each id that a request makes up, an id of the same kind that its farm has used. */
export const usedTwinOf = new Map<string, string>();

function newId(usedTwin: string): string {
  const id = randomUUID();
  usedTwinOf.set(id, usedTwin);
  return id;
}

const PAGE = { limit: 2, cursor: '' };
const PERIOD = { from: dayAgo(85), to: dayAgo(1) };
const FARM = { name: 'Lake Side', country: 'Cameroon', region: 'Littoral', tz: 'UTC' };
const UNIT = { name: 'Cage', type: 'cage', area_m2: 25, volume_m3: 100, lat: 4, lon: 9.7, usgs_site: '1' };
const LOT = { product: 'Starter', pellet_mm: 1, cost_per_kg: 2, expiry: dayAgo(-200) };
const RULE = { param: 'ph', min: 6, max: 9, active: true };
const WATER = { at: ago(1), temp_c: 27, do_mgl: 6, ph: 7, depth_m: 1 };

const farmList = ({ farm_id }: World) => ({ query: { farm_id, ...PAGE } });
const table = () => ({ species: randomUUID().slice(0, 8), rows: [STARTER] });
const newInvite = ({ farm, farm_id }: World) => farm.post('/invites', { farm_id, email: newEmail(), profile: 'plant' });
const newBatch = ({ farm, unit }: World) => farm.stock(ago(9), 5000, 5, { unit_id: unit });
const newDeath = ({ farm, parent }: World) => farm.enter(parent, 'mortality', ago(1), { count: 1 });

const event = (w: World, batch_id: string, type: string, payload: object, more: object = {}) => ({
  body: { client_id: newId(w.death), batch_id, type, at: ago(1), payload, ...more },
});
const reading = (w: World) => ({ client_id: newId(w.reading), unit_id: w.unit, ...WATER });
const move = (w: World) => ({ client_id: newId(w.move), feed_lot_id: w.lot, kind: 'adjust', kg: 1, reason: 'Found' });

const ACCOUNTS: RouteCase[] = [
  ['GET /health', 'public', () => ({})],
  ['POST /auth/signup', 'public', () => ({ body: { email: newEmail(), password: PASSWORD } })],
  ['POST /auth/signin', 'public', (w) => ({ body: { email: w.spare.email, password: PASSWORD } })],
  [
    'POST /auth/invite/accept',
    'public',
    (w) => newInvite(w).then(({ code, email }) => ({ body: { code, email, password: PASSWORD } })),
  ],
  ['POST /auth/refresh', 'account', () => ({})],
  ['POST /auth/signout', 'account', () => ({})],
  [
    'POST /auth/password',
    'account',
    () => ({ body: { current_password: PASSWORD, new_password: 'another password' } }),
  ],
  ['POST /invites', ADMIN, ({ farm_id }) => ({ body: { farm_id, email: newEmail(), profile: 'feeder' } })],
  ['GET /invites', ADMIN, farmList],
  ['DELETE /invites/:id', ADMIN, async (w) => ({ id: (await newInvite(w)).id })],
  ['GET /memberships', ADMIN, farmList],
  ['PATCH /memberships/:id', ADMIN, (w) => ({ id: w.spare.membership, body: { profile: 'admin', active: false } })],
];

const FARMS: RouteCase[] = [
  ['POST /farms', 'account', () => ({ body: FARM })],
  ['GET /farms/:id', PROFILES, (w) => ({ id: w.farm_id })],
  ['PATCH /farms/:id', ADMIN, (w) => ({ id: w.farm_id, body: FARM })],
  ['GET /farms/:id/standing', PROFILES, (w) => ({ id: w.farm_id })],
  [
    'GET /farms/:id/changes',
    PROFILES,
    (w) => ({
      id: w.farm_id,
      query: { since: 1, first: 2, limit: 5, profile: 'admin', witness: w.harvest, witness_at: ago(1) },
    }),
  ],
  ['POST /units', ADMIN, ({ farm_id }) => ({ body: { farm_id, ...UNIT } })],
  ['GET /units', PROFILES, farmList],
  ['PUT /units/:id', ADMIN, (w) => ({ id: w.unit, body: UNIT })],
  ['DELETE /units/:id', ADMIN, async (w) => ({ id: await w.farm.addUnit() })],
];

const EVENTS: RouteCase[] = [
  [
    'POST /events',
    MANAGERS,
    (w) => {
      const fish = { species: 'Clarias', count: 50, avg_weight_g: 5, hatchery: 'Sanaga', seed_lot: 'S', note: 'Calm' };
      return event(w, newId(w.parent), 'stocking', { unit_id: w.unit, code: randomUUID().slice(0, 8), ...fish });
    },
  ],
  ['POST /events', MANAGERS, (w) => event(w, w.parent, 'sampling', { sample_count: 10, total_weight_g: 200 })],
  ['POST /events', POND_SIDE, (w) => event(w, w.parent, 'mortality', { count: 1, cause: 'handling' })],
  [
    'POST /events',
    MANAGERS,
    async (w) => event(w, w.parent, 'mortality', { count: 2 }, { replaces: await newDeath(w), reason: 'Two' }),
  ],
  [
    'POST /events',
    MANAGERS,
    async (w) => event(w, await newBatch(w), 'transfer', { mode: 'whole', target_unit_id: await w.farm.addUnit() }),
  ],
  [
    'POST /events',
    MANAGERS,
    (w) =>
      event(w, w.parent, 'transfer', {
        mode: 'split',
        target_unit_id: w.unit,
        child_batch_id: newId(w.child),
        count: 5,
        avg_weight_g: 9,
      }),
  ],
  [
    'POST /events',
    MANAGERS,
    async (w) => event(w, await newBatch(w), 'transfer', { mode: 'merge', target_batch_id: w.child, count: 5 }),
  ],
  [
    'POST /events',
    MANAGERS,
    async (w) => event(w, await newBatch(w), 'harvest', { count: 5, total_kg: 2, final: false, buyer: 'Market' }),
  ],
  ['POST /events', MANAGERS, async (w) => event(w, await newBatch(w), 'recount', { count: 4900 })],
  ['POST /events', POND_SIDE, (w) => event(w, w.parent, 'feeding', { feed_lot_id: w.lot, kg: 0.5 }, { confirm: true })],
  [
    'POST /events',
    MANAGERS,
    (w) =>
      event(w, w.child, 'health', {
        kind: 'treatment',
        product: 'Salt',
        dose: '3 g/l',
        start: dayAgo(3),
        end: dayAgo(2),
        withdrawal_days: 1,
      }),
  ],
  ['GET /events/:id', POND_SIDE, async (w) => ({ id: await newDeath(w) })],
  ['DELETE /events/:id', MANAGERS, async (w) => ({ id: await newDeath(w), query: { reason: 'Twice' } })],
  ['POST /event-deletions', MANAGERS, async (w) => ({ body: { event_id: await newDeath(w), reason: 'Twice' } })],
  [
    'POST /sync',
    POND_SIDE,
    (w) => ({
      body: {
        records: [
          { path: '/events', ...event(w, w.parent, 'feeding', { feed_lot_id: w.lot, kg: 0.1 }, { confirm: true }) },
        ],
      },
    }),
  ],
  ['POST /sync', POND_SIDE, (w) => ({ body: { records: [{ path: '/readings', body: reading(w) }] } })],
  ['POST /sync', POND_SIDE, (w) => ({ body: { records: [{ path: '/stock-moves', body: move(w) }] } })],
];

const BATCHES: RouteCase[] = [
  [
    'GET /batches',
    POND_SIDE,
    (w) => ({ query: { ...farmList(w).query, status: 'active', species: 'Tilapia', search: 'T', empty: false } }),
  ],
  ['GET /batches/:id', POND_SIDE, (w) => ({ id: w.parent, query: { as_of: ago(10) } })],
  [
    'GET /batches/:id/timeline',
    POND_SIDE,
    (w) => ({ id: w.child, query: { ...PAGE, until: '', deleted: true, types: 'transfer,health' } }),
  ],
  ['GET /batches/:id/past', POND_SIDE, (w) => ({ id: w.parent, query: { as_of: ago(10) } })],
  ['GET /batches/:id/book', POND_SIDE, (w) => ({ id: w.parent, query: { from: ago(50) } })],
  ['GET /batches/:id/lineage', POND_SIDE, (w) => ({ id: w.child })],
  ['GET /batches/:id/growth', POND_SIDE, (w) => ({ id: w.child })],
  ['GET /batches/:id/recall', MANAGERS, (w) => ({ id: w.parent })],
  ['GET /events/:id/recall', MANAGERS, (w) => ({ id: w.health })],
  ['GET /feed-lots/:id/recall', MANAGERS, (w) => ({ id: w.lot })],
  ['POST /batches/:id/close', ADMIN, async (w) => ({ id: await newBatch(w), body: { confirm: true } })],
  ['POST /batches/:id/reopen', ADMIN, (w) => ({ id: w.other })],
  ['GET /batches/:id/report', MANAGERS, (w) => ({ id: w.parent, query: PERIOD })],
  ['GET /farms/:id/report', MANAGERS, (w) => ({ id: w.farm_id, query: PERIOD })],
  ['GET /compare', MANAGERS, (w) => ({ query: { batch_ids: [w.parent, w.child] } })],
];

const FEED: RouteCase[] = [
  ['POST /feed-lots', POND_SIDE, (w) => ({ body: { client_id: newId(w.lot), farm_id: w.farm_id, ...LOT } })],
  ['GET /feed-lots', POND_SIDE, farmList],
  ['PUT /feed-lots/:id', MANAGERS, (w) => ({ id: w.lot, body: LOT })],
  ['POST /stock-moves', POND_SIDE, (w) => ({ body: move(w) })],
  ['GET /stock-moves', POND_SIDE, (w) => ({ query: { feed_lot_id: w.lot, ...PAGE } })],
  ['POST /feed-tables', ADMIN, ({ farm_id }) => ({ body: { farm_id, ...table() } })],
  ['GET /feed-tables', POND_SIDE, farmList],
  ['GET /batches/:id/projection', MANAGERS, (w) => ({ id: w.parent, query: { days: 7 } })],
  ['PUT /feed-tables/:id', ADMIN, (w) => ({ id: w.table, body: table() })],
  ['DELETE /feed-tables/:id', ADMIN, async (w) => ({ id: (await addTable(w.farm, [STARTER], table().species)).id })],
];

const WATER_AND_ALERTS: RouteCase[] = [
  ['POST /readings', POND_SIDE, (w) => ({ body: reading(w) })],
  ['GET /readings', POND_SIDE, (w) => ({ query: { unit_id: w.unit, ...PAGE } })],
  ['GET /units/:id/water', POND_SIDE, (w) => ({ id: w.unit, query: { days: 30 } })],
  [
    'POST /sensors/readings',
    'public',
    (w) => ({ headers: { 'x-sensor-key': w.sensor.key }, body: { readings: [WATER] } }),
  ],
  ['POST /sensors', ADMIN, (w) => ({ body: { unit_id: w.unit, name: 'Buoy' } })],
  ['GET /sensors', ADMIN, farmList],
  [
    'DELETE /sensors/:id',
    ADMIN,
    async (w) => ({ id: (await w.farm.post('/sensors', { unit_id: w.unit, name: 'Old' })).id }),
  ],
  ['POST /alert-rules', ADMIN, ({ farm_id }) => ({ body: { farm_id, ...RULE } })],
  ['GET /alert-rules', POND_SIDE, farmList],
  ['PUT /alert-rules/:id', ADMIN, (w) => ({ id: w.rule, body: RULE })],
  [
    'DELETE /alert-rules/:id',
    ADMIN,
    async ({ farm, farm_id }) => ({ id: (await farm.post('/alert-rules', { farm_id, ...RULE })).id }),
  ],
  ['GET /notifications', 'account', () => ({ query: PAGE })],
  ['GET /notifications/unread', 'account', () => ({})],
  ['POST /notifications/read', 'account', () => ({ body: { up_to: ago(0) } })],
  ['POST /notifications/:id/read', 'addressee', (w) => ({ id: w.notification })],
];

const PLANT_AND_TRACE: RouteCase[] = [
  ['GET /harvests', PLANT, farmList],
  ['GET /harvests/:id', PLANT, (w) => ({ id: w.harvest })],
  [
    'POST /plant-results',
    PLANT,
    (w) => ({
      body: {
        harvest_event_id: w.harvest,
        received_kg: 280,
        gutted_kg: 240,
        fillet_kg: 140,
        rejects_kg: 3,
        grade: 'A',
      },
    }),
  ],
  ['POST /trace-codes', MANAGERS, (w) => ({ body: { batch_id: w.other } })],
  ['GET /trace-codes', MANAGERS, (w) => ({ query: { batch_id: w.other, ...PAGE } })],
  ['GET /t/*', 'public', (w) => ({ id: w.trace.token, headers: { 'accept-language': 'fr' } })],
  [
    'DELETE /trace-codes/:id',
    MANAGERS,
    async (w) => ({ id: (await w.farm.post('/trace-codes', { batch_id: w.child })).id }),
  ],
];

export const ROUTE_CASES = [ACCOUNTS, FARMS, EVENTS, BATCHES, FEED, WATER_AND_ALERTS, PLANT_AND_TRACE].flat();
