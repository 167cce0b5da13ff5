import { randomUUID } from 'node:crypto';
import type { FarmCaller } from '../backend/testing/client';
import { type App, ago, dayAgo, eventInput, expect, test } from './support';

const shown = (day: string) =>
  new Date(day)
    .toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' })
    .replace('Sept', 'Sep');
const treatment = (start: number, end: number | null, withdrawal_days: number) => ({
  kind: 'treatment',
  product: 'Florfenicol',
  start: dayAgo(start),
  end: end === null ? null : dayAgo(end),
  withdrawal_days,
});
const part = (app: App, name: string) => app.page.getByRole('group', { name, exact: true });

async function saveAnyway(app: App) {
  await app.tap('Save anyway');
  await expect(app.button('Save')).toBeHidden();
}

test('check 2: 10,000 fish stocked at 5 g show a biomass of 50 kg and are active', async ({ app, farm }) => {
  await farm.addUnit();
  await app.open(farm, 'batches');
  await app.button('Stock a batch').first().click();
  await app.fill({ Species: 'Tilapia', 'Number of fish': '10.000', 'Average weight': '5', Hatchery: 'Sanaga' });
  await app.sees('10,000 fish, 50 kg after this');
  await app.isAccessible();
  await app.button('Save').dblclick();
  await app.tap(/^B001/);
  await app.seesFigure('Biomass', '50 kg');
  await app.seesFigure('Status', 'Active');
  expect(await farm.all(`/batches?farm_id=${farm.id}`)).toMatchObject([{ biomass_kg: 50, status: 'active' }]);
});

test('check 6: a harvest inside a withdrawal period is blocked, and the allowed day is shown', async ({
  app,
  farm,
}) => {
  const batch = await farm.stock(ago(60), 1000, 400);
  await farm.enter(batch, 'health', ago(5), treatment(5, 1, 10));
  await app.open(farm, `harvest-form?batchId=${batch}`);
  await app.sees(`No harvest before ${shown(dayAgo(-9))}`);
  await app.fill({ 'Total weight': '40', 'Fish harvested': '100' });
  await app.tap('Save');
  await app.sees(`Harvest is allowed from ${shown(dayAgo(-9))}.`);
  await app.isAccessible();
  await app.tap('See the health record');
  await expect(app.button(/^Correct/)).toBeVisible();
  expect(await farm.batch(batch)).toMatchObject({ count_current: 1000 });
});

test('deaths are saved in 3 taps from launch, by a feeder', async ({ app, farm, page }) => {
  const batch = await farm.stock(ago(9), 10_000, 5);
  await farm.stock(ago(9), 500, 5);
  await app.open(await farm.join('feeder'));
  await app.tap(/deaths.*Pond 1|Pond 1.*deaths/i);
  await expect(app.input('Dead fish')).toBeFocused();
  await page.keyboard.type('12');
  await app.sees('9,988 fish, 49.9 kg after this');
  await app.isAccessible();
  await app.save();
  await expect.poll(async () => (await farm.timeline(batch))[0].payload).toEqual({ count: 12, cause: 'unknown' });
});

test('a correction shows what changes in the batch and its child, and keeps the instant', async ({ app, farm }) => {
  const batch = await farm.stock(ago(30), 1000, 10);
  const at = `${dayAgo(20)}T09:15:42.123Z`;
  const sampling = await farm.enter(batch, 'sampling', at, { sample_count: 10, total_weight_g: 200 });
  const child = await farm.split(batch, ago(10), 400);
  await app.open(farm, `sampling-form?batchId=${batch}&eventId=${sampling}`);
  await expect(app.input('Their total weight')).toHaveValue('200');
  await app.fill({ 'Their total weight': '250', Time: '8' });
  await app.fill({ Time: '9h15' });
  await app.seesFigure('Biomass', '12 kg → 15 kg');
  await app.seesFigure('Biomass', '8 kg → 10 kg');
  await app.isAccessible();
  await app.tap('Save');
  await app.sees('Fill this in.');
  await app.fill({ Reason: 'Misread the scale' });
  await app.save();
  await expect.poll(async () => (await farm.batch(child)).avg_weight_g).toBe(25);
  expect((await farm.timeline(batch))[1]).toMatchObject({ at, replaces: sampling, reason: 'Misread the scale' });
});

