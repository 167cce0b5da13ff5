import { readFileSync } from 'node:fs';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { App, ago, dayAgo, expect, test } from './support';
import { printedPage } from './support/printing';

function scan(picture: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(picture);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('check 9: a harvested batch’s QR code opens its species and dates with no sign-in, until it is revoked', async ({
  app,
  farm,
  page,
  browser,
}) => {
  const batch = await farm.stock(ago(90), 1000, 400, { code: 'T-1' });
  const treatment = {
    kind: 'treatment',
    product: 'Florfenicol',
    start: dayAgo(40),
    end: dayAgo(35),
    withdrawal_days: 10,
  };
  await farm.enter(batch, 'health', ago(40), treatment);
  await farm.enter(batch, 'harvest', ago(2), { count: 1000, total_kg: 500 });
  await app.open(farm, `trace-codes?batchId=${batch}`);
  await app.tap('Generate QR code');
  await app.sees('Buyers cannot open this link');
  const link = scan(await page.getByRole('img', { name: 'QR code of batch T-1' }).screenshot())!;
  expect(link).toMatch(new RegExp(`^${farm.urls[0]}/t/[\\w-]{22}$`));
  await app.isAccessible();

  const buyer = new App(await (await browser.newContext()).newPage());
  const requests: string[] = [];
  buyer.page.on('request', (request) => requests.push(request.url()));
  await buyer.page.goto(link);
  await expect(buyer.page.getByRole('heading', { level: 1 })).toHaveText('Tilapia');
  for (const [label, days] of Object.entries({ Stocked: 90, Harvested: 2 })) {
    await expect(buyer.page.locator(`dt:text-is("${label}") + dd time`)).toHaveAttribute('datetime', dayAgo(days));
  }
  await buyer.sees('Withdrawal completed before harvest');
  await expect(buyer.page.locator('header')).toHaveCSS('background-color', 'rgb(4, 120, 87)');
  expect(requests).toEqual([link]);
  await buyer.isAccessible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share')]);
  expect(scan(readFileSync(await download.path()))).toBe(link);
  await app.tap('Print');
  const label = await page.context().newPage();
  await label.setContent(await printedPage(page));
  expect(scan(await label.screenshot())).toBe(link);

  await app.button('Generate another').dblclick();
  await app.tap('Cancel');
  await app.tap('Revoke');
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await app.sees('No QR code in use');
  await buyer.page.reload();
  await buyer.sees('This code is no longer valid');
  await buyer.page.context().close();
});
