import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { ago, dayAgo, type FarmCaller } from '../../../testing/client';
import { feedFromNewLot } from '../../../testing/feeding';
import { assertRefused, serveForTests } from '../../../testing/server';
import { chooseLanguage } from '../words';

const { anonymous, apps, newFarm } = serveForTests({ PUBLIC_URL: 'https://fish.example.com/' });

const open = (token: string, language = 'en') =>
  anonymous.call('GET', `/t/${token}`, undefined, { 'accept-language': language });

/** A new code's page as plain text, with its days as YYYY-MM-DD. */
async function read(farm: FarmCaller, batch_id: string, language?: string): Promise<string> {
  const { body } = await open((await farm.post('/trace-codes', { batch_id })).token, language);
  const withDays = body.split('<body>')[1].replace(/<time datetime="(.*?)">.*?<\/time>/g, '$1');
  return withDays.replace(/(<.*?>|\s)+/g, ' ');
}

function treat(
  farm: FarmCaller,
  batch: string,
  product: string,
  start: number,
  end: number | null,
  withdrawal_days = 5,
) {
  const days = { start: dayAgo(start), end: end === null ? null : dayAgo(end) };
  return farm.enter(batch, 'health', ago(start), { kind: 'treatment', product, ...days, withdrawal_days });
}

const harvest = (farm: FarmCaller, batch: string, days: number, more = {}) =>
  farm.enter(batch, 'harvest', ago(days), { count: 100, total_kg: 50, ...more });

function assertShows(text: string, shown: string[], hidden: string[] = []): void {
  for (const part of shown) assert.ok(text.includes(part), `"${part}" is not in:${text}`);
  for (const part of hidden) assert.ok(!text.toLowerCase().includes(part.toLowerCase()), `"${part}" is in:${text}`);
}

test('the page shows what the harvested fish lived through, and nothing from other branches or later', async () => {
  const farm = await newFarm({ region: 'Littoral' });
  const [parent, joined, late] = [
    await farm.stock(ago(90), 1000, 400),
    await farm.stock(ago(85), 500, 400),
    await farm.stock(ago(84), 500, 400),
  ];
  await treat(farm, parent, 'Florfenicol', 80, 75);
  await treat(farm, joined, 'Salt bath', 70, 70);
  await feedFromNewLot(farm, parent, ago(60), 1, { product: 'Starter' });
  const child = await farm.split(parent, ago(50), 500);
  await treat(farm, parent, 'Sibling drug', 40, 39);
  await feedFromNewLot(farm, parent, ago(40), 1, { product: 'Sibling feed' });
  await farm.enter(joined, 'transfer', ago(30), { mode: 'merge', target_batch_id: child });
  await feedFromNewLot(farm, child, ago(21), 1, { product: 'Grower' });
  await feedFromNewLot(farm, child, ago(20), 1, { product: 'Grower' });
  await farm.must('DELETE', `/events/${await feedFromNewLot(farm, child, ago(19), 1, { product: 'Mistaken feed' })}`);
  await harvest(farm, child, 10, { buyer: 'Mbarga', note: 'private remark' });
  await farm.enter(late, 'transfer', ago(8), { mode: 'merge', target_batch_id: child });
  await treat(farm, child, 'Later drug', 5, null);
  await feedFromNewLot(farm, child, ago(4), 1, { product: 'Later feed' });

  assertShows(
    await read(farm, child),
    [
      `Farmed in Littoral, Cameroon Stocked ${dayAgo(90)} ${dayAgo(85)} Harvested ${dayAgo(10)} This page`,
      `covers only the fish harvested up to ${dayAgo(10)}`,
      `Florfenicol ${dayAgo(80)} – ${dayAgo(75)} Withdrawal completed before harvest End of its waiting period: ${dayAgo(70)}`,
      `Salt bath ${dayAgo(70)} Withdrawal completed`,
      'Feed Grower Starter From',
    ],
    ['Sibling', 'Later', 'Mbarga', 'private', '@', 'Lake Side'],
  );
});

