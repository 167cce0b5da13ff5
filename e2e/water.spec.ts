import { Caller } from '../backend/testing/client';
import { ago, dayAgo, expect, test } from './support';

test('check 8: a sensor posts oxygen under the rule, and a push and a notification arrive', async ({
  app,
  farm,
  page,
}) => {
  await farm.addUnit();
  await farm.addUnit();
  await app.open(farm, 'more');
  await app.tap('Alert rules');
  await app.tap('Add a rule');
  await app.fill({ Minimum: '4', Maximum: '3' });
  await app.tap('Save');
  await app.sees('Must be more than 4.');
  await app.fill({ Maximum: '' });
  await app.isAccessible();
  await app.save();
  await app.sees(/Alerts below 4\smg\/L/);
  await app.isAccessible();
  await app.tap('Back');

  await app.tap('Sensors');
  await app.tap('Add a sensor');
  await app.fill({ Name: 'Deep probe' });
  await app.select('Unit', 'Pond 2');
  await app.tap('Create its key');
  const key = (await app.text(/^afs_/).textContent())!;
  await app.isAccessible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await app.tap('Share the key');
  await app.sees('The key is copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(key);
  await app.tap('Done');
  await app.sees('Waiting for its first reading');
  await expect(page.getByText(key)).toHaveCount(0);

  const post = (values: object) =>
    new Caller(farm.urls).call('POST', '/sensors/readings', values, { 'x-sensor-key': key });
  await post({ do_mgl: 3.1, ph: 15 });
  await expect(page.getByRole('status').getByText('Oxygen too low in Pond 2')).toBeVisible({ timeout: 20_000 });
  await app.tap('Back');
  await app.tap('Notifications, 1 unread');
  await app.isAccessible();
  await app.tap(/3\.1\smg\/L, below the minimum of 4\smg\/L/);
  await app.sees('Sensor: Deep probe');
  await app.sees('Too low');
  await expect(app.button('Notifications')).toBeVisible();
  await app.isAccessible();

  await app.tab('More');
  await app.tap('Sensors');
  await app.sees('1 impossible value discarded: pH 15');
  await app.isAccessible();
  await app.tap('Revoke Deep probe');
  await app.tap('Revoke');
  await app.sees('Revoked');
  expect((await post({ do_mgl: 5 })).status).toBe(401);
});

test('an offline reading reaches the server once, or turns red if its unit is gone', async ({ app, farm, context }) => {
  const [unit, kept] = [await farm.addUnit(), await farm.addUnit()];
  await app.open(await farm.join('feeder'), 'water');
  await app.sees('No readings yet');
  await context.setOffline(true);
  await app.tap('Log a reading');
  await app.tap('Save');
  await app.sees('Fill in at least one value.');
  await app.fill({ Oxygen: '5,5', pH: '15' });
  await app.tap('Save');
  await app.sees('Must be at most 14.');
  await app.isAccessible();
  await app.fill({ pH: '7.2' });
  await app.save();
  await expect(app.text(/^Pending$/)).toBeVisible();
  await app.sees(/5\.5\smg\/L/);
  expect(await farm.all(`/readings?unit_id=${unit}`)).toEqual([]);

  await context.setOffline(false);
  await app.sees(/· Manual$/);
  await expect(app.text(/^Pending$/)).toBeHidden();
  expect(await farm.all(`/readings?unit_id=${unit}`)).toMatchObject([
    { do_mgl: 5.5, ph: 7.2, temp_c: null, source: 'manual' },
  ]);

  await app.tap('Log a reading');
  await context.setOffline(true);
  await app.fill({ Temperature: '27' });
  await app.save();
  await farm.must('DELETE', `/units/${unit}`);
  await context.setOffline(false);
  await app.tap(/Refused.*27\s°C/);
  await app.select('Unit', 'Pond 2');
  await app.save();
  await app.sees(/· Manual$/);
  expect(await farm.all(`/readings?unit_id=${kept}`)).toMatchObject([{ temp_c: 27 }]);
});

test("the ledger's notifications open their record, from another farm too, and are marked as read", async ({
  app,
  farm,
  page,
}) => {
  const batch = await farm.stock(ago(60), 1000, 300, { code: 'T-1' });
  const harvest = await farm.enter(batch, 'harvest', ago(5), { count: 100, total_kg: 30 });
  await farm.enter(batch, 'health', ago(9), {
    kind: 'treatment',
    product: 'Salt',
    start: dayAgo(12),
    end: dayAgo(9),
    withdrawal_days: 30,
  });
  await farm.offer(batch, 'harvest', ago(1), { count: 100, total_kg: 30 });
  await farm.offer(batch, 'harvest', ago(2), { count: 50, total_kg: 15 });
  await app.open(await farm.newFarm({ name: 'Hill Top' }), 'notifications');
  await app.tap(/Lake Side.*A harvest of batch T-1 broke a hold/);
  await app.tap('Open that farm');
  await expect(page).toHaveURL(new RegExp(`event-detail.*${harvest}`));
  await app.tap('Back');
  await app
    .button(/Harvest of batch T-1 refused/)
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(`batch-detail.*${batch}`));
  await app.tap('Back');
  await app.tap('Mark all as read');
  await expect(app.text(/Unread/)).toBeHidden();
  expect((await farm.get('/notifications/unread')).count).toBe(0);
});
