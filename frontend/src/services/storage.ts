import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** Raise it when a stored shape changes, and upgrade the older shapes in `unwrap`. */
const FORMAT_VERSION = 1;

const deflate = (json: string): string => btoa(strFromU8(deflateSync(strToU8(json)), true));
const inflate = (base64: string): string => strFromU8(inflateSync(strToU8(atob(base64), true)));

/** Undefined for what is damaged, or was written by a newer release. Both are left as they are. */
function unwrap<Value>(text: string): Value | undefined {
  try {
    const { v, data, deflated } = JSON.parse(text);
    if (v !== FORMAT_VERSION) return undefined;
    return deflated ? JSON.parse(inflate(deflated)) : data;
  } catch {
    return undefined;
  }
}

/** The values under one prefix of the device's storage. All stored state goes through this class. */
export class Shelf<Value> {
  readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    ...path: string[]
  ) {
    this.prefix = `${['aquafarm', ...path].join('/')}/`;
  }

  async names(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** The values that are there, in no set order. */
  async read(names: string[]): Promise<Value[]> {
    const pairs = names.length ? await this.store.multiGet(names.map((name) => this.prefix + name)) : [];
    return pairs.flatMap(([, text]) => (text ? (unwrap<Value>(text) ?? []) : []));
  }

  async write(values: [name: string, value: Value][]): Promise<void> {
    if (!values.length) return;
    await this.store.multiSet(values.map(([name, value]) => [this.prefix + name, this.wrap(value)]));
  }

  async remove(names: string[]): Promise<void> {
    if (names.length) await this.store.multiRemove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.remove(await this.names());
  }

  protected wrap(data: Value): string {
    return JSON.stringify({ v: FORMAT_VERSION, data });
  }
}

/** A shelf for large values. */
export class CompressedShelf<Value> extends Shelf<Value> {
  protected override wrap(data: Value): string {
    return JSON.stringify({ v: FORMAT_VERSION, deflated: deflate(JSON.stringify(data)) });
  }
}