test('a late entry goes to the batch that was in the unit then, unless a later event would break', async ({
  app,
  farm,
}) => {
  const unit_id = await farm.addUnit();
  const old = await farm.stock(ago(40), 1000, 300, { unit_id });
  await farm.enter(old, 'harvest', ago(10), { count: 990, total_kg: 300, final: true });
  await farm.stock(ago(5), 5000, 2, { unit_id });
  await app.open(farm, `mortality-form?unitId=${unit_id}`);
  await app.sees('B002 · Pond 1');
  await app.pickDay('Date', dayAgo(20));
  await app.sees('B001 · Pond 1');
  await app.fill({ 'Dead fish': '11' });
  await app.sees(`A later entry would no longer be possible: Harvest, ${shown(dayAgo(10))}, 09:00.`);
  await app.tap('See that entry');
  await expect(app.button(/^Correct/)).toBeVisible();
  await app.tap('Back');
  await expect(app.input('Dead fish')).toHaveValue('11');
  await app.fill({ 'Dead fish': '8' });
  await app.save();
  await expect.poll(async () => (await farm.batch(old)).totals).toMatchObject({ dead: 8, count_difference: -2 });
});

async function enterDeathsInLongBatch(app: App, farm: FarmCaller) {
  const batch = await farm.stock(ago(150), 1000, 10);
  const deaths = Array.from({ length: 120 }, (_, n) => eventInput(batch, 'mortality', ago(120 - n), { count: 1 }));
  await farm.post('/sync', { records: deaths.map((body) => ({ path: '/events', body })) });
  await app.open(farm, `mortality-form?batchId=${batch}`);
  await app.fill({ 'Dead fish': '5' });
}

test('an entry older than the ledger on the phone waits for the server offline, and is judged online', async ({
  app,
  farm,
  context,
}) => {
  await enterDeathsInLongBatch(app, farm);
  await context.setOffline(true);
  await app.pickDay('Date', dayAgo(130));
  await app.sees('only the server can check it');
  await context.setOffline(false);
  await app.sees('995 fish, 9.95 kg after this');
  await app.sees('With the later entries: 875 fish, 8.75 kg');
  await app.pickDay('Date', dayAgo(150));
  await app.fill({ Time: '08:00' });
  await app.sees(`began only on ${shown(dayAgo(150))}, 09:00`);
});

test('older records are fetched once for a form and its preview', async ({ app, farm, page }) => {
  await enterDeathsInLongBatch(app, farm);
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await app.pickDay('Date', dayAgo(130));
  await app.sees('995 fish, 9.95 kg after this');
  expect(urls.filter((url) => url.includes('/book?'))).toHaveLength(1);
});

test('older records are fetched again after a gap in the signal that no round met', async ({ app, farm, page }) => {
  await enterDeathsInLongBatch(app, farm);
  await page.route('**/book?*', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), app.pickDay('Date', dayAgo(130))]);
  await app.sees('only the server can check it');
  await page.unrouteAll({ behavior: 'wait' });
  await app.sees('995 fish, 9.95 kg after this');
});

