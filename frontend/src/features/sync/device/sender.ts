import {
  MAX_SYNC_BYTES,
  MAX_SYNC_RECORDS,
  dueRecords,
  recordId,
  sameBody,
  type OutboxRecord,
  type RefusalBody,
  type SyncResult,
} from '@aquafarm/domain';
import { strToU8 } from 'fflate';
import { toFailure, type Failure, type Send } from '../../../services/http';
import type { Outbox } from './outbox';

/** A weak signal halves the calls down to this, so that one gets through within the timeout. */
const FEWEST_ON_WEAK_SIGNAL = 25;
/** A record on which the server fails in this many rounds turns red, and lets the others by. */
const MAX_STRIKES = 5;
/** Failures of a whole call that one of its records can cause. */
const MAYBE_ONE_RECORD: Failure['code'][] = ['too_large', 'invalid', 'internal'];

const onWire = ({ path, body }: OutboxRecord): object => ({ path, body });

/** The first records that fit one call, and at least one. */
function oneCall(records: OutboxRecord[], maxRecords: number): OutboxRecord[] {
  const first = records.slice(0, maxRecords);
  let bytes = 0;
  const over = first.findIndex((record) => (bytes += strToU8(JSON.stringify(onWire(record))).length) > MAX_SYNC_BYTES);
  return over < 0 ? first : first.slice(0, Math.max(over, 1));
}

/** Sends the outbox through `POST /sync`, in order. */
export class Sender {
  private maxRecords = MAX_SYNC_RECORDS;
  private strikes = 0;

  constructor(
    private readonly outbox: Outbox,
    private readonly send: Send,
    private readonly farmId: string,
    private readonly onProgress: () => void,
  ) {}

  /** Resolves once every due record has a verdict. `isInTouch` says that the farm answered a moment ago. */
  async sendAll(isInTouch: boolean): Promise<void> {
    if (!dueRecords(this.outbox.records).length) return;
    // Without this, a try with no signal would put records in doubt, and a lost membership would turn them all red.
    if (!isInTouch) await this.send({ url: `/farms/${this.farmId}/standing` });
    for (let call = await this.claim(); call.length; call = await this.claim()) {
      this.onProgress();
      const results = await this.post(call).catch((error: unknown) => this.narrowDown(call, toFailure(error)));
      if (results) await this.settle(call, results);
    }
  }

  /** The next call's records, marked on disk as sent before they go. */
  private claim(): Promise<OutboxRecord[]> {
    const { outbox } = this;
    const next = (): OutboxRecord[] => oneCall(dueRecords(outbox.records), this.maxRecords);
    return outbox.turns.take(async () => {
      let call = next();
      for (let checked: OutboxRecord[] | undefined; checked !== outbox.records; call = next()) {
        checked = outbox.records;
        await outbox.reread(call.map(recordId));
      }
      await outbox.mark(call.filter((record) => !record.sent).map((record) => ({ ...record, sent: true })));
      return call;
    });
  }

  private async post(call: OutboxRecord[]): Promise<SyncResult[]> {
    const body = { records: call.map(onWire) };
    const { results } = await this.send<{ results?: SyncResult[] }>({ url: '/sync', method: 'POST', body });
    const isWhole = results?.length === call.length && results.every((result) => result.error ?? result.rev);
    if (!isWhole) throw { code: 'unreachable', message: 'The answer was not one of ours.' } satisfies Failure;
    this.maxRecords = Math.min(this.maxRecords * 2, MAX_SYNC_RECORDS);
    this.strikes = 0;
    return results;
  }

  /** After a failed call: nothing, to try half of it; a verdict on the one record at fault; or the round fails. */
  private narrowDown(call: OutboxRecord[], failure: Failure): SyncResult[] | undefined {
    const half = Math.ceil(call.length / 2);
    if (failure.code === 'unreachable') this.maxRecords = Math.max(half, FEWEST_ON_WEAK_SIGNAL);
    if (!MAYBE_ONE_RECORD.includes(failure.code)) throw failure;
    this.maxRecords = half;
    if (call.length > 1) return undefined;
    if (failure.code === 'internal' && ++this.strikes < MAX_STRIKES) throw failure;
    this.strikes = 0;
    return [{ status: 400, error: failure as RefusalBody }];
  }

  private settle(call: OutboxRecord[], results: SyncResult[]): Promise<void> {
    const { outbox } = this;
    return outbox.turns.take(async () => {
      await outbox.reread(call.map(recordId));
      const judged = call.flatMap((sent, n): OutboxRecord[] => {
        const record = outbox.find(recordId(sent));
        // It was discarded or mended while the call was out.
        if (!record?.sent || !sameBody(record, sent)) return [];
        const { error, rev } = results[n] as SyncResult;
        return [error ? { ...record, sent: undefined, refusal: error } : { ...record, stored_rev: rev }];
      });
      // A "yes" is not written: a restart only sends the record again, to whatever the server is by then.
      outbox.hold(judged.filter((record) => !record.refusal));
      await outbox.mark(judged.filter((record) => record.refusal));
    });
  }
}
