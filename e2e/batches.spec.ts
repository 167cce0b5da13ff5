import { daysBetween } from '@aquafarm/domain';
import { addLot } from '../backend/src/feed/__tests__/fixtures';
import type { FarmCaller } from '../backend/testing/client';
import { ago, dayAgo, eventInput, expect, test, type App } from './support';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** That day as the app writes it. */
function shown(daysAgo: number) {
  const [year, month, day] = dayAgo(daysAgo).split('-').map(Number);
  return `${day} ${MONTHS[month! - 1]} ${year}`;
}

const detail = (batch: string, tab = 'summary') => `batch-detail?batchId=${batch}&tab=${tab}`;
const daysFrom = (first: number, count: number) => Array.from({ length: count }, (_, n) => first - n);

async function enterAll(farm: FarmCaller, events: object[]) {
  for (let n = 0; n < events.length; n += 1000) {
    const records = events.slice(n, n + 1000).map((body) => ({ path: '/events', body }));
    const { results } = await farm.post('/sync', { records });
    expect(results.filter(({ error }: any) => error)).toEqual([]);
  }
}

const oneDeathADay = (batch: string, first: number, days: number) =>
  daysFrom(first, days).map((day) => eventInput(batch, 'mortality', ago(day), { count: 1, cause: 'predation' }));

function treatment(start: number, end: number, withdrawal_days: number) {
  const days = { start: dayAgo(start), end: dayAgo(end), withdrawal_days };
  return { kind: 'treatment', product: 'Florfenicol', dose: '10 mg/kg', ...days };
}

/** Turns the wheel over the list until these words are drawn. */
async function scrollTo(app: App, text: string, step = 2000) {
  await app.page.mouse.move(190, 600);
  const isReached = async () => {
    await app.page.mouse.wheel(0, step);
    return app.text(text).isVisible();
  };
  await expect.poll(isReached, { intervals: [100], timeout: 90_000 }).toBe(true);
}

async function deleteShown(app: App, reason: string) {
  await app.tap('Delete');
  await app.choose(reason);
  await app.save('Delete the entry');
}

test('the list filters by status and species, and finds a batch by its unit in any case or accents', async ({
  app,
  farm,
  context,
}) => {
  const unit_id = await farm.addUnit({ name: 'Étang du Nord' });
  await farm.stock(ago(30), 10_000, 5, { code: 'T1' });
  await farm.stock(ago(20), 800, 250, { code: 'C1', species: 'Carp', unit_id });
  const dead = await farm.stock(ago(200), 50, 5, { code: 'T2' });
  await farm.enter(dead, 'mortality', ago(190), { count: 50 });
  const old = await farm.stock(ago(400), 1000, 400, { code: 'C0', species: 'carp', unit_id });
  await farm.enter(old, 'harvest', ago(200), { count: 990, total_kg: 480, final: true });
  const cards = app.button(/^[CT]\d/);

  await app.open(farm, 'batches');
  await expect(cards).toHaveText([
    /^C1Carp · Étang du Nord.*800Fish200.kg/,
    /^T1.*10,000Fish50.kg.*5.g.*30Days/,
    /Empty/,
  ]);
  await app.isAccessible();
  await app.choose('Tilapia');
  await expect(cards).toHaveText([/^T1/, /^T2/]);
  await app.choose('All species');
  await app.fill({ Search: 'ETANG' });
  await expect(cards).toHaveText([/^C1/]);
  await app.choose('Harvested');
  await expect(cards).toHaveText([/^C0.*990Fish harvested480.kg/]);
  await app.fill({ Search: 't1' });
  await app.tap('Look in all batches');
  await expect(cards).toHaveText([/^T1/]);

  await context.setOffline(true);
  await app.tap('Clear');
  await app.choose('Closed');
  await app.sees('Older ones need a signal');
  await app.choose('Active');
  await app.tap(/^T1/);
  await app.seesFigure('Count', '10,000');
});

