import { readFileSync } from 'node:fs';
import type { FarmCaller } from '../backend/testing/client';
import { ago, dayAgo, expect, test } from './support';

/** T1 is treated after T1-1 has left it. Some of T1 is then mixed into T2, between T2's two harvests. */
async function mixedFarm(farm: FarmCaller) {
  const t1 = await farm.stock(ago(60), 1000, 10, { code: 'T1', seed_lot: 'S-7' });
  const t2 = await farm.stock(ago(59), 700, 10, { code: 'T2', hatchery: 'Wouri' });
  await farm.enter(t1, 'sampling', ago(55), { sample_count: 10, total_weight_g: 200 });
  const early = await farm.split(t1, ago(50), 100);
  await farm.enter(early, 'harvest', ago(28), { count: 50, total_kg: 11, buyer: 'School' });
  await farm.enter(t2, 'harvest', ago(25), { count: 100, total_kg: 30, buyer: 'Market' });
  await farm.enter(t1, 'transfer', ago(20), { mode: 'merge', target_batch_id: t2, count: 200 });
  await farm.enter(t2, 'harvest', ago(15), { count: 300, total_kg: 120, buyer: '=Hotel' });
  const treatment = { kind: 'treatment', product: 'Oxy', start: dayAgo(40), end: dayAgo(35), withdrawal_days: 25 };
  await farm.enter(t1, 'health', ago(1), treatment);
  return { t1, t2, early };
}

test('a recall of a treatment finds its buyers, and the harvest its origins', async ({ app, farm, page }) => {
  const { t1 } = await mixedFarm(farm);
  await app.open(farm, `batch-detail?batchId=${t1}&tab=traceability`);
  await app.tap(/^Recall: Oxy/);
  await app.seesFigure('Harvested', '120 kg');
  await app.seesFigure('Fish still on the farm', '1,200');
  await app.seesFigure('=Hotel', '120 kg');
  await app.sees('1 harvest fell inside a hold');
  for (const spared of ['School', 'Market', 'T1-1']) await expect(app.text(spared)).toBeHidden();
  await app.isAccessible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share this list (CSV)')]);
  const lines = readFileSync(await download.path(), 'utf8').split('\r\n');
  expect(lines[1]).toBe(`${dayAgo(15)},T2,300,120,"'=Hotel",Yes`);
  expect(lines[5]).toBe(`${dayAgo(20)},T2,500,6.25,Pond 2,T1`);

  await app.tap(/=Hotel/);
  await expect(page.getByRole('group', { name: /^Wouri: 75\s%/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Sanaga: 25\s%, T1, .*Seed lot S-7/ })).toBeVisible();
  await app.isAccessible();
});

test('a tap on the family picture opens that batch', async ({ app, farm, page }) => {
  const { t2 } = await mixedFarm(farm);
  await app.open(farm, `batch-detail?batchId=${t2}&tab=traceability`);
  await expect(app.button(/^T1 → T2, .*200 fish mixed in/)).toBeVisible();
  await expect(page.getByRole('group', { name: /^T2, .*120\skg harvested.*during a hold/ })).toBeVisible();
  await app.isAccessible();

  const split = app.button(/^T1 → T1-1, .*100 fish split to Pond\s3/);
  await app.choose('These fish only');
  await expect(split).toBeHidden();
  await app.choose('Whole family');
  await split.locator('svg').click();
  await expect(page.getByRole('heading', { name: 'T1-1', exact: true })).toBeVisible();
});

test('growth has the parent’s weighings, and with no signal the tabs show what the device knows', async ({
  app,
  farm,
  page,
}) => {
  const { early } = await mixedFarm(farm);
  await farm.enter(early, 'sampling', ago(45), { sample_count: 10, total_weight_g: 500 });
  await app.open(farm, `batch-detail?batchId=${early}&tab=growth`);
  await app.sees('Sampling · 10 fish · In T1');
  await app.sees(/^3 g\/day/);
  await app.isAccessible();
  const chart = page.getByRole('img', { name: /^Growth chart, from 10\sg/ });
  const lines = page.getByRole('img', { name: /^Growth chart/ }).locator('path[stroke-width="2"]');
  await expect(chart).toBeVisible();
  const firstLine = await lines.first().getAttribute('d');

  await page.context().setOffline(true);
  await app.sees('The earlier ones need a signal');
  await expect(page.getByRole('img', { name: /^Growth chart, from 20\sg/ })).toBeVisible();
  await expect(lines.first()).not.toHaveAttribute('d', firstLine!);
  await app.tab('Traceability');
  await app.sees('The family picture and earlier batches need a signal');
  await app.seesFigure('Sanaga', '100 %');

  await page.context().setOffline(false);
  await app.sees('3 batches have shared fish');
});
