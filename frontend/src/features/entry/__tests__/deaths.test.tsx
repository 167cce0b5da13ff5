import { screen, waitFor } from '@testing-library/react-native';
import { fill, launch, serveApp, tap } from '@/testing/liveApp';
import { Caller, ago } from '../../../../../backend/testing/client';

const server = serveApp();

test('on a phone, yesterday’s deaths are worked out, asked about when they are many, and stored', async () => {
  const farm = await (await new Caller([server.url]).signUp()).newFarm({ tz: 'Africa/Douala' });
  const batch = await farm.stock(ago(9), 10_000, 5);
  await launch(farm, `mortality-form?batchId=${batch}`);
  await fill({ 'Dead fish': '1 200', Time: '7h30' });
  await tap('Low oxygen', 'radio');
  await tap(/^Date: /);
  await tap('Yesterday');
  expect(await screen.findByText('8,800 fish, 44 kg after this')).toBeOnTheScreen();
  await tap('Save');
  expect(await screen.findByText('1,200 dead fish are 12 % of B001.')).toBeOnTheScreen();
  await tap('Save anyway');
  await waitFor(async () =>
    expect((await farm.timeline(batch))[0]).toMatchObject({
      at: expect.stringContaining('T06:30:00.000Z'),
      payload: { count: 1200, cause: 'low oxygen' },
    }),
  );
});