test('an entry is corrected, then deleted, and every version stays readable', async ({ app, farm, page }) => {
  const batch = await farm.stock(ago(30), 1000, 5, { code: 'T1' });
  await farm.enter(batch, 'mortality', ago(5, '07:10'), {
    count: 120,
    cause: 'low oxygen',
    note: '<b>Aerator</b> off',
  });
  await app.open(farm, detail(batch, 'timeline'));
  await app.tap(/^120 fish died.*leaving 880 fish at 5.g/);
  await app.seesFigure('Happened', `${shown(5)}, 07:10`);
  await app.seesFigure('Entered by', farm.session.user.email);
  await app.seesFigure('Note', '<b>Aerator</b> off');

  // On a slow phone both taps of a wet finger land before the form is drawn.
  await app.button('Correct').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await app.fill({ 'Dead fish': '12', Reason: 'One zero too many' });
  await app.save();
  await app.seesFigure('Fish', '12');
  await app.sees('Fish: 120 → 12');
  await app.isAccessible();
  await app.tap(/^First entry/);
  await app.sees('This is an earlier version');
  await expect(app.button('Correct')).toBeHidden();
  await app.tap('See the latest version');

  await app.tap('Delete');
  await app.sees('988 → 1,000');
  await app.tap('Delete the entry');
  await app.sees('Fill this in.');
  await app.choose('Wrong batch');
  await app.save('Delete the entry');
  await expect(app.button(/fish died/)).toHaveCount(0);
  expect((await farm.batch(batch)).count_current).toBe(1000);

  await page.getByRole('switch', { name: 'Show deleted entries' }).click();
  await expect(app.button(/fish died/)).toHaveText([/12 fish died.*Deleted/, /120 fish died.*Replaced/]);
  await app.isAccessible();
  await app.tap(/^12 fish died/);
  await app.sees(`Deleted by ${farm.session.user.email}`);
  await app.sees('Reason: Wrong batch');
});

test('a refused deletion leads to the entry in its way, and goes through once that is gone', async ({ app, farm }) => {
  const parent = await farm.stock(ago(30), 10_000, 5, { code: 'T27' });
  const child = await farm.split(parent, ago(20), 4000);
  await farm.enter(child, 'mortality', ago(10), { count: 3 });
  await app.open(farm, detail(parent, 'timeline'));
  await app.tap(/^4,000 fish split to Pond 2 as T27-1/);
  await app.tap('Delete');
  await app.fill({ Reason: 'The net was torn' });
  await app.sees(`A later entry would no longer be possible: Deaths, ${shown(10)}`);
  await app.tap('Delete the entry');
  await app.tap('See that entry');
  await app.sees('3 fish died');
  await app.tap('Delete');
  await app.choose('Did not happen');
  await app.tap('Delete the entry');

  await expect(app.input('Reason')).toHaveValue('The net was torn');
  await app.save('Delete the entry');
  await app.tab('Summary');
  await app.seesFigure('Count', '10,000');
  expect((await farm.call('GET', `/batches/${child}`)).status).toBe(404);
});

test('a timeline of 5,000 events scrolls to its start, and a change reads only the pages in sight again', async ({
  app,
  farm,
  page,
}) => {
  const batch = await farm.stock(ago(201), 10_000, 5);
  const feeding = { feed_lot_id: await addLot(farm, 10_000), kg: 0.5 };
  const hours = daysFrom(23, 24).map((hour) => `${String(hour).padStart(2, '0')}:30`);
  const feedings = daysFrom(200, 200).flatMap((day) =>
    hours.map((time) => eventInput(batch, 'feeding', ago(day, time), feeding, { confirm: true })),
  );
  await enterAll(farm, [...feedings, ...oneDeathADay(batch, 200, 200)]);
  let reads = 0;
  page.on('request', (request) => void (reads += Number(request.url().includes('/timeline?'))));

  await app.open(farm, detail(batch, 'timeline'));
  await app.sees('24 feedings: 12 kg');
  await scrollTo(app, 'The record begins here.', 4000);
  await expect(app.button(/^10,000 fish stocked in Pond 1/)).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(100);
  // No day's feedings are cut in two by the end of a page.
  await expect(app.button(/feedings?:/).filter({ hasNotText: '24 feedings' })).toHaveCount(0);

  reads = 0;
  await farm.enter(batch, 'mortality', ago(201, '12:00'), { count: 7 });
  await expect(app.button(/^1 fish died.*leaving 9,992 fish/)).toBeVisible();
  await expect(app.button(/^7 fish died.*leaving 9,993 fish/)).toBeVisible();
  expect(reads).toBeLessThan(7);
});

