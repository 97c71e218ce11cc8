import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import type { Device, ScannerProps } from '../src/device/device';
import { heading, launch, press } from './app';
import { fakeDevice } from './fake-device';

async function openDemo(device: Partial<Device> = {}) {
  await launch(fakeDevice(device));
  await press('button', /Look around/);
  await heading('Invoices');
}

test('a sale with a scanned carrier goes from the form to its proof and its void', async () => {
  function Scanner({ onCode }: ScannerProps) {
    useEffect(() => onCode('/ABCDEFG'), [onCode]);
    return null;
  }
  await openDemo({ Scanner });
  await press('link', 'Issue');
  await fireEvent.changeText(await screen.findByLabelText('Unit price'), '105');
  await press('button', 'Scan a code');
  await press('button', 'Submit');
  await heading('Invoice issued');
  expect(await screen.findByText('/ABCDEFG')).toBeVisible();

  await press('button', /proof/i);
  expect(await screen.findByText('sample-proof.pdf')).toBeVisible();
  await press('button', 'Back');
  await press('button', 'Give allowance');
  await heading('Give allowance');
  await press('button', 'Back');

  await press('button', 'Void');
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Rung up twice');
  await fireEvent(screen.getByLabelText('Reason'), 'submitEditing');
  expect(await screen.findAllByText('Withdrawn before upload')).not.toHaveLength(0);
});

test.each([
  ['Transmission', /Transmission/, []],
  ['Messages', /Transmission/, [/messages/i]],
  ['Daily reconciliation', /Transmission/, [/reconciliation/i]],
  ['Alerts', /Alerts/, []],
  ['Tracks', /More/, [/Tracks/]],
  ['Add track', /More/, [/Tracks/, /Add/]],
  ['Allowances', /More/, [/Allowances/]],
  ['Allowance', /More/, [/Allowances/, /\$/]],
  ['Where every number stands', /More/, [/Period/]],
  ['Settings', /More/, [/Settings/]],
  ['Keys', /More/, [/Settings/, /Keys/]],
])('%s draws with native components', async (title, tab, buttons) => {
  await openDemo();
  await press('link', tab);
  for (const name of buttons) await press('button', name);

  await heading(title);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a Chinese phone gets Chinese, from Welcome to Connection Setup', async () => {
  await launch(fakeDevice({ language: 'zh-Hant-TW' }));
  await press('button', '連接我的伺服器');

  expect(await screen.findByLabelText('API 金鑰')).toBeVisible();
});

test('on an iPad, no scroll view spends a tap on leaving the scanner’s hidden input', async () => {
  const iPad = { width: 820, height: 1180, scale: 2, fontScale: 1 };
  const size = jest.spyOn(Dimensions, 'get').mockReturnValue(iPad);
  await openDemo();
  await screen.findByRole('link', { name: 'Settings' });
  size.mockRestore();

  const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  const settings = scrollViews.map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(settings)).toEqual(new Set(['handled']));
});
