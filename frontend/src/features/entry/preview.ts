import {
  batchStartedBy,
  batchesOf,
  receiverOf,
  startOfFarmDay,
  type Entry,
  type FarmCopy,
  type Happening,
  type LedgerEvent,
  type RefusalBody,
  type Trial,
  type Verdict,
} from '@aquafarm/domain';
import { isOnDevice, type Stretch } from './hooks/useLedgerReach';

/** What the device makes of some entries, taken together. */
export interface Preview {
  before: FarmCopy;
  after: FarmCopy;
  verdicts: Verdict[];
  refused?: { refusal: RefusalBody; entry: Entry };
  /** Part of it lies before the ledger on the device, so only the server can judge it. */
  isUnknown: boolean;
  /** The recorded harvests that the entries put inside a hold. */
  breaches: LedgerEvent[];
  /** The stretches of ledger that a full judgement needs, and that the device lacks. */
  missing: Stretch[];
}

function stretchesOf(event: Happening, tz: string): Stretch[] {
  const holdsFrom = event.type === 'health' ? startOfFarmDay(event.payload.start, tz) : event.at;
  return batchesOf(event).map((batchId) => ({ batchId, from: holdsFrom < event.at ? holdsFrom : event.at }));
}

function missingFor(entries: Entry[], verdicts: Verdict[], farm: FarmCopy): Stretch[] {
  const added = entries.flatMap((entry) => (entry.path === '/events' ? [entry.body] : []));
  const removed = entries.flatMap((entry) => ('original' in entry && entry.original ? [entry.original] : []));
  const started = added.map(batchStartedBy);
  const needed = [
    ...added.flatMap((event) => stretchesOf(event, farm.farm.tz)).filter(({ batchId }) => !started.includes(batchId)),
    ...[...removed, ...verdicts.flatMap((verdict) => verdict.restated.filter(receiverOf))].flatMap((event) =>
      stretchesOf(event, farm.farm.tz),
    ),
  ];
  // A book holds fewer feedings than other events, so it may reach back to one and still lack it.
  const feedings = removed
    .filter(
      ({ type, id, batch_id }) => type === 'feeding' && !farm.books[batch_id]?.lines.some((line) => line.id === id),
    )
    .flatMap((event) => stretchesOf(event, farm.farm.tz));
  return [...needed.filter((stretch) => !isOnDevice(farm, stretch)), ...feedings];
}

/** The grades of one form leave together, so the batch had what is left for this one plus those ahead of it. */
function refusalOfAll(refusal: RefusalBody, entry: Entry, verdicts: Verdict[]): Preview['refused'] {
  const isGrade = entry.path === '/events' && entry.body.type === 'transfer';
  if (!isGrade || refusal.available === undefined) return { refusal, entry };
  const available = verdicts.reduce((sum, { add }) => sum + (add?.parcel?.count ?? 0), refusal.available);
  return { refusal: { ...refusal, available }, entry };
}

export function previewOf(before: FarmCopy, entries: Entry[], trials: Trial[]): Preview {
  const fitting = trials.filter((trial) => trial.outcome === 'fits');
  const verdicts = fitting.flatMap((trial) => trial.verdict ?? []);
  const last = trials.at(-1);
  return {
    before,
    after: fitting.at(-1)?.after ?? before,
    verdicts,
    refused:
      last?.outcome === 'refused'
        ? refusalOfAll(last.refusal, entries[trials.length - 1] as Entry, verdicts)
        : undefined,
    isUnknown: trials.some((trial) => trial.outcome === 'unknown'),
    breaches: verdicts.flatMap((verdict) => verdict.breaches),
    missing: missingFor(entries, verdicts, before),
  };
}
