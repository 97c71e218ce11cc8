import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { Device } from '../src/device/device';
import { queryClientOf } from '../src/state/query-client';

// A screen is compiled when it is first opened.
jest.setTimeout(120_000);

// Lists and queries redraw on timers. Fake ones fire only while a test waits, and so inside act().
// The date is fixed, since the demo's shop depends on it.
jest.useFakeTimers({ now: new Date('2027-01-15T10:00:00+08:00') });

afterEach(async () => {
  await cleanup();
  queryClientOf('').clear();
});

/** Starts the app as iOS would, which includes reporting the safe area. */
export async function launch(device: Device) {
  await render(<App device={device} />);
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => screen.root?.props.onInsetsChange({ nativeEvent: { insets, frame } }));
}

export async function press(role: string, name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

export const heading = (name: string | RegExp) => screen.findByRole('heading', { name });
