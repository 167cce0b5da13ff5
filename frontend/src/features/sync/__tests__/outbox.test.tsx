import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { fill, launch, serveApp, tap } from '@/testing/liveApp';
import { Caller, ago } from '../../../../../backend/testing/client';

const server = serveApp();

test('on a phone, an entry made with no server outlives a restart, and is sent from the list', async () => {
  const farm = await (await new Caller([server.url]).signUp()).newFarm();
  const batch = await farm.stock(ago(9), 1000, 5);
  await launch(farm, `mortality-form?batchId=${batch}`);
  await fill({ 'Dead fish': '12' });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('/synced'));
  await server.stop();
  await tap('Save');
  await screen.findByRole('button', { name: /^No signal, .*, 1 pending/ });

  screen.unmount();
  await launch(undefined, 'outbox');
  expect(await screen.findByText('12 fish died')).toBeOnTheScreen();
  await server.start();
  await tap('Sync now');
  expect(await screen.findByText('Nothing is waiting to be sent')).toBeOnTheScreen();
  expect((await farm.batch(batch)).count_current).toBe(988);
});
