import {
  createQueryInvalidator,
  INVALIDATION_INTERVAL_MS,
} from '../../src/realtime/queryInvalidator';

function createInvalidator() {
  const invalidateQueries = jest.fn();
  return { invalidateQueries, ...createQueryInvalidator({ invalidateQueries }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reduces a burst to one immediate and one trailing invalidation', () => {
  const { invalidateQuery, invalidateQueries } = createInvalidator();
  const query = { state: { fetchStatus: 'idle' } };

  Array(200).fill(query).forEach(invalidateQuery);
  expect(invalidateQueries).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

test('waits for a running fetch to finish', () => {
  const { invalidateQuery, invalidateQueries } = createInvalidator();
  const query = { state: { fetchStatus: 'fetching' } };

  invalidateQuery(query);
  jest.advanceTimersByTime(3 * INVALIDATION_INTERVAL_MS);
  expect(invalidateQueries).not.toHaveBeenCalled();

  query.state.fetchStatus = 'idle';
  jest.runAllTimers();
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});
