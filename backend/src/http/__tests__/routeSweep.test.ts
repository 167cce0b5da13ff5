import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PROFILES, type Profile } from '@aquafarm/domain';
import { Caller, PASSWORD, newEmail } from '../../../testing/client';
import { enterEverything } from '../../../testing/history';
import { serveForTests } from '../../../testing/server';
import { addMember, insertUser } from '../../accounts/queries';
import { hashPassword } from '../../accounts/secrets';
import { startSession } from '../../accounts/sessions';
import { buildApp } from '../../app';
import { verifyAll } from '../../maintenance/verify';
import { checkFarms } from '../../notifications/alertClock';
import { UUID, junkFor, send, slotsOf, valueAt, withValue, type Reply } from './requests';
import { ROUTE_CASES, usedTwinOf, type Request, type RouteCase, type World } from './routeCases';

const { contexts, urls, anonymous } = serveForTests();
const passwordHash = hashPassword(PASSWORD);

/** Made in the database, since signing up is slow by design. */
async function newAccount(profile?: Profile, ...worlds: { farm_id: string }[]): Promise<Caller> {
  const { db, now } = contexts[0];
  const user = await insertUser(db, { email: newEmail(), password_hash: await passwordHash, created_at: now() });
  for (const { farm_id } of worlds) await addMember(db, farm_id, user.id, profile);
  return new Caller(urls, await startSession(contexts[0], user));
}

async function newWorld(name: string): Promise<World & { formerAdmin: Caller }> {
  const farm = await (await newAccount()).newFarm({ name });
  const known = { ...(await enterEverything(farm)), farm, farm_id: farm.id };
  const formerAdmin = await newAccount('admin', known);
  const { email } = formerAdmin.session.user;
  const membership = (await farm.all(`/memberships?farm_id=${farm.id}`)).find((member) => member.email === email).id;
  await farm.must('PATCH', `/memberships/${membership}`, { active: false });
  const move = (await farm.all(`/stock-moves?feed_lot_id=${known.lot}`))[0].id;
  const notification = (await farm.all('/notifications'))[0].id;
  return { ...known, formerAdmin, spare: { email, membership }, move, notification };
}

/** Every row that a farm owns, as text. */
async function rowsOf({ farm_id }: World): Promise<string[]> {
  const { db } = contexts[0];
  // A member's refused record raises the farm's revision too.
  const { rev, ...farm } = await db.selectFrom('farms').selectAll().where('id', '=', farm_id).executeTakeFirst();
  const rows: object[] = [farm];
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'farm_id')) continue;
    rows.push(...(await db.selectFrom<any>(name).selectAll().where('farm_id', '=', farm_id).execute()));
  }
  return rows.map((row) => JSON.stringify(row)).sort();
}

async function setUp() {
  const [ours, theirs] = [await newWorld('Lake Side'), await newWorld('Hidden Valley')];
  const members = new Map<Profile, Caller>([['admin', ours.farm]]);
  for (const profile of PROFILES.slice(1)) members.set(profile, await newAccount(profile, ours));
  const adminOfBoth = await newAccount('admin', ours, theirs);
  // The requests of the other farm are made first, since making some of them writes to it.
  const theirRequests = new Map<RouteCase, Request>();
  for (const routeCase of ROUTE_CASES) theirRequests.set(routeCase, await routeCase[2](theirs));
  const theirRows = await rowsOf(theirs);
  const theirIds = new Set(theirRows.join().match(UUID));
  theirIds.delete(adminOfBoth.session.user.id);
  return { ours, theirs, members, adminOfBoth, theirRequests, theirRows, theirIds };
}

let settingUp: ReturnType<typeof setUp>;
const scene = () => (settingUp ??= setUp());

