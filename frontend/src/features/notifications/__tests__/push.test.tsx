import { act, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { launch, serveApp, tap } from '@/testing/liveApp';
import { addProbe, minutesAgo } from '../../../../../backend/src/water/__tests__/probe';
import { Caller } from '../../../../../backend/testing/client';

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const server = serveApp();
const system = jest.mocked(Notifications);
const checkInBackground = jest.mocked(TaskManager.defineTask).mock.calls[0]![1] as () => Promise<number>;
const shown = () => system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

/** Opens the app on a phone whose user gives this answer, and gives a sensor that is watched for oxygen under 4. */
async function openWatchedFarm(status: 'granted' | 'denied') {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true } as never);
  system.requestPermissionsAsync.mockImplementation(() =>
    system.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' } as never)(),
  );
  const farm = await (await new Caller([server.url]).signUp()).newFarm();
  await farm.post('/alert-rules', { farm_id: farm.id, param: 'do_mgl', min: 4 });
  const probe = await addProbe(farm);
  await launch(farm, 'more');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('announced'));
  return probe;
}

test('with permission refused, an alert still gives a toast, a count and a row in the list', async () => {
  const probe = await openWatchedFarm('denied');
  await probe.post({ do_mgl: 3.997 });
  expect(await screen.findByRole('button', { name: 'Oxygen too low in Pond 1' })).toBeOnTheScreen();
  await tap('Notifications, 1 unread');
  expect(await screen.findByText('3.997 mg/L, below the minimum of 4 mg/L.')).toBeOnTheScreen();
  expect(await screen.findByText(/does not let AquaFarm notify you/)).toBeOnTheScreen();
  expect(shown()).toEqual([]);
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('a flood of alerts is not counted short', async () => {
  const probe = await openWatchedFarm('denied');
  await probe.post({ readings: Array.from({ length: 24 }, (_, n) => ({ at: minutesAgo(n), do_mgl: n % 2 ? 6 : 3 })) });
  expect(await screen.findByRole('button', { name: 'At least 10 new alerts' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Notifications, 12 unread' })).toBeOnTheScreen();
});

test('with permission, the system shows each alert once, open or closed, and a tap opens the unit', async () => {
  const probe = await openWatchedFarm('granted');
  await probe.post({ do_mgl: 3.1 });
  await waitFor(() => expect(shown()).toMatchObject([{ title: 'Oxygen too low in Pond 1' }]));
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('check-for-alerts', { minimumInterval: 15 });

  const [onTap] = system.addNotificationResponseReceivedListener.mock.lastCall!;
  act(() => onTap({ notification: { request: { content: shown()[0] } } } as never));
  expect(await screen.findByText('Too low')).toBeOnTheScreen();

  screen.unmount();
  for (const do_mgl of [6, 2.5]) await probe.post({ do_mgl });
  expect([await checkInBackground(), await checkInBackground()]).toEqual([1, 1]);
  expect(shown().map(({ body }) => body?.slice(0, 3))).toEqual(['3.1', '2.5']);
});
