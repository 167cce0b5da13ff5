import { randomUUID } from 'node:crypto';
import { addLot, addTable, onHand } from '../backend/src/feed/__tests__/fixtures';
import type { FarmCaller } from '../backend/testing/client';
import { ago, dayAgo, eventInput, expect, test } from './support';

// Whole cards, so that an alert that starts with the same name is not taken for them.
const [POND, LOT] = [/^Pond 1 .*Tilapia/, /^Starter .*pellets/];

/** 50 kg of fish in Pond 1, which the usual table feeds 2.5 kg a day. */
const stock = (farm: FarmCaller) => farm.stock(ago(5), 10_000, 5);
const feedings = (farm: FarmCaller, batch: string) => farm.timeline(batch, '?types=feeding');

test('check 3: a feeding over the stock is refused, and the stock stays', async ({ app, farm }) => {
  const batch = await stock(farm);
  await app.open(farm, 'warehouse');
  await app.tap('Add a feed lot');
  await app.fill({ Product: 'Starter', Received: '20', 'Pellet size': '1,5', 'Price per kg': '2' });
  await app.pickDay('Expiry', dayAgo(-20));
  await app.isAccessible();
  await app.save();

  await app.tab('Today');
  await app.tap(POND);
  await app.fill({ 'Feed given': '25' });
  await app.tap('Save');
  await app.sees('The lot has only 20 kg in stock');
  await app.isAccessible();
  const [lot] = await farm.all(`/feed-lots?farm_id=${farm.id}`);
  expect([lot.kg_on_hand, lot.pellet_mm, await feedings(farm, batch)]).toEqual([20, 1.5, []]);

  await app.tap('Receive stock');
  await app.fill({ Amount: '10' });
  await app.tap('Save');
  await expect(app.input('Amount')).toBeHidden();
  await app.save();
  await app.sees('25 kg logged');
  expect(await onHand(farm, lot.id)).toBe(5);
});

test('check 4: a row of 1–10 g at 5 % projects 2.5 kg on day 1', async ({ app, farm, page }) => {
  await stock(farm);
  await addLot(farm, 15);
  await app.open(farm, 'diets');
  await app.tap('Add a feed table');
  await app.fill({ From: '1', 'Up to': '10', Rate: '5', Product: 'Starter' });
  await app.tap('Add a row');
  for (const [label, text] of Object.entries({ From: '9', 'Up to': '50', Rate: '3' })) {
    await app.input(label).last().fill(text);
  }
  await app.tap('Save');
  await app.sees('This overlaps row 1.');
  await app.input('From').last().fill('20');
  await app.sees('No row from 10 g to 20 g');
  await app.isAccessible();
  await app.save();
  await app.isAccessible();

  await app.tap(/^Projection/);
  await expect(page.getByRole('group', { name: /^1 · / })).toContainText(/Starter2\.5\skg$/);
  await expect(page.getByRole('group', { name: /^2 · / })).toContainText(/2\.53\skg$/);
  await app.sees('Growth of 1 % a day is assumed');
  await app.sees('6 days');
  await app.sees('Low stock');
  await app.choose('90');
  await app.sees('The feed table has no row for 20 days');
  await app.isAccessible();
});

