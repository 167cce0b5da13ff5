import { Refusal, notFound, requireAbility, type Ability, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { accessToRow, nounOf, ownersOf, type Access, type FarmOwnedTable } from '../farms/access';
import { lockFarm, type FarmWrite } from '../farms/farmWrite';

export interface Stored {
  /** 201, or 200 for a record that was known. */
  status: number;
  rev: number;
  /** The body of the single call's answer. A sync never asks for it. */
  answer(): Promise<unknown>;
}

/** One kind of record that phones queue. Its single call and /sync both go through it. */
export interface RecordKind<Input> {
  parse(body: unknown): Input;
  /** A row that the record names, which tells the farm. */
  anchor(input: Input): [FarmOwnedTable, string];
  ability: Ability;
  /** Reads ahead for many records at once. */
  prepare?(write: FarmWrite, inputs: Input[]): Promise<void>;
  /** It must refuse before it writes: the transaction goes on with the next record. */
  apply(write: FarmWrite, access: Access, input: Input): Promise<Stored>;
}

export interface Submission<Input = unknown> {
  kind: RecordKind<Input>;
  input: Input;
}

export async function orRefusal<Result>(attempt: () => Result | Promise<Result>): Promise<Result | Refusal> {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Stores one record, and gives its call's status and answer. */
export async function submitOne<Input>(
  context: Context,
  user: User,
  kind: RecordKind<Input>,
  body: unknown,
): Promise<{ status: number; body: unknown }> {
  const input = kind.parse(body);
  const access = await accessToRow(context.db, user, ...kind.anchor(input), kind.ability);
  // A refusal is committed too: it may have raised a notification.
  const result = await lockFarm(context, access.farmId, (write) =>
    orRefusal(async () => {
      const { status, answer } = await kind.apply(write, access, input);
      return { status, body: await answer() };
    }),
  );
  if (result instanceof Refusal) throw result;
  return result;
}

/** Which farm each record is for, by the row that it names. */
class Owners {
  private readonly byTable = new Map<FarmOwnedTable, Map<string, string>>();

  async learn(db: Db, submissions: Submission[]): Promise<void> {
    const anchors = submissions.map(({ kind, input }) => kind.anchor(input));
    for (const table of new Set(anchors.map(([name]) => name))) {
      const ids = anchors.filter(([name]) => name === table).map(([, id]) => id);
      const known = this.byTable.get(table) ?? new Map<string, string>();
      for (const [id, farmId] of await ownersOf(db, table, ids)) known.set(id, farmId);
      this.byTable.set(table, known);
    }
  }

  of({ kind, input }: Submission): string | undefined {
    const [table, id] = kind.anchor(input);
    return this.byTable.get(table)?.get(id);
  }
}

/** Stores records from the head of the queue in one transaction, for as long as they are of the same farm. */
async function submitRun(
  write: FarmWrite,
  access: Access,
  queue: Submission[],
  owners: Owners,
): Promise<(Stored | Refusal)[]> {
  for (const kind of new Set(queue.map((submission) => submission.kind))) {
    await kind.prepare?.(
      write,
      queue.filter((submission) => submission.kind === kind).map(({ input }) => input),
    );
  }
  const results: (Stored | Refusal)[] = [];
  for (const submission of queue) {
    const { kind, input } = submission;
    if (!owners.of(submission)) {
      // The row may be one that an earlier record made.
      await write.flush();
      await owners.learn(write.db, [submission]);
    }
    const owner = owners.of(submission);
    if (owner && owner !== write.farmId) break;
    results.push(
      await orRefusal(() => {
        if (!owner) throw notFound(nounOf(kind.anchor(input)[0]));
        requireAbility(access.profile, kind.ability);
        return kind.apply(write, access, input);
      }),
    );
    write.rev += 1;
  }
  return results;
}

/** Judges records in order. A refusal does not stop the rest. */
export async function submitAll(
  context: Context,
  user: User,
  submissions: Submission[],
): Promise<(Stored | Refusal)[]> {
  const owners = new Owners();
  await owners.learn(context.db, submissions);
  const results: (Stored | Refusal)[] = [];
  for (let head = submissions[0]; head; head = submissions[results.length]) {
    const { kind, input } = head;
    const access = await orRefusal(() => accessToRow(context.db, user, ...kind.anchor(input), kind.ability));
    if (access instanceof Refusal) {
      results.push(access);
      continue;
    }
    const rest = submissions.slice(results.length);
    const end = rest.findIndex((next) => (owners.of(next) ?? access.farmId) !== access.farmId);
    const queue = end < 0 ? rest : rest.slice(0, end);
    const run = (write: FarmWrite): Promise<(Stored | Refusal)[]> => submitRun(write, access, queue, owners);
    results.push(...(await lockFarm(context, access.farmId, run, queue.length)));
  }
  return results;
}
