import { DeviceEventEmitter, Networking } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { callServer, type Call } from './client';

const credentials = { serverUrl: 'https://shop.test', apiKey: 'key' };
const sale: Call = { method: 'POST', path: '/invoices', idempotencyKey: 'sale-1' };

const TIMED_OUT = 'The request timed out.';

/**
 * React Native's own `XMLHttpRequest`, over a network that fails with a phone's words or else stays
 * silent. Gives each request's headers.
 */
function failingNetwork(systemText?: string) {
  const sent: Record<string, string>[] = [];
  jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => {
    const { 3: headers, 8: onStarted } = args;
    const id = sent.push(headers);
    onStarted(id);
    // As in RCTNetworking.mm, which flags the system's own timeout.
    const completion = [id, systemText, systemText === TIMED_OUT];
    if (systemText) DeviceEventEmitter.emit('didCompleteNetworkResponse', completion);
  });
  Object.assign(globalThis, { XMLHttpRequest });
  return sent;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['The certificate for this server is invalid.', 'tls'],
  ['此伺服器的憑證無效。', 'tls'],
  ['Could not connect to the server.', 'unreachable'],
  [TIMED_OUT, 'unreachable'],
])('"%s" means %s', async (systemText, reason) => {
  failingNetwork(systemText);
  await expect(callServer(credentials, { method: 'GET', path: '/health' })).rejects.toMatchObject({
    reason,
  });
});

test('after 15 s of silence a sale is repeated with its key, and is never called failed', async () => {
  const sent = failingNetwork();
  const outcome = callServer(credentials, sale).catch((error) => error);

  await jest.advanceTimersByTimeAsync(14_900);
  expect(sent).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(500);
  expect(sent).toHaveLength(2);
  await jest.runAllTimersAsync();

  expect(sent.map((headers) => headers['idempotency-key'])).toEqual(['sale-1', 'sale-1', 'sale-1']);
  expect(await outcome).toMatchObject({ reason: 'unknown_outcome' });
});

test('an upload is not given up while its bytes are leaving', async () => {
  failingNetwork();
  const gaveUp = jest.fn();
  void callServer(credentials, { method: 'POST', path: '/imports' }).catch(gaveUp);
  for (const sent of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(14_000);
    DeviceEventEmitter.emit('didSendNetworkData', [1, sent, 4]);
  }
  expect(gaveUp).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(gaveUp).toHaveBeenCalled();
});

test('a write without a key is not repeated', async () => {
  const sent = failingNetwork('The network connection was lost.');
  await expect(callServer(credentials, { method: 'POST', path: '/keys' })).rejects.toMatchObject({
    reason: 'unknown_outcome',
  });
  expect(sent).toHaveLength(1);
});
