import { getErrorMessage } from '../api/errorMessages';
import { ErrorState, SkeletonGroup, SkeletonRows } from '../design-system';

const DEFAULT_SKELETON = (
  <SkeletonGroup>
    <SkeletonRows />
  </SkeletonGroup>
);

const isEmptyValue = (data) => data === null || (Array.isArray(data) && data.length === 0);

/**
 * Renders the state of a `useQuery`, `useLiveList` or `useLiveRow` result. Cached data takes
 * precedence over an error. `children` is a function of the data; `empty`, if given, replaces it
 * when the data is null or an empty array.
 */
export function QueryStates({
  query,
  skeleton = DEFAULT_SKELETON,
  empty,
  errorTitle,
  isCompact,
  children,
}) {
  const { data, error, isPaused, refetch } = query;

  if (data !== undefined) {
    return empty && isEmptyValue(data) ? empty : children(data);
  }
  if (isPaused) {
    return <ErrorState isOffline isCompact={isCompact} />;
  }
  if (error) {
    return (
      <ErrorState
        title={errorTitle}
        message={getErrorMessage(error)}
        isCompact={isCompact}
        onRetry={refetch}
      />
    );
  }
  return skeleton;
}
