import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60 * 1_000;
const RETRY_DELAY_MS = 500;

// A timeout is not retried, because the user has already waited 15 s.
function shouldRetry(failureCount, error) {
  return failureCount === 0 && error.code === 'network_error';
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      },
      // An offline write fails at once instead of being sent at a later time.
      mutations: { networkMode: 'always' },
    },
  });
}