test('a round saves the deaths of several units together, and names the batch that is overdrawn', async ({
  app,
  farm,
}) => {
  const batches = [
    await farm.stock(ago(9), 1000, 5),
    await farm.stock(ago(9), 200, 5),
    await farm.stock(ago(9), 300, 5),
  ];
  await app.open(farm, 'mortality-round');
  await app.tap('Save');
  await app.sees('Type the deaths of at least one unit.');
  await app.fill({ 'Pond 1 · B001': '7', 'Pond 2 · B002': '0', 'Pond 3 · B003': '301' });
  await expect(app.page.getByRole('alert')).toContainText(/B003.*only 300 fish/);
  await app.fill({ 'Pond 3 · B003': '3' });
  await part(app, 'Pond 3 · B003').getByRole('combobox').selectOption('predation');
  await app.sees('10 dead fish in 2 batches');
  await app.isAccessible();
  await app.save();
  const counts = () => Promise.all(batches.map(async (id) => (await farm.batch(id)).count_current));
  await expect.poll(counts).toEqual([993, 200, 297]);
  expect((await farm.timeline(batches[2]!))[0].payload.cause).toBe('predation');
});

test('a grading fills an empty unit, mixes into an occupied one, and samples what stays', async ({ app, farm }) => {
  const batch = await farm.stock(ago(9), 1000, 100);
  await farm.stock(ago(9), 100, 70, { species: ' TILAPIA' });
  await farm.addUnit();
  await app.open(farm, `grading-form?batchId=${batch}`);
  await app.tap('Add a grade');
  for (const [title, count, weight, unit] of [
    ['Grade 1', '300', '150', 'Pond 3 (empty)'],
    ['Grade 2', '300', '50', 'Pond 2 (B002)'],
  ] as const) {
    await part(app, title).getByRole('textbox', { name: 'Fish moved' }).fill(count);
    await part(app, title).getByRole('textbox', { name: 'Average weight' }).fill(weight);
    await part(app, title).getByRole('combobox').selectOption({ label: unit });
  }
  await expect(app.page.getByRole('radio', { name: /^Mix into B002/ })).toBeChecked();
  const secondCount = part(app, 'Grade 2').getByRole('textbox', { name: 'Fish moved' });
  await secondCount.fill('701');
  await app.sees('The batch had only 1,000 fish');
  await secondCount.fill('300');
  await app.tick('Also sample the fish that stay');
  await app.fill({ 'Fish weighed': '20', 'Their total weight': '1900' });
  await app.sees('400 fish, 38 kg after this');
  await app.sees('B002 in Pond 2: 400 fish, 22 kg');
  await app.isAccessible();
  await app.save();
  const figures = async () =>
    (await farm.all(`/batches?farm_id=${farm.id}`))
      .map((one) => `${one.code} ${one.count_current} ${one.avg_weight_g}`)
      .sort();
  await expect.poll(figures).toEqual(['B001 400 95', 'B001-1 300 150', 'B002 400 55']);
});

test('with no signal, a harvest by weight that finds more fish goes through a recount and back', async ({
  app,
  farm,
  context,
}) => {
  const batch = await farm.stock(ago(90), 1000, 480);
  await app.open(farm, `harvest-form?batchId=${batch}`);
  await app.choose('Only weighed');
  await context.setOffline(true);
  await app.sees('Holds are known only as of the last sync');
  await app.fill({ 'Total weight': '525', 'Weight of one fish': '500', Buyer: 'Marché Central' });
  await app.tick('The unit is now empty');
  await app.sees('The batch had only 1,000 fish at that time.');
  await app.tap('Record a recount');
  await expect(app.input('Fish counted')).toHaveValue('1050');
  await app.sees('50 fish more than on the books');
  await app.isAccessible();
  await app.tap('Save');
  await app.sees('About 1,050 fish harvested, at 500 g each');
  await app.save();
  await context.setOffline(false);
  await expect.poll(async () => (await farm.batch(batch)).status).toBe('harvested');
  const payload = { count: 1050, total_kg: 525, final: true, count_estimated: true, buyer: 'Marché Central' };
  expect((await farm.timeline(batch))[0].payload).toEqual(payload);
});

