import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, RefreshControl, Skeleton, SkeletonGroup, spacing } from '../../../design-system';
import { CANVAS_ASPECT_RATIO } from '../document/format';
import { StoryCard } from './StoryCard';

const COLUMN_GAP = spacing.md;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_WIDTH = 220;
const SKELETON_ROW_COUNT = 2;
/** Keeps a new or edited story visible at the top instead of above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

function useGridLayout() {
  const { width } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.gutter + COLUMN_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_COLUMN_WIDTH));
  return { columnCount, cardWidth: Math.floor(gridWidth / columnCount) - COLUMN_GAP };
}

export function StoryGrid({ localIds, header, onRefresh, onOpen, onShowActions }) {
  const { columnCount, cardWidth } = useGridLayout();

  return (
    <FlashList
      data={localIds}
      numColumns={columnCount}
      keyExtractor={(localId) => localId}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <StoryCard
            localId={item}
            width={cardWidth}
            onOpen={onOpen}
            onShowActions={onShowActions}
          />
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      refreshControl={<RefreshControl onRefresh={onRefresh} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

export function StoryGridSkeleton() {
  const { columnCount, cardWidth } = useGridLayout();

  return (
    <SkeletonGroup label="Loading stories" style={[styles.content, styles.skeleton]}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton
            width={cardWidth}
            height={cardWidth / CANVAS_ASPECT_RATIO}
            radius={radii.card}
          />
          <Skeleton width={cardWidth * 0.75} height={14} />
          <Skeleton width={cardWidth * 0.5} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter - COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: spacing.xl },
  skeleton: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  skeletonCell: { gap: spacing.sm },
});
