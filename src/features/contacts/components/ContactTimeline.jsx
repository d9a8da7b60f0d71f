import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList } from '../../../components/PagedList';
import { Chip, ChipRow, EmptyState, SectionHeader, spacing } from '../../../design-system';
import { TIMELINE_FILTERS } from '../timelineEvents';
import { TimelineSkeleton } from './ContactSkeleton';
import { TimelineRow } from './TimelineRow';

// Anchoring to a row would scroll the header whenever a note or tag changes its height.
const SCROLL_POSITION_OPTIONS = { disabled: true };

function TimelineFilters({ selectedFilter, onSelect }) {
  return (
    <ChipRow style={styles.filters}>
      {TIMELINE_FILTERS.map((filter) => (
        <Chip
          key={filter.label}
          label={filter.label}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}

/** The screen's scroll view: `children`, then the filter chips and the paged events. */
export function ContactTimeline({
  timeline,
  filter,
  onFilterChange,
  onOpenConversation,
  onScroll,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [minHeight, setMinHeight] = useState(0);
  const viewportBottomRef = useRef(0);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    viewportBottomRef.current = contentOffset.y + layoutMeasurement.height;
    onScroll(contentOffset.y);
  }

  function selectFilter(nextFilter) {
    // A shorter list would otherwise clamp the scroll offset and move the chips.
    setMinHeight(viewportBottomRef.current);
    onFilterChange(nextFilter);
  }

  return (
    <PagedList
      list={timeline}
      isCompact
      errorTitle="Couldn't load the timeline"
      skeleton={<TimelineSkeleton />}
      empty={<EmptyState isCompact illustration="search" title={filter.emptyMessage} />}
      renderItem={({ item }) => (
        <TimelineRow
          event={item}
          isLast={item === timeline.data?.at(-1) && !timeline.hasNextPage}
          onOpenConversation={onOpenConversation}
        />
      )}
      ListHeaderComponent={
        <View>
          {children}
          <SectionHeader title="Timeline" />
          <TimelineFilters selectedFilter={filter} onSelect={selectFilter} />
        </View>
      }
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      contentContainerStyle={{ minHeight, paddingBottom: insets.bottom + spacing.lg }}
      onScroll={handleScroll}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs, marginBottom: spacing.md },
});
