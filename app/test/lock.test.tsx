import { act, fireEvent, screen } from '@testing-library/react-native';
import { useStores } from '../src/state';
import { changeLock, setPasscode } from '../src/state/lock';
import { heading, launch, press } from './app';
import { fakeDevice } from './fake-device';

const PASSCODE = '135790';
const welcome = () => screen.findByRole('button', { name: 'Connect my server' });

async function lockedDevice(change = {}) {
  const device = fakeDevice();
  useStores.setState({ secrets: device.secrets });
  await setPasscode(PASSCODE);
  await changeLock(change);
  return device;
}

async function tap(digits: string) {
  for (const digit of digits) await press('button', digit);
}

test('the app opens locked, and a hardware keyboard can type the passcode', async () => {
  const device = await lockedDevice();
  await launch(device);
  await heading('Locked');
  expect(screen.queryByText('Connect my server')).toBeNull();
  expect(await device.secrets.get('lock')).not.toContain(PASSCODE);

  const field = screen.getByDisplayValue('', { includeHiddenElements: true });
  for (const key of ['9', 'Backspace', 'x', ...PASSCODE]) {
    await fireEvent(field, 'keyPress', { nativeEvent: { key } });
  }
  expect(await welcome()).toBeVisible();
});

test('Face ID unlocks, and its own prompt does not count as leaving the app', async () => {
  const device = await lockedDevice({ biometricEnabled: true, backgroundLimitSec: 0 });
  device.biometrics.available = async () => true;
  device.biometrics.verify = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  await launch(device);
  await welcome();

  await act(() => device.setPresence('inactive'));
  expect(screen.queryByText('Connect my server')).toBeNull();
  await act(() => device.setPresence('active'));
  await welcome();

  await act(() => device.setPresence('background'));
  await act(() => device.setPresence('active'));
  expect(await heading('Locked')).toBeVisible();
});

test('in the demo the lock can be set, changed and removed, and nothing is written', async () => {
  const device = fakeDevice();
  const writes = [jest.spyOn(device.secrets, 'set'), jest.spyOn(device.storage, 'set')];
  const lockSwitch = (checked: boolean) =>
    screen.findByRole('switch', { name: /Passcode lock/, checked });
  await launch(device);
  await press('button', /Look around/);
  await press('link', 'More');
  await press('button', /Settings/);

  await press('switch', /Passcode lock/);
  await tap(PASSCODE + '000000');
  await screen.findByText(/did not match/);
  await tap(PASSCODE + PASSCODE);
  await lockSwitch(true);

  await press('button', 'Change passcode');
  await tap(PASSCODE);
  await screen.findByText('Choose a six-digit passcode');
  await tap('246801246801');
  await screen.findByText('Passcode changed');

  await press('switch', /Passcode lock/);
  await tap(PASSCODE);
  await screen.findByText(/Wrong passcode/);
  await tap('246801');
  await lockSwitch(false);
  for (const write of writes) expect(write).not.toHaveBeenCalled();
});
