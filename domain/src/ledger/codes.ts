import { Refusal } from '../refusal';
import { read, type LedgerSource, type Reading } from './source';

function* firstFree(source: LedgerSource, after: number, codeOf: (n: number) => string): Reading<[string, number]> {
  let number = after + 1;
  while (yield* read(source.codeOwner(codeOf(number)))) number += 1;
  return [codeOf(number), number];
}

/** The typed code if no other batch has it, else the batch's present code, else the farm's next: B001, B002… */
export function* stockingCode(
  source: LedgerSource,
  batchId: string,
  typed?: string,
  present?: string,
): Reading<string> {
  if (typed) {
    const owner = yield* read(source.codeOwner(typed));
    if (owner && owner !== batchId) throw new Refusal('code_taken', `Another batch has the code ${typed}.`);
    return typed;
  }
  if (present) return present;
  const [code] = yield* firstFree(source, yield* read(source.stockings()), (n) => `B${String(n).padStart(3, '0')}`);
  return code;
}

/** The next child's code, and its suffix. */
export function childCode(source: LedgerSource, parent: { code: string; children: number }): Reading<[string, number]> {
  return firstFree(source, parent.children, (n) => `${parent.code}-${n}`);
}
