import type { AnyObjectSchema, InferType } from 'yup';
import {
  REQUIRED,
  anyRecord,
  choice,
  day,
  flag,
  id,
  instant,
  measure,
  name,
  record,
  text,
  whole,
} from '../input/fields';
import { invalid } from '../input/parse';
import { problem } from '../input/problems';
import { parseQuickly } from '../input/quickPass';
import type { EventInput } from './events';

export const EVENT_TYPES = [
  'stocking',
  'sampling',
  'mortality',
  'transfer',
  'harvest',
  'recount',
  'feeding',
  'health',
] as const;
export const TRANSFER_MODES = ['whole', 'split', 'merge'] as const;
export const HEALTH_KINDS = ['vaccine', 'treatment', 'quarantine'] as const;
export const USUAL_CAUSES = ['disease', 'low oxygen', 'predation', 'handling', 'cull', 'escape', 'unknown'] as const;

const note = text();
const fishCount = whole(1);
const fishWeight = measure(0.0001, 1_000_000);

export const stockingSchema = record({
  unit_id: id().required(REQUIRED),
  species: name().required(REQUIRED),
  count: fishCount.required(REQUIRED),
  avg_weight_g: fishWeight.required(REQUIRED),
  hatchery: name().required(REQUIRED),
  code: text(40),
  seed_lot: name(),
  note,
});

export const samplingSchema = record({
  sample_count: fishCount.required(REQUIRED),
  total_weight_g: measure(0.0001, 1e10).required(REQUIRED),
  note,
});

export const mortalitySchema = record({ count: fishCount.required(REQUIRED), cause: text().default('unknown'), note });

export const wholeTransferSchema = record({
  mode: choice(['whole']).required(REQUIRED),
  target_unit_id: id().required(REQUIRED),
  note,
});

export const splitSchema = record({
  mode: choice(['split']).required(REQUIRED),
  target_unit_id: id().required(REQUIRED),
  child_batch_id: id().required(REQUIRED),
  count: fishCount.required(REQUIRED),
  avg_weight_g: fishWeight,
  note,
});

export const mergeSchema = record({
  mode: choice(['merge']).required(REQUIRED),
  target_batch_id: id().required(REQUIRED),
  count: fishCount,
  avg_weight_g: fishWeight,
  note,
});

export const harvestSchema = record({
  count: fishCount.required(REQUIRED),
  total_kg: measure(0.001, 1e8).required(REQUIRED),
  final: flag(),
  count_estimated: flag(),
  buyer: text(),
  note,
});

export const recountSchema = record({ count: whole(0).required(REQUIRED), note });

export const feedingSchema = record({
  feed_lot_id: id().required(REQUIRED),
  kg: measure(0.001, 1e7).required(REQUIRED),
  note,
});

export const healthSchema = record({
  kind: choice(HEALTH_KINDS).required(REQUIRED),
  product: name(),
  dose: text(),
  start: day().required(REQUIRED),
  end: day().test('order', problem('before_start'), (end, { parent }) => !end || !(end < parent.start)),
  withdrawal_days: whole(0, 3650).required(REQUIRED),
  note,
});

const transferModeSchema = record({ mode: choice(TRANSFER_MODES).required(REQUIRED) });
const TRANSFER_SCHEMAS = { whole: wholeTransferSchema, split: splitSchema, merge: mergeSchema };
const PAYLOAD_SCHEMAS = {
  stocking: stockingSchema,
  sampling: samplingSchema,
  mortality: mortalitySchema,
  harvest: harvestSchema,
  recount: recountSchema,
  feeding: feedingSchema,
  health: healthSchema,
};

export const envelopeSchema = record({
  client_id: id().required(REQUIRED),
  batch_id: id().required(REQUIRED),
  type: choice(EVENT_TYPES).required(REQUIRED),
  at: instant().required(REQUIRED),
  payload: anyRecord().required(REQUIRED),
  replaces: id(),
  reason: text(),
  confirm: flag(),
});

export const deletionSchema = record({ event_id: id().required(REQUIRED), reason: text() });
export type DeletionInput = InferType<typeof deletionSchema>;

/** Checks the body of `POST /events`. */
export function parseEvent(body: unknown): EventInput {
  const envelope = parseQuickly(envelopeSchema, body);
  const schema: AnyObjectSchema =
    envelope.type === 'transfer'
      ? TRANSFER_SCHEMAS[parseQuickly(transferModeSchema, envelope.payload).mode]
      : PAYLOAD_SCHEMAS[envelope.type];
  const payload = parseQuickly(schema, envelope.payload);
  for (const field of ['child_batch_id', 'target_batch_id']) {
    if (payload[field] === envelope.batch_id) throw invalid(field, problem('same_batch'));
  }
  return { ...envelope, payload } as EventInput;
}
