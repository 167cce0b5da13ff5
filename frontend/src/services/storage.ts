import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

/** Raise it when a stored shape changes, and upgrade the older shapes in `unwrap`. */
const FORMAT_VERSION = 1;

function unwrap<Value>(text: string): Value | undefined {
  const { v, data } = JSON.parse(text);
  // What a newer release wrote is left alone.
  return v === FORMAT_VERSION ? data : undefined;
}

/** The values under one prefix of the device's storage. All stored state goes through this class. */
export class Shelf<Value> {
  private readonly prefix: string;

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

  async read(names: string[]): Promise<Value[]> {
    const pairs = names.length ? await this.store.multiGet(names.map((name) => this.prefix + name)) : [];
    return pairs.flatMap(([, text]) => (text ? (unwrap<Value>(text) ?? []) : []));
  }

  async write(values: [name: string, value: Value][]): Promise<void> {
    if (!values.length) return;
    await this.store.multiSet(
      values.map(([name, data]) => [this.prefix + name, JSON.stringify({ v: FORMAT_VERSION, data })]),
    );
  }

  async remove(names: string[]): Promise<void> {
    if (names.length) await this.store.multiRemove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    await this.remove(await this.names());
  }
}
