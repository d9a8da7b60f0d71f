import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '../../src/api/serverClock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('advances each minute', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.toISOString()).toBe('2027-01-11T12:01:00.000Z');
});

test('shares one timer between subscribers', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');

  renderHook(() => [useNow(), useNow(), useNow()]);

  expect(setIntervalSpy).toHaveBeenCalledTimes(1);
});
