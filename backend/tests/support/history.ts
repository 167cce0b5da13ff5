import { addLot, addTable, moveInput } from '../../src/feed/__tests__/fixtures';
import { ago, dayAgo, type FarmCaller } from '../../testing/client';
import { asRecords, oneDeath } from './writers';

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
