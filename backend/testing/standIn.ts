// The real backend on a database in memory, for tests only. Anyone may sign in, and it can be told to misbehave.
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, parse, signInSchema, type Session } from '@aquafarm/domain';
import type { FastifyRequest } from 'fastify';
import { addMember, findUser, insertUser } from '../src/accounts/queries';
import { hashSecret } from '../src/accounts/secrets';
import { describeSession } from '../src/accounts/sessions';
import { buildApp } from '../src/app';
import type { Context } from '../src/context';
import { openSqlite } from '../src/db/connection';
import { migrate } from '../src/db/migrate';
import { createFarm } from '../src/farms/service';
import { readSettings } from '../src/settings';
import { FarmCaller } from './client';

/** Which calls a fault strikes. By default every call to the API, until `mend`. */
export interface Aim {
  /** The start of the path, such as `/sync`. */
  path?: string;
  times?: number;
}

type Fault = Aim & ({ kind: 'fail'; refusal: Refusal } | { kind: 'delay'; ms: number } | { kind: 'dropReply' });

async function userAt({ db, now }: Context, email: string) {
  return (await findUser(db, email)) ?? (await insertUser(db, { email, password_hash: '', created_at: now() }))!;
}

/** An address always gets the same token. A new one becomes an Admin of the stand-in's farm. */
async function admit(context: Context, farmId: string, email: string): Promise<Session> {
  const { db, now } = context;
  const isNew = !(await findUser(db, email));
  const user = await userAt(context, email);
  if (isNew) await addMember(db, farmId, user.id, 'admin');
  const token = `stand-in-${user.email}`;
  const session = { token_hash: hashSecret(token), user_id: user.id, renewed_at: now() };
  await db.insertInto('sessions').orReplace().values(session).execute();
  return describeSession(db, user, token);
}

/** With `webRoot` it also serves that web build, which no fault touches. */
export async function startStandIn(webRoot?: string) {
  const settings = readSettings({ AUTH_RATE_LIMIT: '100000', LOG_LEVEL: 'silent' });
  const context: Context = { db: openSqlite(':memory:'), settings, now: () => new Date().toISOString() };
  await migrate(context.db);
  const owner = await userAt(context, 'owner@example.com');
  const farm = await createFarm(context, owner, { name: 'Lake Side', country: 'Cameroon', tz: 'UTC' });

  let faults: Fault[] = [];
  function strike<Kind extends Fault['kind']>(kind: Kind, { url, method }: FastifyRequest) {
    if (url.startsWith('/app') || method === 'OPTIONS') return undefined;
    const fault = faults.find((it) => it.kind === kind && url.startsWith(it.path ?? '/') && it.times !== 0);
    if (fault?.times) fault.times -= 1;
    return fault as Extract<Fault, { kind: Kind }> | undefined;
  }

  const app = buildApp(context, webRoot);
  app.addHook('preHandler', async (request, reply) => {
    const delay = strike('delay', request);
    if (delay) await sleep(delay.ms);
    const failure = strike('fail', request);
    if (failure) throw failure.refusal;
    if (request.url !== '/auth/signin') return;
    return reply.send(await admit(context, farm.id, parse(signInSchema, request.body).email));
  });
  app.addHook('onSend', async (request, _reply, payload) => {
    if (!strike('dropReply', request)) return payload;
    // Cut in the middle: a browser that has had no byte at all sends the call again unasked.
    request.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 99\r\n\r\n{');
    return payload;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    context,
    /** A caller of the stand-in's farm. */
    signIn: async (email = owner.email) => new FarmCaller([url], await admit(context, farm.id, email), farm.id),
    /** Refuses calls before they do anything. */
    fail: (aim: Aim = {}, refusal = new Refusal('unavailable', 'The stand-in was told to fail.')) =>
      void faults.push({ ...aim, kind: 'fail', refusal }),
    delay: (ms: number, aim: Aim = {}) => void faults.push({ ...aim, kind: 'delay', ms }),
    /** Commits calls, then breaks the connection. */
    dropReply: (aim: Aim = {}) => void faults.push({ ...aim, kind: 'dropReply' }),
    mend: () => void (faults = []),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.db.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
