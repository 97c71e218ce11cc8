import { describeAlert } from '@einvoice/core/alerts/describe';
import { addPeriods } from '@einvoice/core/period';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { NoAnswer } from '../src/backend/errors';
import type { Device, ScannerProps } from '../src/device/device';
import { queryClientOf } from '../src/state/query-client';
import { useSessionStore } from '../src/state/session';
import { heading, launch, press } from './app';
import { fakeDevice } from './fake-device';

async function openDemo(device: Partial<Device> = {}) {
  await launch(fakeDevice(device));
  await press('button', /Look around/);
  await heading('Invoices');
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('The demo has not started.');
  return session;
}

async function ringUp(price: string) {
  await press('link', 'Issue');
  await press('button', 'Type an amount or a tax ID');
  await fireEvent.changeText(await screen.findByLabelText('Unit price'), price);
}

/** As a swipe does, which needs no Back button. */
async function goBack() {
  const top = screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1);
  await act(() => top?.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

async function startRefund() {
  await ringUp('105');
  await press('button', 'Submit');
  await press('button', 'Give allowance');
  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Cold');
}

test('a sale with a scanned carrier goes from the form to its proof and its void', async () => {
  function Scanner({ onCode }: ScannerProps) {
    useEffect(() => onCode('/ABCDEFG'), [onCode]);
    return null;
  }
  await openDemo({ Scanner });
  await ringUp('105');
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
  ['Allowance', /More/, [/Allowances/, /SAMPLE/]],
  ['Send by mail', /More/, [/Allowances/, /Waiting for the buyer/, /Send again/]],
  ['Where every number stands', /More/, [/Period/]],
  ['Day’s close', /More/, [/Day’s close/]],
  ['Edit product', /More/, [/Products/, /\$/]],
  ['Arrange', /More/, [/Products/, /Arrange/]],
  ['Add customer', /More/, [/Customers/, /Add/]],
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

test('an alert of missing numbers leads to its period, and no other period shows any', async () => {
  const session = await openDemo();
  const { backend } = session;
  const { getPeriod } = backend;
  const period = addPeriods(session.health.currentPeriod, -1);
  const alert = describeAlert({ kind: 'numbers_missing', count: 50, period });
  backend.listAlerts = async () => ({ items: [alert], nextCursor: null });
  backend.getPeriod = async (asked) => {
    const report = await getPeriod(asked);
    if (asked.period !== period) return report;
    return { ...report, accountedFor: false, numbers: { ...report.numbers, missing: 50 } };
  };
  await act(() => queryClientOf('').invalidateQueries());

  await press('link', /Alerts/);
  await press('button', 'Open Period');
  expect(await screen.findByText('Missing')).toBeVisible();
  expect(screen.getByText(/not accounted for until they are settled/)).toBeVisible();

  await press('button', 'Next period');
  await heading('Where every number stands');
  expect(screen.queryByText(/missing/i)).toBeNull();
});

test.each([
  ['customer', 'Name', /Customers/, /\d{8}/],
  ['track', 'Prefix', /Tracks/, /Add/],
  ['refund', 'Reason', null, null],
])(
  'a %s that is being typed outlasts an interruption, and Back asks',
  async (_, label, list, row) => {
    await openDemo();
    if (list && row) {
      await press('link', /More/);
      await press('button', list);
      await press('button', row);
    } else {
      await startRefund();
    }
    await fireEvent.changeText(await screen.findByLabelText(label), 'AB');

    await press('link', /Alerts/);
    await heading('Alerts');
    await act(() => queryClientOf('').removeQueries({ type: 'inactive' }));
    await goBack();

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('AB');
    await press('button', 'Back');
    await heading('Discard your changes?');
  },
);

test('an allowance that is answered late leaves the next sale on the screen', async () => {
  const { backend } = await openDemo();
  const { giveAllowance } = backend;
  let answer = () => {};
  backend.giveAllowance = (input) =>
    new Promise((resolve) => (answer = () => resolve(giveAllowance(input))));
  await startRefund();
  await press('button', /^Give allowance ·/);
  await ringUp('300');

  await act(async () => answer());
  await screen.findByText('Allowance given');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('300');
});

test('a hold that gets no answer does not freeze the form that changes a draft', async () => {
  const { backend } = await openDemo();
  const { createDraft } = backend;
  backend.createDraft = async (input) => {
    await createDraft(input);
    throw new NoAnswer('unknown_outcome');
  };
  await ringUp('317');
  await press('button', 'Order ID, unit and more');
  await press('button', 'Hold as a draft');
  await press('button', 'Hold');
  await screen.findByText('The last sale may have been held');

  await press('link', /More/);
  await press('button', /Drafts/);
  await press('button', /NT\$317/);
  await press('button', 'Change content');
  await heading('Change draft');
  expect(screen.getByLabelText('Remark').props.readOnly).toBe(false);
});

test('a cashier is not told that only an administrator can mend a failed draft', async () => {
  const { backend, health } = await openDemo();
  const kinds = ['drafts_failed', 'messages_failed'] as const;
  const items = kinds.map((kind) => describeAlert({ kind, count: 1 }));
  backend.listAlerts = async () => ({ items, nextCursor: null });
  backend.getHealth = async () => ({ ...health, role: 'cashier' });
  await act(() => queryClientOf('').invalidateQueries());

  await press('link', /Alerts/);
  expect(await screen.findByText(/^Some of these only an administrator/)).toBeVisible();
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
  await screen.findByRole('link', { name: 'Products' });
  size.mockRestore();

  const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  const settings = scrollViews.map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(settings)).toEqual(new Set(['handled']));
});
