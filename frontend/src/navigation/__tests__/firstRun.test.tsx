import { screen } from '@testing-library/react-native';
import { fill, launch, serveApp, tap } from '@/testing/liveApp';
import { PASSWORD, newEmail } from '../../../../backend/testing/client';

const server = serveApp();

test('a new phone asks for the server, and goes from sign-up to its first unit', async () => {
  await launch();
  await tap('Sign up', 'radio');
  await fill({ 'E-mail address': newEmail(), Password: PASSWORD, 'Server address': server.url.replace('http://', '') });
  await tap('Create account');
  await fill({ 'Farm name': 'Lake Side', Country: 'Cameroon' });
  await tap('Create farm');
  await tap('Add a unit');
  await fill({ Name: 'North pond', Area: '812,5' });
  await tap('Save');
  expect(await screen.findByText('Pond · 812.5 m²')).toBeOnTheScreen();
});