test('"withdrawal completed" is said only of a harvest that kept every hold', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(90), 1000, 400);
  await treat(farm, batch, 'Early', 80, 75);
  const running = await treat(farm, batch, 'Open', 3, null);
  const unharvested = [
    'Farmed in Cameroon',
    'No harvest of this batch',
    'Its waiting period has ended',
    `Open ${dayAgo(3)} – no end recorded Its waiting period has not ended`,
  ];
  assertShows(await read(farm, batch), unharvested, ['withdrawal completed', 'allowed', 'covers only']);

  await farm.must('DELETE', `/events/${running}`);
  await harvest(farm, batch, 70);
  await harvest(farm, batch, 10);
  assertShows(await read(farm, batch), ['every withdrawal completed'], ['Applies only', 'No harvest']);

  await treat(farm, batch, 'Entered late', 15, 14);
  const breach = [
    `Harvested ${dayAgo(70)} ${dayAgo(10)} (during a waiting period)`,
    'Harvested before its waiting period',
  ];
  assertShows(
    await read(farm, batch),
    [...breach, `only to fish harvested from ${dayAgo(10)}`],
    ['withdrawal completed'],
  );
  assertShows(await read(farm, batch, 'fr-CM,en;q=0.5'), ['Récolté avant la fin de ce délai'], ['respect']);
});

test('days are the farm’s, typed text stays text, and the page may load nothing', async () => {
  const farm = await newFarm({ tz: 'Pacific/Auckland', region: '<img src=x>' });
  const batch_id = await farm.stock(ago(9, '20:00'), 10, 5, { species: '</title><script>', code: '"><b>' });
  await treat(farm, batch_id, '<i>', 5, 4);
  const { body, headers } = await open((await farm.post('/trace-codes', { batch_id })).token);
  assertShows(body, [`datetime="${dayAgo(8)}"`, '&#60;script&#62;'], ['<script', '<img', '<b>', '<i>', 'http']);
  const style = createHash('sha256')
    .update(/<style>(.*)<\/style>/s.exec(body)?.[1] ?? '')
    .digest('base64');
  assertShows(headers.get('content-security-policy') ?? '', ["default-src 'none'", `style-src 'sha256-${style}'`]);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('codes are listed and revoked one by one, and die with their batch', async () => {
  const farm = await newFarm();
  const batch_id = await farm.stock(ago(9), 10, 5);
  const [first, second] = [
    await farm.post('/trace-codes', { batch_id }),
    await farm.post('/trace-codes', { batch_id }),
  ];
  assert.match(first.url, /^https:\/\/fish\.example\.com\/t\/[\w-]{22}$/);
  const feeder = await farm.join('feeder');
  assertRefused(await feeder.call('POST', '/trace-codes', { batch_id }), 403, 'forbidden');
  assertRefused(await feeder.call('DELETE', `/trace-codes/${first.id}`), 403, 'forbidden');

  await farm.must('DELETE', `/trace-codes/${first.id}`);
  const listed = await farm.all(`/trace-codes?batch_id=${batch_id}`, 1);
  assert.deepEqual(new Set(listed), new Set([second, { ...first, revoked: true }]));
  const revoked = await open(first.token);
  assert.deepEqual([revoked.status, (await open(second.token)).status], [410, 200]);
  assertShows(revoked.body, ['This code is no longer valid'], ['Tilapia']);

  await farm.must('DELETE', `/events/${(await farm.timeline(batch_id))[0].id}`);
  assert.equal((await open(second.token)).status, 410);
  assertRefused(await farm.call('POST', '/trace-codes', { batch_id }), 404, 'not_found');
  for (const token of ['x'.repeat(22), 'x'.repeat(300), '%00', '']) {
    const { status, body } = await open(token);
    assert.deepEqual([status, body.includes('This code is not known')], [404, true], token);
  }
});

test('the page is limited to 600 calls a minute from one address', async () => {
  const call = () => apps[0]!.inject({ url: '/t/x', remoteAddress: '127.0.0.2' });
  const answers = await Promise.all(Array.from({ length: 601 }, call));
  assert.equal(answers.filter(({ statusCode }) => statusCode === 429).length, 1);
});

test('the language is the best liked of English and French', () => {
  const headers = [undefined, 'de', 'FR-ca', 'de, fr;q=0.8, en;q=0.7', 'fr;q=0.2, en-US', 'fr;q=0', 'fry'];
  assert.deepEqual(headers.map(chooseLanguage), ['en', 'en', 'fr', 'fr', 'en', 'en', 'en']);
});
