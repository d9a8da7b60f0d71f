import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';
import { TIMELINE_ICON_SIZE } from './TimelineRow';

const TITLE_WIDTHS = ['46%', '62%', '38%', '54%'];

function TimelinePlaceholders() {
  return TITLE_WIDTHS.map((width) => (
    <View key={width} style={styles.event}>
      <Skeleton width={TIMELINE_ICON_SIZE} height={TIMELINE_ICON_SIZE} radius={radii.control} />
      <View style={styles.lines}>
        <Skeleton width={width} />
        <Skeleton width="78%" height={10} />
      </View>
    </View>
  ));
}

export function TimelineSkeleton() {
  return (
    <SkeletonGroup label="Loading timeline">
      <TimelinePlaceholders />
    </SkeletonGroup>
  );
}

export function ContactSkeleton() {
  return (
    <SkeletonGroup label="Loading contact" style={styles.screen}>
      <View style={styles.row}>
        <Skeleton width={68} height={68} />
        <View style={styles.lines}>
          <Skeleton width="56%" height={18} />
          <Skeleton width="40%" />
        </View>
      </View>
      <Skeleton height={108} radius={radii.card} />
      <View style={styles.row}>
        <Skeleton width={64} height={34} />
        <Skeleton width={104} height={34} />
      </View>
      <Skeleton width={56} height={14} />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton width={76} height={14} />
      <View>
        <TimelinePlaceholders />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.lg, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  event: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xxl },
  lines: { flex: 1, gap: spacing.sm },
});
