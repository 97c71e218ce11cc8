import { fireEvent, screen } from '@testing-library/react-native';
import { heading, launch, press } from './app';
import { fakeDevice } from './fake-device';

let now = 0;

/** Sends keys to a field as iOS does: each key, then its text, and Enter as a submission. */
async function send(label: string, keys: string, gapMs: number) {
  const input = await screen.findByLabelText(label);
  now += 1000;
  for (const key of keys) {
    await fireEvent(input, 'keyPress', { nativeEvent: { key }, timeStamp: (now += gapMs) });
    await fireEvent.changeText(input, input.props.value + key);
  }
  await fireEvent(input, 'submitEditing', { timeStamp: (now += gapMs) });
}

test('where keys reach only the focused field, a scan still goes to the carrier', async () => {
  await launch(fakeDevice());
  await press('button', /^Look around/);
  await press('button', 'Issue');
  await press('button', 'Type an amount or a tax ID');

  await send('Unit price', '12000', 120);
  await send('Unit price', '/ABCDEFG', 10);
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('12000');
  expect(screen.getByLabelText('Carrier code')).toHaveDisplayValue('/ABCDEFG');

  await press('button', 'Submit');
  await heading('Invoice issued');
  expect(screen.getByText('/ABCDEFG')).toBeOnTheScreen();
  expect(screen.getByText('NT$12,000')).toBeOnTheScreen();
});