test('with no signal the timeline says where it ends, and pending and refused entries are marked', async ({
  app,
  farm,
  context,
}) => {
  const batch = await farm.stock(ago(150), 1000, 5);
  await enterAll(farm, oneDeathADay(batch, 140, 130));
  const feed_lot_id = await addLot(farm, 100);
  await farm.enter(batch, 'feeding', ago(2, '08:00'), { feed_lot_id, kg: 1.5 }, { confirm: true });
  await farm.enter(batch, 'feeding', ago(2, '16:00'), { feed_lot_id, kg: 2 }, { confirm: true });
  await app.open(farm, detail(batch));
  await app.seesFigure('Count', '870');
  await context.setOffline(true);

  await app.tab('Timeline');
  await app.tap(/^2 feedings: 3.5.kg/);
  await app.tap(/^1.5.kg of feed given/);
  await deleteShown(app, 'Entered twice');
  await expect(app.button(/^1.5.kg of feed given.*Deletion pending/)).toBeVisible();

  await app.tap('Actions');
  await app.tap('Record deaths');
  await app.fill({ 'Dead fish': '50' });
  await app.save();
  await app.tap(/^50 fish died.*Pending.*leaving 820 fish/);
  await app.sees('Only this device knows of this yet');
  await app.tap('Back');
  await scrollTo(app, 'The rest needs a signal');
  const { opening } = await farm.get(`/batches/${batch}/book`);
  await app.sees(`This device has the entries since ${shown(daysBetween(opening.place.at.slice(0, 10), dayAgo(0)))}`);

  await farm.enter(batch, 'recount', ago(1), { count: 40 });
  await context.setOffline(false);
  await scrollTo(app, 'The record begins here.');
  await scrollTo(app, 'The server refused 1 entry', -20_000);
  await app.tap(/^50 fish died.*Refused/);
  await app.sees('The batch had only 40 fish at that time.');
});

test('the summary adds up, and speaks of any past day', async ({ app, farm, page }) => {
  const batch = await farm.stock(ago(170), 10_000, 5);
  const feed_lot_id = await addLot(farm, 500);
  await farm.enter(batch, 'feeding', ago(165), { feed_lot_id, kg: 30 }, { confirm: true });
  await farm.enter(batch, 'sampling', ago(160), { sample_count: 20, total_weight_g: 300 });
  await farm.enter(batch, 'health', ago(159), treatment(159, 158, 10));
  await farm.enter(batch, 'mortality', ago(158), { count: 40, cause: 'disease' });
  await enterAll(farm, oneDeathADay(batch, 150, 120));
  await farm.enter(batch, 'feeding', ago(25), { feed_lot_id, kg: 170 }, { confirm: true });
  await farm.split(batch, ago(9), 2000);
  await farm.enter(batch, 'harvest', ago(8), { count: 800, total_kg: 12 });
  await farm.enter(batch, 'recount', ago(3), { count: 7000 });
  const seesAll = async (figures: Record<string, string>) => {
    for (const [label, value] of Object.entries(figures)) await app.seesFigure(label, value);
  };

  await app.open(farm, detail(batch));
  await seesAll({ Stocked: '10,000', Dead: '− 160', Harvested: '− 800', 'Moved out': '− 2,000' });
  await seesAll({ 'Count difference': '− 40', 'In the batch': '7,000', Predation: '120 (75 %)' });
  await seesAll({ Biomass: '105 kg', Density: '0.131 kg/m²', ADG: '1.00 g/day', SGR: '10.99 %/day', Survival: '98 %' });
  await seesAll({ FCR: '2.01', 'Economic FCR': '2.06' });
  await app.sees('weighed 160 days ago');
  await app.sees(`compare 5 g on ${shown(170)} with 15 g on ${shown(160)}`);
  await app.isAccessible();

  await app.pickDay('As of', dayAgo(20));
  await seesAll({ Count: '9,840', 'Feed given': '200 kg', 'Days in culture': '150' });

  // This day lies before what the phone keeps.
  await app.pickDay('As of', dayAgo(155));
  await seesAll({ Count: '9,960', 'Feed given': '30 kg', FCR: '0.30', Disease: '40 (100 %)', 'Days in culture': '15' });
  await app.sees(`No harvest before ${shown(148)}`);
  await expect(page.getByRole('group', { name: /^(Predation|Moved out)/ })).toHaveCount(0);

  await app.pickDay('As of', dayAgo(171));
  await app.sees('The batch had not begun');
  await app.tap('Back to today');
  await app.seesFigure('Count', '7,000');
});

