import { useIsOnline } from '../api/connectivity';
import { getErrorMessage } from '../api/errorMessages';
import { RefreshControl, showToast } from '../design-system';

/**
 * Returns the `refreshControl` of a scroll view. A pull calls each of `refetchFunctions` (a query's
 * `refetch` or a live list's `refresh`) and reports a failure in a toast with Retry.
 */
export function useRefreshControl(...refetchFunctions) {
  const isOnline = useIsOnline();

  async function handleRefresh() {
    if (!isOnline) {
      return;
    }
    const results = await Promise.all(refetchFunctions.map((refetch) => refetch()));
    const error = results.find((result) => result?.error)?.error;
    if (error) {
      showToast({
        tone: 'danger',
        message: getErrorMessage(error),
        action: { label: 'Retry', onPress: handleRefresh },
      });
    }
  }

  return <RefreshControl onRefresh={handleRefresh} />;
}
