import { App, PASSWORD, Server, dayAgo, newEmail, test } from './support';

const server = new Server(['scripts/start.mjs']);
test.beforeAll(() => server.start());
test.afterAll(() => server.remove());

/** Opens a form from the batch on show, for a day in the past. */
async function begin(app: App, action: string, daysAgo: number) {
  await app.tap('Actions');
  await app.page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
  await app.pickDay('Date', dayAgo(daysAgo));
}

async function harvestAll(app: App, count: string, kg: string) {
  await begin(app, 'Harvest', 2);
  await app.fill({ 'Total weight': kg, 'Fish harvested': count });
  await app.tick('The unit is now empty');
  await app.save();
  await app.seesFigure('Status', 'Harvested');
}

test('a batch goes from stocking to harvest by tapping, and is all there after a restart', async ({
  app,
  page,
  browser,
}) => {
  const account = { 'E-mail address': newEmail(), Password: PASSWORD };
  await page.goto(server.url);
  await app.choose('Sign up');
  await app.fill(account);
  await app.tap('Create account');
  await app.fill({ 'Farm name': 'Lake Side', Country: 'Cameroon' });
  await app.select('Time zone', 'Africa/Douala');
  await app.tap('Create farm');
  for (const Name of ['Nursery', 'North pond', 'South pond']) {
    await app.button('Add a unit').first().click();
    await app.fill({ Name });
    await app.save();
  }

  await app.tap('Stock fish in Nursery');
  await app.pickDay('Date', dayAgo(40));
  await app.fill({ Species: 'Tilapia', 'Number of fish': '10 000', 'Average weight': '5', Hatchery: 'Sanaga' });
  await app.save();
  await app.tap('Open B001');

  await begin(app, 'Sample', 25);
  await app.fill({ 'Fish weighed': '50', 'Their total weight': '1000' });
  await app.save();
  await begin(app, 'Record deaths', 20);
  await app.fill({ 'Dead fish': '200' });
  await app.choose('Low oxygen');
  await app.save();
  await app.seesFigure('Biomass', '196 kg');

  await begin(app, 'Transfer', 15);
  await app.choose('Some of them');
  await app.fill({ 'Fish moved': '4000' });
  await app.select('To unit', 'North pond');
  await app.sees('B001-1 in North pond: 4,000 fish, 80 kg');
  await app.save();
  await begin(app, 'Transfer', 10);
  await app.select('To unit', 'South pond');
  await app.save();
  await app.seesFigure('Count', '5,800');

  await harvestAll(app, '5790', '289,5');
  await app.tap('Back');
  await app.tap('Open B001-1');
  await harvestAll(app, '4000', '208');
  await page.close();

  await server.stop();
  await server.start();

  // Another device has nothing but what the server kept.
  const other = new App(await browser.newPage());
  await other.page.goto(server.url);
  await other.fill(account);
  await other.tap('Sign in');
  await other.tab('Batches');
  await other.choose('Harvested');
  await other.tap(/^B001-1/);
  await other.seesFigure('Harvested weight', '208 kg');
  await other.seesFigure('Average at harvest', '52 g');
  await other.tap('Back');
  await other.tap(/^B001(?!-)/);
  await other.seesFigure('Harvested weight', '289.5 kg');
  await other.seesFigure('Survival', '97.9 %');
  await other.tab('Timeline');
  await other.sees('4,000 fish split to North pond as B001-1');
  await other.sees('All fish moved to South pond');
  await other.sees('200 fish died');
  await other.page.close();
});
