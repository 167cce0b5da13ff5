import assert from 'node:assert/strict';
import type { FarmCaller } from '../../testing/client';
import { asRecords, oneDeath } from '../../testing/history';

/**
 * Phones that record single deaths, late ones too, until they are stopped or the server stops answering. Half of them
 * send one at a time, and half send five through /sync.
 */
export function startWriters(farm: FarmCaller, batch: string, phones = 6) {
  const sent: any[] = [];
  const acknowledged = new Set<string>();
  let isStopped = false;

  async function write(count: number) {
    while (!isStopped) {
      const events = Array.from({ length: count }, (_, n) => oneDeath(batch, 1 + ((sent.length + n) % 9)));
      sent.push(...events);
      const call = count > 1 ? farm.call('POST', '/sync', asRecords(events)) : farm.call('POST', '/events', events[0]);
      const answer = await call.catch(() => undefined);
      if (!answer || answer.status === 503) return;
      for (const { status } of answer.body.results ?? [answer]) assert.equal(status, 201, JSON.stringify(answer.body));
      for (const { client_id } of events) acknowledged.add(client_id);
    }
  }
  const ended = Promise.all(Array.from({ length: phones }, (_, n) => write(n % 2 ? 5 : 1)));
  const stop = () => {
    isStopped = true;
    return ended;
  };
  return { sent, acknowledged, ended, stop };
}

/** Every acknowledged record is there; and once the phones have sent all again, each is there once. */
export async function assertNoneLostOrDoubled(
  farm: FarmCaller,
  batch: string,
  writers: ReturnType<typeof startWriters>,
) {
  const storedIds = async () => (await farm.timeline(batch, '?types=mortality')).map(({ id }) => id);
  const survivors = new Set(await storedIds());
  assert.deepEqual(
    [...writers.acknowledged].filter((id) => !survivors.has(id)),
    [],
  );
  assert.equal((await farm.batch(batch)).totals.dead, survivors.size);

  const { results } = await farm.post('/sync', asRecords(writers.sent));
  assert.deepEqual(
    results.map(({ status }) => status),
    writers.sent.map(({ client_id }) => (survivors.has(client_id) ? 200 : 201)),
  );
  assert.deepEqual((await storedIds()).sort(), writers.sent.map(({ client_id }) => client_id).sort());
  assert.equal((await farm.batch(batch)).totals.dead, writers.sent.length);
}
