import { Refusal } from '@einvoice/core/refusal';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { NoAnswer } from '../backend/errors';
import { queryClientOf } from '../state/query-client';
import { useAction } from './action';

jest.useFakeTimers();

test('an unanswered write keeps its idempotency key through a refused API key, until it is answered', async () => {
  const perform = jest
    .fn<Promise<void>, [undefined, string]>()
    .mockRejectedValueOnce(new NoAnswer('unknown_outcome'))
    .mockRejectedValueOnce(new Refusal('unauthorized', 'Send a valid key.'))
    .mockResolvedValue();
  const { result } = await renderHook(() => useAction(perform), {
    wrapper: (props) => <QueryClientProvider client={queryClientOf('')} {...props} />,
  });

  for (let taps = 0; taps < 4; taps++) {
    await act(() => result.current.run(undefined));
    await act(() => jest.runOnlyPendingTimersAsync());
  }

  const keys = perform.mock.calls.map(([, key]) => key);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, false]);
});
