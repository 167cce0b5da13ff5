import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { fill, launch, serveApp, tap } from '@/testing/liveApp';
import { Caller, ago } from '../../../../../backend/testing/client';

const mockFiles = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create = () => mockFiles.set(this.uri, '');
    write = (content: string) => mockFiles.set(this.uri, content);
    move = async ({ uri }: { uri: string }) => mockFiles.set(uri, `moved from ${this.uri}`);
  },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const server = serveApp();
const newFarm = async (name: string) => (await new Caller([server.url]).signUp()).newFarm({ name });

async function exportAs(kind: string): Promise<void> {
  const button = await screen.findByRole('button', { name: `Export ${kind}` });
  await act(async () => fireEvent.press(button));
}

function sharedFile(mimeType: string): string | undefined {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/^file:\/\/\/cache\/report-etang-vert-[\d-]{10}\.(csv|pdf)$/);
  expect(options).toMatchObject({ mimeType });
  return mockFiles.get(uri);
}

test('a report goes to the share sheet as a named CSV or PDF, and a failure there is shown', async () => {
  const farm = await newFarm('Étang / Vert');
  await farm.stock(ago(9), 100, 5, { code: 'T-1' });
  await launch(farm, 'reports');

  await exportAs('CSV');
  expect(sharedFile('text/csv')).toContain('\r\nÉtang / Vert,,,T-1,Tilapia,');
  await exportAs('PDF');
  expect(sharedFile('application/pdf')).toBe('moved from file:///print/1.pdf');
  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('<h1>Étang / Vert</h1>');

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No app'));
  await exportAs('CSV');
  expect(await screen.findByText(/could not pass that on/)).toBeOnTheScreen();
});

test('an invite goes to the share sheet or the mail app, with typed text kept out of the address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch(await newFarm('Fish & Co?'), 'invite-form');
  await fill({ 'E-mail address': 'ana+pond@example.com' });
  await tap('Create invite');
  await tap('Share invite');
  await tap('Send by e-mail');

  const { message = '' } = share.mock.lastCall![0];
  expect(message).toMatch(/Invite code: \w{4}-\w{4}-\w{4}\n/);
  const [address, subject, body] = openURL.mock.lastCall![0].split(/\?subject=|&body=/);
  expect([address, subject]).toEqual(['mailto:ana%2Bpond@example.com', 'Join%20Fish%20%26%20Co%3F%20on%20AquaFarm']);
  expect(decodeURIComponent(body!)).toBe(message.replaceAll('\n', '\r\n'));
});
