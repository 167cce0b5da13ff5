import { Refusal, requireAbility, type Ability, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import { accessToRow, ownerOf, type Access, type FarmOwnedTable } from '../farms/access';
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

/** Stores records from the head of the queue in one transaction, for as long as they are of the same farm. */
async function submitRun(write: FarmWrite, access: Access, queue: Submission[]): Promise<(Stored | Refusal)[]> {
  for (const kind of new Set(queue.map((submission) => submission.kind))) {
    await kind.prepare?.(
      write,
      queue.filter((submission) => submission.kind === kind).map(({ input }) => input),
    );
  }
  const results: (Stored | Refusal)[] = [];
  const ownRows = new Set<string>();
  for (const { kind, input } of queue) {
    const [table, id] = kind.anchor(input);
    if (!ownRows.has(table + id)) {
      const isOwn = async (): Promise<boolean> => (await ownerOf(write.db, table, id)) === write.farmId;
      // The row may be one that an earlier record of this run made.
      if (!(await isOwn()) && !(await write.flush().then(isOwn))) break;
      ownRows.add(table + id);
    }
    results.push(
      await orRefusal(() => {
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
  const results: (Stored | Refusal)[] = [];
  for (let head = submissions[0]; head; head = submissions[results.length]) {
    const { kind, input } = head;
    const access = await orRefusal(() => accessToRow(context.db, user, ...kind.anchor(input), kind.ability));
    const queue = submissions.slice(results.length);
    if (access instanceof Refusal) results.push(access);
    else
      results.push(
        ...(await lockFarm(context, access.farmId, (write) => submitRun(write, access, queue), queue.length)),
      );
  }
  return results;
}
