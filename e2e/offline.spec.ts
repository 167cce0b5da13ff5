import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { FarmCaller } from '../backend/testing/client';
import { startStandIn } from '../backend/testing/standIn';
import { App, PASSWORD, ago, dayAgo, expect, test } from './support';

const WEB_BUILD = join(__dirname, '../dist/web');
const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

const cutApi = (page: Page) => page.route(isApi, (route) => route.abort());
const status = (app: App) => app.button(/Last synced/);
const countOf = async (farm: FarmCaller, batch: string) => (await farm.batch(batch)).count_current;
const keysOn = (page: Page, part: string) =>
  page.evaluate((wanted) => Object.keys(localStorage).filter((key) => key.includes(wanted)), part);

/** Opens Today, and waits until the device has the farm on disk. */
async function openFarm(app: App, farm: FarmCaller) {
  await app.open(farm);
  await app.sees('Everything is sent');
  await expect.poll(() => keysOn(app.page, '/synced')).toHaveLength(1);
}

async function enterDeaths(app: App, farm: FarmCaller, batch: string, count: number) {
  await app.page.goto(`${farm.urls[0]}/app/mortality-form?batchId=${batch}`);
  await app.fill({ 'Dead fish': String(count) });
  await app.save();
}

async function signIn(app: App, { session }: FarmCaller) {
  await app.fill({ 'E-mail address': session.user.email, Password: PASSWORD });
  await app.tap('Sign in');
}

test('a cold start with the API unreachable shows the farm, its holds and its timelines', async ({
  app,
  page,
  farm,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5, { code: 'T27' });
  const treatment = {
    kind: 'treatment',
    product: 'Florfenicol',
    start: dayAgo(5),
    end: dayAgo(1),
    withdrawal_days: 10,
  };
  await farm.enter(batch, 'health', ago(5), treatment);
  await farm.enter(batch, 'mortality', ago(2), { count: 40 });
  await openFarm(app, farm);
  await cutApi(page);
  await page.reload();
  await expect(status(app)).toHaveAccessibleName(/^No signal, Last synced/);
  await app.isAccessible();
  await app.tab('Batches');
  await app.sees(/On hold until/);
  await page.goto(`${farm.urls[0]}/app/batch-detail?batchId=${batch}&tab=timeline`);
  await app.sees('40 fish died');
  await app.sees(/Florfenicol/);
});

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the page itself loads with no network at all, and takes an entry', async ({
    app,
    page,
    context,
    farm,
    server,
  }) => {
    const batch = await farm.stock(ago(30), 1000, 5);
    await openFarm(app, farm);
    const kept = async () => (await (await caches.open('aquafarm-app')).keys()).map(({ url }) => url).join();
    await expect.poll(() => page.evaluate(kept)).toContain('Ionicons');
    // A worker's own calls ignore setOffline, so the server goes too.
    await server.stop();
    try {
      await context.setOffline(true);
      await enterDeaths(app, farm, batch, 10);
      await expect(status(app)).toHaveAccessibleName(/^No signal, .*, 1 pending/);
      expect(await page.evaluate(() => [...document.fonts].filter((font) => font.status === 'error').length)).toBe(0);
    } finally {
      await server.start();
    }
    await context.setOffline(false);
    await app.sees('Everything is sent');
    expect(await countOf(farm, batch)).toBe(990);
  });
});

test('pending records outlive a reload, count in the figures, and can be edited before they go', async ({
  app,
  page,
  farm,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5);
  await openFarm(app, farm);
  await cutApi(page);
  await enterDeaths(app, farm, batch, 60);
  await enterDeaths(app, farm, batch, 5);
  await page.reload();
  await app.tab('Batches');
  await app.sees('935');
  await app.tab('Today');
  await app.tap(/^No signal, .*, 2 pending/);
  await app.isAccessible();
  await app.tap(/^Edit: 60 /);
  await app.fill({ 'Dead fish': '70' });
  await app.save();
  await page.unroute(isApi);
  await app.tap('Sync now');
  await app.sees('Nothing is waiting to be sent');
  expect((await farm.timeline(batch, '?deleted=true')).map(({ payload }) => payload.count)).toEqual([5, 70, 1000]);
});

