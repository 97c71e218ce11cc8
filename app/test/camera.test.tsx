import { act, render } from '@testing-library/react-native';
import { Scanner } from '../src/device/native/Scanner';
import { cameras } from './fake-camera-kit';

jest.mock('react-native-camera-kit', () => jest.requireActual('./fake-camera-kit'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.useFakeTimers();

const RIGHT_QR = { codeFormat: 'qr', codeStringValue: '**拿鐵:1:105' };
const BARCODE = { codeFormat: 'code-39', codeStringValue: '11602AB000000070042' };

async function scanWith(sides: string[], inView: typeof cameras.inView) {
  Object.assign(cameras, { sides, inView });
  const heard = { onCode: jest.fn(), onUnavailable: jest.fn() };
  await render(<Scanner {...heard} />);
  for (let frame = 0; frame < 100; frame += 1) await act(() => jest.advanceTimersByTime(100));
  return heard;
}

test("a proof's barcode is read, though its right QR code is the first in view", async () => {
  const { onCode, onUnavailable } = await scanWith(['back'], [RIGHT_QR, BARCODE]);
  expect(onCode).toHaveBeenCalledWith(BARCODE.codeStringValue);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('a device with only a front camera scans with it', async () => {
  const { onCode } = await scanWith(['front'], [BARCODE]);
  expect(onCode).toHaveBeenCalledWith(BARCODE.codeStringValue);
});

test('a device with no camera says so', async () => {
  const { onUnavailable } = await scanWith([], [BARCODE]);
  expect(onUnavailable.mock.calls).toEqual([['no_camera']]);
});