test('kilograms typed for grams are asked about, and scoops that make 15 g after 5 g are not', async ({
  app,
  farm,
}) => {
  const batch = await farm.stock(ago(10), 10_000, 5);
  await app.open(farm, `sampling-form?batchId=${batch}`);
  await app.fill({ 'Fish weighed': '20', 'Their total weight': '0,3' });
  await app.tap('Save');
  await app.sees('That makes 0.015 g a fish, far below the 5 g');
  await app.tap('Cancel');
  await app.fill({ 'Their total weight': '290' });
  await app.tap('Add a scoop');
  await part(app, 'Scoop 2').getByRole('textbox', { name: 'Fish weighed' }).fill('10');
  await part(app, 'Scoop 2').getByRole('textbox', { name: 'Their total weight' }).fill('160');
  await app.sees('30 fish weighed: 15 g each');
  await app.save();
  await expect.poll(async () => (await farm.batch(batch)).avg_weight_g).toBe(15);
});

test('a treatment is recorded for all batches that shared its unit, and ended for all', async ({ app, farm }) => {
  const unit_id = await farm.addUnit();
  const tilapia = await farm.stock(ago(30), 1000, 100, { unit_id });
  const catfish = await farm.stock(ago(2), 200, 300, { unit_id, species: 'Catfish' });
  await farm.enter(catfish, 'transfer', ago(1), { mode: 'whole', target_unit_id: await farm.addUnit() });
  await app.open(farm, `health-form?batchId=${tilapia}`);
  await app.pickDay('Date', dayAgo(3));
  await app.tap('Save');
  await expect(app.page.getByText('Fill this in.')).toHaveCount(2);
  await app.fill({ Product: 'Florfenicol', 'Withdrawal days': '12' });
  await app.sees('This holds the fish until it is given an end');
  await app.isAccessible();
  await app.save();
  await expect
    .poll(async () => (await farm.batch(catfish)).hold)
    .toMatchObject({ allowed_on: null, records: [{ start: dayAgo(3) }] });

  // The catfish came in the middle of the course, so their copy has a later time.
  const recordOf = async (batch: string) => (await farm.timeline(batch)).find(({ type }) => type === 'health');
  const [first, copy] = [await recordOf(tilapia), await recordOf(catfish)];
  await app.open(await farm.join('technician'), `health-form?batchId=${catfish}&eventId=${copy.id}`);
  await app.tap('End it today');
  await app.save();
  await expect.poll(async () => (await farm.batch(tilapia)).hold.allowed_on).toBe(dayAgo(-12));
  expect((await farm.batch(catfish)).hold.allowed_on).toBe(dayAgo(-12));
  const ended = await recordOf(tilapia);
  expect([ended.at, (await recordOf(catfish)).at]).toEqual([first.at, copy.at]);

  await app.open(farm, `health-form?batchId=${tilapia}&eventId=${ended.id}`);
  await app.fill({ 'Withdrawal days': '15', Reason: 'As on the label' });
  await app.save();
  await expect.poll(async () => (await farm.batch(catfish)).hold.allowed_on).toBe(dayAgo(-15));
});

test('a late treatment names a closed batch that shared the water, and reaches it once reopened', async ({
  app,
  farm,
}) => {
  const unit_id = await farm.addUnit();
  const tilapia = await farm.stock(ago(30), 1000, 100, { unit_id });
  const catfish = await farm.stock(ago(30), 200, 300, { unit_id, species: 'Catfish' });
  await farm.enter(catfish, 'harvest', ago(1), { count: 200, total_kg: 70 });
  await farm.post(`/batches/${catfish}/close`, {});
  await app.open(farm, `health-form?batchId=${tilapia}`);
  await app.pickDay('Date', dayAgo(3));
  await app.fill({ Product: 'Florfenicol', 'Withdrawal days': '12' });
  await app.sees('Closed, so left out: B002');
  await farm.post(`/batches/${catfish}/reopen`, {});
  await app.sees('Also for B002');
  await app.save();
  await expect.poll(async () => (await farm.timeline(catfish))[0].hold_breach).toBe(true);
});

