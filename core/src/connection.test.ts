import { keyLink, readKeyLink, readServerUrl } from './connection';

test.each([
  [' https://invoice.example.com/ ', 'https://invoice.example.com'],
  ['https://192.168.1.5:8443/shop', 'https://192.168.1.5:8443/shop'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['http://invoice.example.com', null],
  ['http://localhost.example.com', null],
  ['http://localhost@example.com', null],
  ['https://example.com:99999', null],
  ['not a url', null],
])('the address "%s" is %s', (typed, address) => expect(readServerUrl(typed)).toBe(address));

test("a key's QR code gives back its address and key, and obeys the https rule", () => {
  const credentials = { serverUrl: 'https://invoice.example.com', apiKey: 'einv_a-B' };
  expect(readKeyLink(keyLink(credentials))).toEqual(credentials);
  expect(readKeyLink(keyLink({ ...credentials, serverUrl: 'http://example.com' }))).toBeNull();
  expect(readKeyLink('/ABC+123')).toBeNull();
});
