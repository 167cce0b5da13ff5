import { serverAddress } from '../serverAddress';

test.each([
  ['192.168.1.20:4600', 'http://192.168.1.20:4600'],
  [' farm.local:4600/ ', 'http://farm.local:4600'],
  ['fish.example.com', 'https://fish.example.com'],
  ['https://fish.example.com/app/today', 'https://fish.example.com'],
  ['http://app', 'http://app'],
])('"%s" names the server %s', (typed, address) => expect(serverAddress(typed)).toBe(address));
