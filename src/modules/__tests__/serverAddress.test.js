import { readServerAddress } from '../serverAddress.js';

test.each([
  ['vault.example.com', 'https://vault.example.com'],
  [' HTTPS://Vault.Example.com:8443/join?x=1 ', 'https://vault.example.com:8443'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
])('%s is the server %s', (text, origin) => expect(readServerAddress(text)).toEqual({ origin }));

test.each(['', 'two words', 'ftp://example.com', 'https://', 'alex@example.com'])('"%s" is no address', (text) =>
  expect(readServerAddress(text)).toEqual({ problem: 'invalid' }),
);

test.each(['http://example.com', 'http://localhost.example.com', 'http://10.0.0.1.example.com'])(
  '%s always needs HTTPS',
  (text) => expect(readServerAddress(text, { development: true })).toEqual({ problem: 'insecure' }),
);

test('a home network may use plain http in a development build only', () => {
  expect(readServerAddress('http://192.168.1.20:8080')).toEqual({ problem: 'insecure' });
  expect(readServerAddress('http://192.168.1.20:8080', { development: true })).toEqual({
    origin: 'http://192.168.1.20:8080',
  });
});