test('check 7: a feeding logged offline is pending, then syncs once', async ({ app, farm, page, context }) => {
  const [batch, lot] = [await stock(farm), await addLot(farm, 20), await addTable(farm)];
  await app.open(farm);
  await app.sees('2.5 kg to give');
  await context.setOffline(true);
  await app.tap(POND);
  await expect(app.input('Feed given')).toHaveValue('2.5');
  await app.save();
  await expect(app.button(POND)).toContainText(/Pending.*2\.5\skg logged of 2\.5\skg/);
  await app.isAccessible();
  await app.tab('Warehouse');
  await expect(app.button(LOT)).toContainText(/Pending.*17\.5\skg/);
  expect(await feedings(farm, batch)).toEqual([]);

  // The server's first answer is lost, so the phone sends the feeding again.
  await page.route('**/sync', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await context.setOffline(false);
  await expect(app.button(LOT)).not.toContainText('Pending', { timeout: 20_000 });
  await expect(app.button(LOT)).toContainText(/17\.5\skg/);
  expect((await feedings(farm, batch)).map(({ payload }) => payload.kg)).toEqual([2.5]);
  expect(await onHand(farm, lot)).toBe(17.5);
});

test('a feeding that turned red for stock is sent again after a receipt', async ({ app, farm, page, context }) => {
  const [batch, lot] = [await stock(farm), await addLot(farm, 3)];
  await app.open(farm);
  await app.tap(POND);
  await context.setOffline(true);
  await app.fill({ 'Feed given': '2' });
  await app.save();
  await farm.enter(batch, 'feeding', ago(1), { feed_lot_id: lot, kg: 2.5 });
  const answered = page.waitForResponse('**/sync');
  await context.setOffline(false);
  const recordId = (await answered).request().postDataJSON().records[0].body.client_id;
  await app.sees('Not fed yet');

  await app.open(farm, `feeding-form?recordId=${recordId}`);
  await expect(app.input('Feed given')).toHaveValue('2');
  await app.tap('Save');
  await app.tap('Receive stock');
  await app.fill({ Amount: '25' });
  await app.tap('Save');
  await expect(app.input('Amount')).toBeHidden();
  await app.save();
  await expect.poll(() => onHand(farm, lot)).toBe(23.5);
  expect((await feedings(farm, batch))[0].id).toBe(recordId);
});

test('too much feed from an expired lot asks first, and a correction returns the rest', async ({ app, farm }) => {
  const [batch, lot] = [await stock(farm), await addLot(farm, 20, { expiry: dayAgo(2) }), await addTable(farm)];
  await app.open(farm);
  await app.tap(POND);
  await app.fill({ 'Feed given': '4' });
  await app.sees('60 % over the projection');
  await app.tap('Save');
  await app.sees(/This lot expired on .* over the projected 2\.5\skg/);
  await app.tap('Save anyway');
  await app.sees('4 kg logged of 2.5 kg');

  await app.open(farm, `feeding-form?batchId=${batch}&eventId=${(await feedings(farm, batch))[0].id}`);
  await app.fill({ 'Feed given': '3' });
  await app.sees('3 kg of 2.5 kg for the day');
  await app.save();
  await expect.poll(() => onHand(farm, lot)).toBe(17);

  await app.tab('Warehouse');
  await app.sees('Low stock');
  await app.isAccessible();
  await app.tap('Adjust, Starter');
  await app.fill({ Amount: '17' });
  await app.tap('Save');
  await app.sees('Fill this in.');
  await app.choose('Expired');
  await app.isAccessible();
  await app.save();
  await app.tap(LOT);
  await app.sees(/^Back from/);
  await app.sees('−17 kg');
  await app.isAccessible();
  expect(await onHand(farm, lot)).toBe(0);
});

test('a late feeding starts from its own day, and runs on from one lot into the next', async ({ app, farm }) => {
  const [batch, next] = [await stock(farm), await addLot(farm, 22.46), await addTable(farm)];
  const first = await addLot(farm, 1.2, { expiry: dayAgo(-9) });
  await farm.enter(batch, 'feeding', ago(0, '00:00'), { feed_lot_id: next, kg: 2.5 });
  await app.open(farm);
  await app.tap(POND);
  await app.pickDay('Date', dayAgo(1));
  await expect(app.input('Feed given')).toHaveValue('2.5');
  await app.tap(/^Take its last 1\.2\skg/);
  await app.save();

  await app.tap(POND);
  await app.sees('19.96 kg on hand');
  await app.pickDay('Date', dayAgo(1));
  await expect(app.input('Feed given')).toHaveValue('1.3');
  await app.fill({ 'Feed given': '1' });
  await app.pickDay('Date', dayAgo(2));
  await app.save();
  await expect.poll(async () => [await onHand(farm, first), await onHand(farm, next)]).toEqual([0, 18.96]);
});

test('Today draws only the units in view, finds any by name, and keeps its place under a form', async ({
  app,
  farm,
  page,
}) => {
  const units = await Promise.all(Array.from({ length: 200 }, () => farm.addUnit()));
  const fish = { species: 'Tilapia', hatchery: 'Sanaga', count: 1000, avg_weight_g: 5 };
  const records = units.map((unit_id) => ({
    path: '/events',
    body: eventInput(randomUUID(), 'stocking', ago(3), { ...fish, unit_id }),
  }));
  await farm.post('/sync', { records });
  await addTable(farm);
  await app.open(farm);
  await app.sees('0 of 200 batches done');
  await app.sees('of 50 kg projected');
  expect(await page.getByRole('button', { name: /^Pond/ }).count()).toBeLessThan(30);
  await app.fill({ 'Find a unit or batch': 'pond 187' });
  await expect(app.button(/^Pond 187/)).toContainText(/0\.25\skg to give/);

  await app.fill({ 'Find a unit or batch': '' });
  await app.button(/^Pond 1\D/).hover();
  await page.mouse.wheel(0, 6000);
  const pond = app.button(/^Pond 36\D/);
  await pond.click();
  await app.tap('Back');
  await expect(pond).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Pond/ }).count()).toBeLessThan(30);
});