test('a record whose reply is lost stays pending, goes again by itself, and counts once', async ({ app }) => {
  const standIn = await startStandIn(WEB_BUILD);
  try {
    const farm = await standIn.signIn();
    const batch = await farm.stock(ago(30), 1000, 5);
    await openFarm(app, farm);
    standIn.dropReply({ path: '/sync' });
    await enterDeaths(app, farm, batch, 10);
    await app.tap(/1 pending/);
    await app.sees('Sent, with no answer yet.');
    await expect.poll(() => countOf(farm, batch)).toBe(990);
    standIn.mend();
    await app.sees('Nothing is waiting to be sent');
    expect(await farm.timeline(batch)).toHaveLength(2);
  } finally {
    await standIn.close();
  }
});

test('a 401 returns to Sign in, and the pending record goes after it', async ({ app, page, farm }) => {
  const batch = await farm.stock(ago(30), 1000, 5);
  await openFarm(app, farm);
  await cutApi(page);
  await enterDeaths(app, farm, batch, 10);
  await farm.post('/auth/signout');
  await page.unroute(isApi);
  await signIn(app, farm);
  await app.sees('Everything is sent');
  Object.assign(farm.session, await farm.post('/auth/signin', { email: farm.session.user.email, password: PASSWORD }));
  expect(await countOf(farm, batch)).toBe(990);
});

test('signing out warns of unsent records, clears the farm, and keeps them for that user', async ({
  app,
  page,
  farm,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5);
  const feeder = await farm.join('feeder');
  await openFarm(app, feeder);
  await cutApi(page);
  await enterDeaths(app, feeder, batch, 10);
  await app.tab('More');
  await app.tap('Sign out');
  await app.sees('1 record is not sent');
  await app.tap('Sign out anyway');
  await expect(app.button('Sign in')).toBeVisible();
  expect([await keysOn(page, '/copy/'), (await keysOn(page, '/outbox/')).length]).toEqual([[], 1]);

  await page.unroute(isApi);
  await signIn(app, farm);
  await app.sees('Everything is sent');
  expect(await countOf(farm, batch)).toBe(1000);
  await app.tab('More');
  await app.tap('Sign out');
  await signIn(app, feeder);
  await expect.poll(() => countOf(farm, batch)).toBe(990);
});

test('of two users’ conflicting entries the later turns red, is fixed in its form, and reaches the other', async ({
  app,
  page,
  browser,
  farm,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5, { code: 'T27' });
  await farm.addUnit({ name: 'North cage' });
  const colleague = new App(await browser.newPage());
  await Promise.all([openFarm(app, farm), openFarm(colleague, await farm.join('technician'))]);

  await cutApi(page);
  await enterDeaths(colleague, farm, batch, 60);
  await colleague.tab('Batches');
  await page.goto(`${farm.urls[0]}/app/transfer-form?batchId=${batch}`);
  await app.choose(/^Some of them/);
  await app.select('To unit', 'North cage');
  await app.fill({ 'Fish moved': '950' });
  await app.save();
  const [key] = await keysOn(page, '/outbox/');
  const child = JSON.parse((await page.evaluate((name) => localStorage.getItem(name), key))!).data.body.payload
    .child_batch_id;
  await enterDeaths(app, farm, child, 3);

  await page.unroute(isApi);
  await app.tap(/^Records need fixing, .*, 1 refused, 1 pending/);
  await app.sees('The batch had only 940 fish at that time.');
  await app.sees(/It goes once this is fixed: Transfer/);
  await app.isAccessible();
  await app.tap(/^Fix: 950 /);
  await app.fill({ 'Fish moved': '250' });
  await app.save();
  await app.sees('Nothing is waiting to be sent');
  expect([await countOf(farm, batch), await countOf(farm, child)]).toEqual([690, 247]);
  await colleague.sees('T27-1');
  await colleague.sees('247');
  await colleague.page.context().close();
});

test('two tabs see each other’s records, and one discarded in a tab is not sent by the other', async ({
  app,
  page,
  context,
  farm,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5);
  await openFarm(app, farm);
  const other = new App(await context.newPage());
  await Promise.all([cutApi(page), cutApi(other.page)]);
  await enterDeaths(app, farm, batch, 100);
  await enterDeaths(other, farm, batch, 7);
  await expect(status(app)).toHaveAccessibleName(/2 pending/);
  await other.tap(/2 pending/);
  await other.tap(/^Discard: 100 /);
  await other.tap('Discard');
  await expect(status(app)).toHaveAccessibleName(/1 pending/);

  await page.unroute(isApi);
  await page.reload();
  await other.sees('Nothing is waiting to be sent');
  expect(await countOf(farm, batch)).toBe(993);

  await app.tab('More');
  await app.tap('Sign out');
  await expect(other.button('Sign in')).toBeVisible();
});
