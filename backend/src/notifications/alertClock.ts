import { setImmediate as letRequestsIn, setTimeout as sleep } from 'node:timers/promises';
import { alertHourPassed } from '@aquafarm/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../context';
import { lockFarmQuietly } from '../farms/quietWrite';
import { raiseTimedAlerts } from './timedAlerts';

const TICK_MS = 30_000;

type ErrorLog = Pick<FastifyBaseLogger, 'error'>;

/** The farms that have changed, or whose clock has passed an alert's hour, since their last check. */
async function farmsDue({ db, now }: Context): Promise<string[]> {
  const farms = await db
    .selectFrom('farms')
    .leftJoin('alert_checks', 'alert_checks.farm_id', 'farms.id')
    .select(['id', 'tz', 'rev', 'checked_rev', 'checked_at'])
    .execute();
  return farms
    .filter(
      ({ tz, rev, checked_rev, checked_at }) =>
        !checked_at || rev !== checked_rev || alertHourPassed(checked_at, now(), tz),
    )
    .map((farm) => farm.id);
}

/** One round. A farm that fails is tried again in the next, and does not hold up the others. */
export async function checkFarms(context: Context, log: ErrorLog, signal?: AbortSignal): Promise<void> {
  for (const farmId of await farmsDue(context)) {
    if (signal?.aborted) return;
    await lockFarmQuietly(context, farmId, raiseTimedAlerts).catch((err: unknown) =>
      log.error({ err, farm_id: farmId }, 'timed alerts failed'),
    );
    await letRequestsIn();
  }
}

/** Raises the timed alerts from now on. The function that it returns stops it. */
export function startAlertClock(context: Context, log: ErrorLog): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  async function keepChecking(): Promise<void> {
    while (!signal.aborted) {
      await checkFarms(context, log, signal).catch((err: unknown) => log.error({ err }, 'timed alerts failed'));
      await sleep(TICK_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const running = keepChecking();
  return () => {
    stopper.abort();
    return running;
  };
}
