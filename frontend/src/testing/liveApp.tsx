// The whole app under a phone's preset, against the built server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { Linking } from 'react-native';
import type { FarmCaller } from '../../../backend/testing/client';
import { Server } from '../../../e2e/support/server';
import App from '../../App';

// The presets replace a phone's network with mocks. These two give the app and the tests Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
globalThis.fetch = runInThisContext('fetch');

configure({ asyncUtilTimeout: 20_000 });

export function serveApp() {
  const server = new Server();
  beforeAll(() => server.start());
  afterAll(() => server.remove());
  beforeEach(() => AsyncStorage.clear());
  return server;
}

/** Starts the app: signed out, or as that caller and by a link to a screen. */
export async function launch(farm?: FarmCaller, path?: string) {
  if (farm) {
    const data = { server: farm.urls[0], language: 'en', account: await farm.post('/auth/refresh'), farmId: farm.id };
    await AsyncStorage.setItem('aquafarm/session', JSON.stringify({ v: 1, data }));
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `aquafarm://app/${path}` : null);
  render(<App />);
}

export const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const inputs = await screen.findAllByLabelText(label);
    fireEvent.changeText(inputs.at(-1)!, text);
  }
}
