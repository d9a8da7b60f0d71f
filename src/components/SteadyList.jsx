import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { Button, createThemedStyles } from '../design-system';
import { formatCount } from '../utils/numbers';
import { PagedList } from './PagedList';
import { IsSlidingContext, SlidingCell } from './SlidingCell';
import { useVisibleRows } from './useVisibleRows';

// FlashList keeps its first visible item in position. At the top that item is this spacer, so a new
// first row comes into view instead of being inserted above the viewport.
const TOP_SPACER = { id: 'topSpacer' };

const getItemType = (item) => (item === TOP_SPACER ? 'spacer' : 'row');

/**
 * A tab's `PagedList` whose live updates never shift a row under the user's finger. Held rows are
 * counted on a button, as in "2 new leads" for the `rowNoun` "lead". `renderRow` receives
 * `(row, {isFirst, isLast})`, and `isSliding` comes from `useRowSlide`.
 */
export function SteadyList({ list, rowNoun, topPadding, isSliding, renderRow, ...pagedListProps }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const { rows, heldCount, skipIdleDelay, listProps } = useVisibleRows(list.data);
  // An empty list stays empty, so that FlashList shows its empty state.
  const items = useMemo(() => (rows.length > 0 ? [TOP_SPACER, ...rows] : rows), [rows]);
  useScrollToTop(listRef);

  const renderItem = ({ item }) =>
    item === TOP_SPACER ? (
      <View style={{ height: topPadding }} />
    ) : (
      renderRow(item, { isFirst: item === rows[0], isLast: item === rows.at(-1) })
    );

  function showArrivals() {
    skipIdleDelay();
    listRef.current.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <View style={styles.container}>
      <IsSlidingContext value={isSliding}>
        <PagedList
          ref={listRef}
          list={list}
          data={items}
          getItemType={getItemType}
          CellRendererComponent={SlidingCell}
          renderItem={renderItem}
          {...listProps}
          {...pagedListProps}
        />
      </IsSlidingContext>
      {heldCount > 0 && (
        <Button
          size="small"
          icon="arrow-up"
          label={formatCount(heldCount, `new ${rowNoun}`)}
          style={styles.arrivals}
          onPress={showArrivals}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  container: { flex: 1 },
  arrivals: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
}));
