import { readFileSync } from 'node:fs';
import type { FarmCaller } from '../backend/testing/client';
import { feedFromNewLot } from '../backend/testing/feeding';
import { ago, dayAgo, expect, test } from './support';
import { printedPage } from './support/printing';

async function growFrom5To15(farm: FarmCaller, stocking: object = {}): Promise<string> {
  const batch = await farm.stock(ago(12, '00:00'), 10_000, 5, { code: 'T-1', ...stocking });
  await farm.enter(batch, 'sampling', ago(12), { sample_count: 100, total_weight_g: 500 });
  await feedFromNewLot(farm, batch, ago(7), 30, { cost_per_kg: 1.5 });
  await farm.enter(batch, 'sampling', ago(2), { sample_count: 100, total_weight_g: 1500 });
  return batch;
}

test('check 5: from 5 g to 15 g in ten days on 30 kg of feed is an ADG of 1.0 g/day and an FCR of 0.3', async ({
  app,
  farm,
}) => {
  await growFrom5To15(farm);
  await app.open(farm, 'reports');
  await app.seesFigure('ADG', '1.0 g/day');
  await app.seesFigure('FCR', '0.3');
  await app.isAccessible();

  await app.select('Farm or batch', 'T-1');
  await app.sees(/two weighings: 5\sg on .* and 15\sg on/);
  await app.seesFigure('ADG', '1.0 g/day');
  await app.seesFigure('FCR', '0.3');
  await app.seesFigure('SGR', '10.99 %/day');
  await app.seesFigure('Feed cost', '45.00');

  await app.choose('Dates');
  await app.pickDay('To', dayAgo(5));
  await app.seesFigure('FCR', '—');
  await app.pickDay('To', dayAgo(13));
  await app.sees('T-1 began later');
});

test('a batch’s CSV and PDF hold its figures and events, and typed text stays text', async ({ app, farm, page }) => {
  const batch = await growFrom5To15(farm, { species: 'Tilapia <b>é', hatchery: 'Lac, "Nord"', note: '=1+1\nnext' });
  await app.open(farm, `reports?batchId=${batch}`);
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export CSV')]);
  expect(download.suggestedFilename()).toMatch(/^report-t-1-[\d-]{10}\.csv$/);
  const lines = readFileSync(await download.path(), 'utf8').split('\r\n');
  expect(lines[0]).toMatch(/^\ufeffFarm,From,To,Batch,Species,FCR,/);
  expect(lines[1]).toBe(`Lake Side,,,T-1,Tilapia <b>é,0.3,0.3,1,10.9861,100,100,30,45,${dayAgo(12)},5,${dayAgo(2)},15`);
  const author = farm.session.user.email;
  expect(lines[4]).toContain(`${dayAgo(12)},00:00,T-1,Stocking,10000,50,"`);
  expect(lines[4]).toContain(`Lac, ""Nord""",10000,5,"'=1+1\nnext",${author}`);
  expect(lines.slice(5)).toEqual([
    `${dayAgo(12)},09:00,T-1,Sampling,100,0.5,,10000,5,,${author}`,
    `${dayAgo(7)},09:00,T-1,Feeding,,30,Grower,10000,5,,${author}`,
    `${dayAgo(2)},09:00,T-1,Sampling,100,1.5,,10000,15,,${author}`,
    '',
  ]);

  await app.choose('Dates');
  await app.pickDay('From', dayAgo(7));
  await app.sees(/^Since /);
  await app.tap('Export PDF');
  await page.setContent(await printedPage(page));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('T-1 · Tilapia <b>é');
  await expect(page.locator('tbody tr')).toHaveText([/Feeding.*30/, /Sampling.*1\.5/]);
});

test('Compare draws two to five batches by days in culture', async ({ app, farm, page }) => {
  await growFrom5To15(farm);
  for (const n of [2, 3, 4, 5, 6]) await farm.stock(ago(40), 100, 10 * n, { code: `T-${n}` });
  await app.open(farm, 'compare');
  await app.tick(/^T-1,/);
  await app.sees('Tick 2 to 5 batches');
  await app.tick(/^T-2,/);
  await app.seesFigure('T-1', '15 g on day 10');
  await app.seesFigure('T-2', '20 g on day 0');
  await app.isAccessible();
  for (const n of [3, 4, 5, 6]) await app.tick(new RegExp(`^T-${n},`));
  await app.sees('The chart takes 5 batches');
  await expect(page.getByRole('img', { name: /of T-1, T-2, T-3, T-4, T-5$/ })).toBeVisible();
});

test('check 11: 520 kg of fillet from a harvest of 1,000 kg is a yield of 52 %', async ({ app, farm }) => {
  const batch = await farm.stock(ago(90), 2000, 500, { code: 'T-1' });
  await farm.enter(batch, 'harvest', ago(1), { count: 2000, total_kg: 1000 });
  await app.open(await farm.join('plant'));
  await app.sees('T-1');
  await app.isAccessible();
  await expect(app.button(/^Origin/)).toHaveCount(0);
  await app.tap(/^Add plant result/);
  await app.fill({ Fillet: '520', Gutted: '500' });
  await app.tap('Save');
  await app.sees('Must not be more than the gutted weight.');
  await app.fill({ Gutted: '880', Rejects: '15', Grade: 'A' });
  await app.sees(/^Yield 52\s%$/);
  await app.isAccessible();
  await app.save();
  await app.sees(/^52\s%$/);

  await app.tap(/^Edit result/);
  await expect(app.input('Gutted')).toHaveValue('880');
  await app.fill({ Fillet: '455' });
  await app.save();
  await app.sees(/^45\.5\s%$/);
});

test('a harvest in the list leads to where its fish came from', async ({ app, farm }) => {
  const parent = await farm.stock(ago(90), 2000, 500, { hatchery: 'Upper Sanaga' });
  await farm.enter(await farm.split(parent, ago(30), 500), 'harvest', ago(1), { count: 500, total_kg: 250 });
  await app.open(farm, 'harvest-list');
  await app.tap(/^Origin/);
  await app.sees('Upper Sanaga');
});
