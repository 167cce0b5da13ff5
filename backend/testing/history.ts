import { randomUUID } from 'node:crypto';
import { addLot, addTable, moveInput } from '../src/feed/__tests__/fixtures';
import { ago, dayAgo, eventInput, newEmail, type FarmCaller } from './client';

export const oneDeath = (batch: string, daysAgo = 1) =>
  eventInput(batch, 'mortality', ago(daysAgo), { count: 1, cause: 'unknown' });

export const asRecords = (events: object[]) => ({ records: events.map((body) => ({ path: '/events', body })) });

/**
 * Enters every kind of event, with late entries, corrections and deletions, and enough lines for a checkpoint.
 * It leaves T1 with 8,055 fish, T1-1 with 1,400, T2 harvested, and 443 kg in the lot.
 */
export async function enterHistory(farm: FarmCaller) {
  const lot = await addLot(farm, 500);
  const table = (await addTable(farm)).id;
  const parent = await farm.stock(ago(90), 10_000, 5, { code: 'T1' });
  const other = await farm.stock(ago(80), 600, 300, { code: 'T2', hatchery: 'Wouri' });
  const feed = (days: number, kg: number, more = {}) =>
    farm.enter(parent, 'feeding', ago(days), { feed_lot_id: lot, kg }, { confirm: true, ...more });

  await farm.enter(parent, 'sampling', ago(80), { sample_count: 30, total_weight_g: 451 });
  const child = await farm.split(parent, ago(60), 2000, { avg_weight_g: 21.5 });
  await farm.enter(other, 'transfer', ago(50), { mode: 'merge', target_batch_id: child, count: 100 });
  await farm.enter(child, 'transfer', ago(45), { mode: 'whole', target_unit_id: await farm.addUnit({ type: 'cage' }) });
  await farm.enter(parent, 'recount', ago(40), { count: 8100 });
  const harvest = await farm.enter(child, 'harvest', ago(30), { count: 700, total_kg: 280 });
  await farm.enter(other, 'harvest', ago(20), { count: 490, total_kg: 245, final: true });
  await farm.post('/sync', asRecords(Array.from({ length: 40 }, (_, n) => oneDeath(parent, 1 + ((n * 7) % 30)))));

  await feed(85, 30);
  await feed(84, 52, { replaces: await feed(84, 20), reason: 'Misread' }).then((id) => feed(84, 25, { replaces: id }));
  await farm.must('DELETE', `/events/${await feed(83, 10)}`);
  await farm.post('/stock-moves', moveInput(lot, -2, { kind: 'adjust', reason: 'Wet bag' }));

  // Entered late, it follows the split and puts the child's harvest inside a hold.
  const treatment = {
    kind: 'treatment',
    product: 'Florfenicol',
    start: dayAgo(70),
    end: dayAgo(65),
    withdrawal_days: 40,
  };
  const health = await farm.enter(parent, 'health', ago(70), treatment);
  const misspelt = await farm.enter(parent, 'mortality', ago(35), { count: 9, cause: 'PREDATION' });
  const death = await farm.enter(parent, 'mortality', ago(34), { count: 5, cause: 'Predation' });
  await farm.must('DELETE', `/events/${misspelt}?reason=Entered+twice`);
  const mistaken = await farm.split(parent, ago(33), 50);
  await farm.must('DELETE', `/events/${(await farm.timeline(mistaken))[0].id}`);
  return { lot, table, parent, child, other, harvest, health, death };
}

/** That history, and one of everything else that a farm keeps. */
export async function enterEverything(farm: FarmCaller) {
  const [history, farm_id] = [await enterHistory(farm), farm.id];
  const unit = (await farm.batch(history.parent)).unit_id;
  const rule = (await farm.post('/alert-rules', { farm_id, param: 'do_mgl', min: 4 })).id;
  const sensor = await farm.post('/sensors', { unit_id: unit, name: 'Buoy' });
  await farm.call('POST', '/sensors/readings', { do_mgl: 3.1 }, { 'x-sensor-key': sensor.key });
  const reading = randomUUID();
  await farm.post('/readings', { client_id: reading, unit_id: unit, at: ago(2), ph: 7.2, temp_c: 27.5 });
  await farm.post('/plant-results', { harvest_event_id: history.harvest, received_kg: 280, fillet_kg: 140 });
  const trace = await farm.post('/trace-codes', { batch_id: history.other });
  const invite = await farm.post('/invites', { farm_id, email: newEmail(), profile: 'feeder' });
  return { ...history, unit, rule, sensor, reading, trace, invite };
}