test('mixing held fish into a clear batch asks first, and says what follows', async ({ app, farm }) => {
  const held = await farm.stock(ago(30), 1000, 100);
  const clear = await farm.stock(ago(30), 500, 100);
  await farm.enter(held, 'health', ago(5), treatment(5, 1, 10));
  await app.open(farm, `transfer-form?batchId=${held}`);
  await app.select('To unit', 'Pond 2');
  await app.isAccessible();
  await app.tap('Save');
  await app.sees(`none of B002 may be harvested before ${shown(dayAgo(-9))}`);
  await saveAnyway(app);
  await expect.poll(() => farm.batch(clear)).toMatchObject({ count_current: 1500, hold: { allowed_on: dayAgo(-9) } });
});

test('a split that is corrected keeps its child, and a stocking its batch and instant', async ({ app, farm }) => {
  const [batch, stocking] = [randomUUID(), { species: 'Trout', hatchery: 'Aube', count: 1000, avg_weight_g: 10 }];
  const first = await farm.enter(batch, 'stocking', ago(30), { ...stocking, unit_id: await farm.addUnit() });
  const child = await farm.split(batch, ago(10), 400);
  const [split] = await farm.timeline(batch);
  await app.open(farm, `transfer-form?batchId=${batch}&eventId=${split.id}`);
  await app.fill({ 'Fish moved': '450', Reason: 'One more bucket' });
  await app.seesFigure('Fish', '400 → 450');
  await app.save();
  await app.open(farm, `stocking-form?batchId=${batch}&eventId=${first}`);
  await app.fill({ 'Number of fish': '1100', Reason: 'Delivery note' });
  await app.seesFigure('Fish', '550 → 650');
  await app.save();
  await expect.poll(async () => (await farm.timeline(batch))[1]).toMatchObject({ at: ago(30), count_after: 1100 });
  expect(await farm.batch(child)).toMatchObject({ code: 'B001-1', count_current: 450 });
});

test('a stocking is sent as the start of the farm’s day, and can top up the batch in its unit', async ({
  app,
  farm: home,
}) => {
  const farm = await home.newFarm({ tz: 'America/Lima' });
  const present = await farm.stock(ago(30), 1000, 10);
  await app.open(farm, 'stocking-form');
  await app.pickDay('Date', dayAgo(4));
  await app.choose('Tilapia');
  await app.fill({ 'Number of fish': '1 000', 'Average weight': '6', Hatchery: 'Ucayali' });
  await app.sees('B001 in Pond 1: 2,000 fish, 16 kg');
  await app.save();
  await expect
    .poll(async () => (await farm.batch(present)).origins.map((origin: any) => origin.share_pct))
    .toEqual([50, 50]);
  expect((await farm.timeline(present))[1]).toMatchObject({ type: 'stocking', at: ago(4, '05:00') });
});

test('a queued entry that the server refused opens in its form, and is mended', async ({ app, farm, context }) => {
  const batch = await farm.stock(ago(30), 1000, 400);
  await app.open(farm, `harvest-form?batchId=${batch}`);
  await app.fill({ 'Total weight': '400', 'Fish harvested': '1000' });
  await context.setOffline(true);
  await app.save();
  await farm.enter(batch, 'mortality', ago(1), { count: 30 });
  await context.setOffline(false);
  await app.tap(/refused/);
  await app.tap(/^Fix/);
  await app.sees('The batch had only 970 fish at that time.');
  await app.fill({ 'Fish harvested': '970' });
  await app.save();
  await expect.poll(async () => (await farm.batch(batch)).totals).toMatchObject({ harvested: 970, harvested_kg: 400 });
});

test('on a small phone with the keyboard open, the count, its result and Save are all in view', async ({
  app,
  farm,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 380 });
  await app.open(farm, `mortality-form?batchId=${await farm.stock(ago(9), 10_000, 5)}`);
  await app.fill({ 'Dead fish': '12' });
  for (const shown of [app.text('9,988 fish'), app.input('Dead fish'), app.button('Save')]) {
    await expect(shown).toBeInViewport({ ratio: 0.95 });
  }
});
