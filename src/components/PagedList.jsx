import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { getErrorMessage } from '../api/errorMessages';
import { Notice, spacing, useTheme } from '../design-system';
import { QueryStates } from './QueryStates';
import { useRefreshControl } from './useRefreshControl';

const NO_ROWS = [];

const getRowId = (row) => row.id;

/** The progress or failure of a live list's next page. */
export function NextPageStatus({ list }) {
  const { colors } = useTheme();

  if (list.nextPageError) {
    return (
      <Notice
        tone="warning"
        title="Couldn't load more"
        message={getErrorMessage(list.nextPageError)}
        actionLabel="Retry"
        onAction={list.fetchNextPage}
        style={styles.status}
      />
    );
  }
  if (list.isFetchingNextPage) {
    return (
      <View style={styles.status}>
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      </View>
    );
  }
  return null;
}

/**
 * A FlashList of a `useLiveList` result, with its loading, error, offline and empty states, paging
 * and pull to refresh. `onRefresh` refetches whatever else the screen shows. Other props go to
 * FlashList and take precedence.
 */
export function PagedList({
  list,
  skeleton,
  empty,
  errorTitle,
  isCompact,
  onRefresh,
  contentContainerStyle,
  ...flashListProps
}) {
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(list.refresh, () => onRefresh?.());

  function handleEndReached() {
    if (isOnline && !list.nextPageError) {
      list.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={list.data ?? NO_ROWS}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1.5}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ListEmptyComponent={
        <QueryStates query={list} skeleton={skeleton} errorTitle={errorTitle} isCompact={isCompact}>
          {() => empty}
        </QueryStates>
      }
      ListFooterComponent={<NextPageStatus list={list} />}
      {...flashListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  status: { marginVertical: spacing.md },
});
