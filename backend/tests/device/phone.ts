// The app's real device code, on a disk in memory, talking to a real server.
import type { Entry, FarmCopy, LedgerEvent, OutboxRecord, Trial } from '@aquafarm/domain';
import { randomUUID } from 'node:crypto';
import { FarmDevice, type DeviceState, type Entered } from '../../../frontend/src/features/sync/device/farmDevice';
import { createSend, type Call, type Failure, type Send } from '../../../frontend/src/services/http';
import type { KeyValueStore } from '../../../frontend/src/services/storage';
import { eventInput, type FarmCaller } from '../../testing/client';

export type EventEntry = Entry & { path: '/events' };

export const recordsIn = ({ body }: Call): number => (body as { records?: unknown[] })?.records?.length ?? 0;

/** The refusal of an entry, or of its trial. */
export const refusalOf = (result: Entered | Trial): Failure | undefined =>
  'refusal' in result ? result.refusal : undefined;

export const NO_ANSWER = { code: 'unreachable', message: 'No answer.' };

/** Like a browser's storage, it keeps the part of a write that fitted. */
export class Disk implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Says which writes fail. */
  refuses = (_key: string, _value: string): boolean => false;

  getAllKeys = async (): Promise<string[]> => [...this.values.keys()];
  multiGet = async (keys: readonly string[]): Promise<[string, string | null][]> =>
    keys.map((key) => [key, this.values.get(key) ?? null]);
  multiRemove = async (keys: readonly string[]): Promise<void> => keys.forEach((key) => this.values.delete(key));
  multiSet = async (pairs: readonly (readonly [string, string])[]): Promise<void> => {
    for (const [key, value] of pairs) {
      if (this.refuses(key, value)) throw new Error('The disk is full.');
      this.values.set(key, value);
    }
  };

  keys = (part: string): string[] => [...this.values.keys()].filter((key) => key.includes(part));
  size = (): number => [...this.values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
}

export class Phone {
  device!: FarmDevice;
  hasSignal = true;
  server: string;
  aheadMs = 0;
  readonly calls: Call[] = [];
  readonly shown: DeviceState[] = [];
  /** Stands between the device and the server. */
  network = (call: Call, send: Send): Promise<unknown> => send(call);

  constructor(
    public user: Pick<FarmCaller, 'id' | 'urls' | 'session'>,
    readonly disk: Disk = new Disk(),
  ) {
    this.server = user.urls[0];
  }

  /** A phone that has the farm. Given another's disk, it is a second tab. */
  static async of(user: FarmCaller, disk?: Disk): Promise<Phone> {
    const phone = await new Phone(user, disk).start();
    await phone.sync();
    return phone;
  }

  /** Starts the app from what is on disk. */
  async start(): Promise<this> {
    await this.device?.close();
    const send = (call: Call) => {
      this.calls.push(call);
      if (!this.hasSignal) return Promise.reject(NO_ANSWER);
      return this.network(call, createSend(this.user.urls[0], this.user.session.token));
    };
    this.device = new FarmDevice({
      store: this.disk,
      send: send as Send,
      server: this.server,
      userId: this.user.session.user.id,
      farmId: this.user.id,
      now: () => new Date(Date.now() + this.aheadMs).toISOString(),
      onChange: (state) => this.shown.push(state),
    });
    await this.device.open();
    return this;
  }

  async signal(hasSignal: boolean): Promise<void> {
    this.hasSignal = hasSignal;
    await this.sync();
  }

  /** Saves a form, and waits for the pull that follows a "yes". */
  async enter(...entries: Entry[]): Promise<Entered> {
    const entered = await this.device.enter(entries);
    if (entered.status === 'stored') await this.sync();
    return entered;
  }

  sync = (): Promise<void> => this.device.sync();
  count = (batchId: string): number | undefined => this.farm.books[batchId]?.batch.state.count;
  line = (batchId: string, id: string): LedgerEvent => this.farm.books[batchId].lines.find((line) => line.id === id)!;
  /** How many records each `POST /sync` carried. */
  syncSizes = (): number[] => this.calls.filter(({ url }) => url === '/sync').map(recordsIn);

  get farm(): FarmCopy {
    return this.device.state.farm!;
  }

  get records(): OutboxRecord[] {
    return this.device.state.records;
  }
}

export function event(...args: Parameters<typeof eventInput>): EventEntry {
  return { path: '/events', body: eventInput(...args) };
}

export const deaths = (batchId: string, at: string, count: number): EventEntry =>
  event(batchId, 'mortality', at, { count, cause: 'disease' });

export function stocking(unit_id: string, at: string, count: number, payload: object = {}): EventEntry {
  const fish = { species: 'Tilapia', hatchery: 'Sanaga', avg_weight_g: 5 };
  return event(randomUUID(), 'stocking', at, { ...fish, unit_id, count, ...payload });
}

export function split(
  batchId: string,
  at: string,
  target_unit_id: string,
  count: number,
  child_batch_id: string = randomUUID(),
): EventEntry {
  return event(batchId, 'transfer', at, { mode: 'split', target_unit_id, child_batch_id, count });
}

export function correction(original: LedgerEvent, payload: object): EventEntry {
  const { batch_id, type, at, id } = original;
  return { ...event(batch_id, type, at, { ...original.payload, ...payload }, { replaces: id }), original };
}

export function deletion(original: LedgerEvent): Entry {
  return { path: '/event-deletions', body: { client_id: randomUUID(), event_id: original.id }, original };
}

/** The entry as its form saves it after a change. */
export function changed(entry: EventEntry, payload: object): EventEntry {
  return {
    path: '/events',
    original: entry.original,
    body: { ...entry.body, payload: { ...entry.body.payload, ...payload } } as EventEntry['body'],
  };
}