test('an inherited hold shows on the card, the summary and the Health tab, where it is ended', async ({
  app,
  farm,
}) => {
  const parent = await farm.stock(ago(60), 1000, 300, { code: 'T1' });
  const child = await farm.split(parent, ago(10), 400);
  await farm.enter(parent, 'health', ago(12), { ...treatment(12, 0, 20), end: undefined });
  await app.open(farm, 'batches');
  await app.tap(/^T1-1.*On hold, no end yet/);
  await app.sees(`Treatment (Florfenicol), from ${shown(12)}, inherited from T1`);
  await app.tab('Timeline');
  await expect(app.button(new RegExp(`^Treatment: Florfenicol.*From ${shown(12)}.*In T1`))).toBeVisible();

  await app.tab('Health');
  await app.sees('Inherited from T1');
  await app.seesFigure('Dose', '10 mg/kg');
  await app.isAccessible();
  await app.tap('End Florfenicol');
  await app.tap('End it today');
  await app.save();
  await app.sees(`No harvest before ${shown(-20)}`);
  await app.sees('20 days left');
  expect((await farm.batch(child)).hold.allowed_on).toBe(dayAgo(-20));
});

test('a dose that could not be read from the server is said to be missing, and can be read again', async ({
  app,
  farm,
  page,
}) => {
  const batch = await farm.stock(ago(150), 1000, 10);
  await farm.enter(batch, 'health', ago(140), treatment(140, 135, 20));
  await enterAll(farm, oneDeathADay(batch, 120, 120));
  await page.route(`**/batches/${batch}/timeline?*`, (route) => route.abort());
  await app.open(farm, detail(batch, 'health'));
  await app.sees('The doses of older records come from the server');
  await page.unrouteAll({ behavior: 'wait' });
  await app.tap('Retry');
  await app.seesFigure('Dose', '10 mg/kg');
  await expect(app.button('Retry')).toBeHidden();
});

test('a breached harvest is on the card and the summary, however old, with no signal too', async ({
  app,
  farm,
  context,
}) => {
  const batch = await farm.stock(ago(200), 5000, 300, { code: 'T1' });
  await farm.enter(batch, 'harvest', ago(150), { count: 1200, total_kg: 480, buyer: 'Marché Central' });
  await enterAll(farm, oneDeathADay(batch, 140, 130));
  await farm.enter(batch, 'health', ago(160), treatment(160, 155, 21));
  await app.open(farm, 'batches');
  await expect(app.button(/^T1.*Harvested during a hold/)).toBeVisible();
  await context.setOffline(true);
  await app.choose('Harvested');
  await app.sees('T1 was harvested during a hold');
  await app.tap('Open T1');
  await app.sees('They may be unsafe to eat');
  await app.isAccessible();

  await context.setOffline(false);
  await app.tap(new RegExp(`^${shown(150)}: 1,200 fish, 480.kg`));
  await app.seesFigure('Buyer', 'Marché Central');
  await app.tap(/^Recall: Florfenicol/);
  await app.seesFigure('Marché Central', '480 kg');
  await app.tap('Back');
  await app.tap(/^Recall.*came from/);
  await app.sees('Sanaga');
});

test('an Admin closes a batch that has fish after a question, and reopens it; a feeder may only do daily work', async ({
  app,
  farm,
  page,
}) => {
  const batch = await farm.stock(ago(30), 1000, 5, { code: 'T1' });
  await app.open(farm, detail(batch));
  await app.tap('All actions');
  await app.tap('Close batch');
  await app.sees('It still has 1,000 fish.');
  await app.tap('Close it anyway');
  await app.seesFigure('Status', 'Closed');
  await expect(app.button('Record deaths')).toBeHidden();
  await app.tap('Reopen batch');
  await app.seesFigure('Status', 'Active');

  await app.open(await farm.join('feeder'), detail(batch, 'timeline'));
  await app.tap('Actions');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^(?!Close$)/ })).toHaveText([/deaths/, /Feed/]);
  await app.tap('Close');
  await app.tap(/fish stocked/);
  await app.seesFigure('Hatchery', 'Sanaga');
  await expect(app.button(/^(Correct|Delete)$/)).toHaveCount(0);
});
