import { keyLink, originOf, readKeyLink, readServerUrl, withoutApiPath } from './connection';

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

test.each(['HTTPS://Shop.Example:443/a', 'https://shop.example:80', 'http://[::1]:80/v1'])(
  'the origin of %s is what a browser makes of it',
  (address) => expect(originOf(address)).toBe(new URL(address).origin),
);

test.each([
  ['https://shop.example/v1', 'https://shop.example'],
  ['https://shop.example/invoice/V1/health', 'https://shop.example/invoice'],
  ['https://shop.example/v10', null],
  ['https://v1', null],
])("without the API's path, %s is %s", (typed, server) =>
  expect(withoutApiPath(typed)).toBe(server),
);

test("a key's QR code gives back its address and key, and obeys the https rule", () => {
  const credentials = { serverUrl: 'https://invoice.example.com', apiKey: 'einv_a-B' };
  expect(readKeyLink(keyLink(credentials))).toEqual(credentials);
  expect(readKeyLink(keyLink({ ...credentials, serverUrl: 'http://example.com' }))).toBeNull();
  expect(readKeyLink('/ABC+123')).toBeNull();
});