/** Sends a request that, whatever else, must not fail the server or tell of the other farm. */
async function attempt(caller: Caller, route: string, request: Request, verdicts?: number[]): Promise<Reply> {
  const reply = await send(caller, route, request);
  const [asked, told] = [JSON.stringify(request), JSON.stringify(reply.body)];
  const story = `${route} ${asked.slice(0, 600)} gave ${reply.status} ${told.slice(0, 300)}`;
  assert.ok(
    verdicts ? verdicts.includes(reply.verdict) : reply.verdict < 500,
    `${story}, not ${verdicts ?? 'under 500'}`,
  );
  if (reply.status >= 400 && route !== 'GET /t/*') assert.ok(reply.body.error?.code && reply.body.error.message, story);

  const { theirIds } = await scene();
  assert.deepEqual(told.match(UUID)?.filter((id) => theirIds.has(id) && !asked.includes(id)) ?? [], [], story);
  assert.doesNotMatch(told, /Hidden Valley|_hash"/, story);
  return reply;
}

const SUCCESS = [200, 201];

async function usualCaller([, who]: RouteCase): Promise<Caller> {
  if (who === 'public') return anonymous;
  return who === 'account' ? newAccount() : (await scene()).ours.farm;
}

async function tryEachCaller(routeCase: RouteCase) {
  const [[route, who, make], { ours, members }] = [routeCase, await scene()];
  const request = await make(ours);
  if (who !== 'public') {
    await attempt(anonymous, route, request, [401]);
    await attempt(new Caller(urls, { token: ours.sensor.key }), route, request, [401]);
  }
  if (who === 'public' || who === 'account') return attempt(await usualCaller(routeCase), route, request, SUCCESS);

  await attempt(ours.formerAdmin, route, request, [404]);
  for (const [profile, member] of members) {
    const isAllowed = who === 'addressee' ? profile === 'admin' : who.includes(profile);
    if (isAllowed) await attempt(member, route, await make(ours), SUCCESS);
    else await attempt(member, route, request, [who === 'addressee' ? 404 : 403]);
  }
}

async function tryTheOtherFarm(routeCase: RouteCase) {
  const [[route, who, make], { ours, theirRequests, adminOfBoth }] = [routeCase, await scene()];
  if (who === 'public' || who === 'account') return;
  const [own, foreign] = [await make(ours), theirRequests.get(routeCase)];
  const ofNobody = JSON.parse(JSON.stringify(foreign).replace(UUID, () => randomUUID()));
  assert.deepEqual(
    (await attempt(ours.farm, route, foreign, [404])).body,
    (await attempt(ours.farm, route, ofNobody, [404])).body,
    'another farm’s record looks like none',
  );

  const idSlots = slotsOf(own).filter(
    (slot) => typeof valueAt(own, slot) === 'string' && valueAt(own, slot).match(UUID),
  );
  const references = idSlots.filter((slot) => !usedTwinOf.has(valueAt(own, slot)));
  for (const slot of idSlots) {
    const theirId = valueAt(foreign, slot);
    const mixed = withValue(own, slot, usedTwinOf.get(theirId) ?? theirId);
    if (slot.at(-1) === 'witness') {
      // An unknown witness asks for a fresh copy, and another farm's event must count as unknown.
      const unknown = await attempt(ours.farm, route, withValue(own, slot, randomUUID()), [200]);
      assert.deepEqual((await attempt(ours.farm, route, mixed, [200])).body, unknown.body);
      continue;
    }
    await attempt(ours.farm, route, mixed, [404]);
    // Even someone who belongs to both farms cannot tie one's records to the other's.
    if (references.length > 1 && !route.startsWith('GET')) await attempt(adminOfBoth, route, mixed, [404]);
  }
}

const NO_JSON = ['{"a":', '{"__proto__":{"profile":"admin"}}', `${'['.repeat(20_000)}${']'.repeat(20_000)}`];

async function tryJunk(routeCase: RouteCase) {
  const [[route, , make], { ours }] = [routeCase, await scene()];
  const [caller, good] = [await usualCaller(routeCase), await make(ours)];
  // With new ids each time, or all but the first record to be accepted would be taken for a repeat.
  const renewed = (): Request =>
    JSON.parse(JSON.stringify(good).replace(UUID, (id) => (usedTwinOf.has(id) ? randomUUID() : id)));
  if (good.body) {
    for (const body of NO_JSON) await attempt(caller, route, { ...good, body }, [400]);
    await attempt(caller, route, { ...good, headers: { ...good.headers, 'content-type': 'text/csv' } }, [400]);
    await attempt(caller, route, { ...good, body: { note: 'x'.repeat(2 * 1024 * 1024) } }, [413]);
  }
  for (const slot of slotsOf(good)) {
    const requests = junkFor(slot, valueAt(good, slot)).map((junk) => withValue(renewed(), slot, junk));
    await Promise.all(requests.map((request) => attempt(caller, route, request)));
  }
}

test('every route has a case in routeCases.ts', async () => {
  const routes: string[] = [];
  const app = buildApp(contexts[0]).addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD' && verb !== 'OPTIONS') routes.push(`${verb} ${url}`);
  });
  await app.ready();
  await app.close();
  assert.deepEqual([...new Set(ROUTE_CASES.map(([route]) => route))].sort(), routes.sort());
});

for (const [title, check] of [
  ['each profile, a former member and no token', tryEachCaller],
  ['another farm’s ids', tryTheOtherFarm],
  ['malformed and oversized input', tryJunk],
] as const) {
  test(title, async () => {
    const failures: string[] = [];
    for (const routeCase of ROUTE_CASES)
      await check(routeCase).catch(({ message }) => failures.push(`${routeCase[0]}: ${message}`));
    assert.equal(failures.length, 0, failures.join('\n'));
  });
}

test('after all that, the other farm is untouched, and ours can be read and adds up', async () => {
  const { ours, theirs, theirRows } = await scene();
  assert.deepEqual(await rowsOf(theirs), theirRows);
  for (const routeCase of ROUTE_CASES.filter(([route]) => route.startsWith('GET'))) {
    await attempt(await usualCaller(routeCase), routeCase[0], await routeCase[2](ours), SUCCESS);
  }
  await checkFarms(contexts[0], { error: ({ err }: any) => assert.fail(err) });
  assert.deepEqual((await verifyAll(contexts[0].db)).findings, []);
});
