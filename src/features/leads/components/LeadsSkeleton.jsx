import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

const CARD_COUNT = 5;
const CHIP_WIDTHS = [96, 52, 104];
const TAB_WIDTHS = [92, 116, 132];

function renderPills(widths, height) {
  return widths.map((width) => <Skeleton key={width} width={width} height={height} />);
}

/** Placeholder cards. With `hasTabs` it fills the screen below the header. */
export function LeadsSkeleton({ hasTabs = false }) {
  return (
    <SkeletonGroup style={hasTabs && styles.screen}>
      {hasTabs && <View style={styles.tabs}>{renderPills(TAB_WIDTHS, 16)}</View>}
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.summary}>
            <Skeleton width={44} height={44} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 ? '36%' : '48%'} />
              <Skeleton width={index % 2 ? '78%' : '64%'} height={10} />
              <Skeleton width="42%" height={10} />
            </View>
          </View>
          <View style={styles.chips}>{renderPills(CHIP_WIDTHS, 34)}</View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  tabs: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, height: 45 },
  card: { gap: spacing.md, marginTop: spacing.sm + spacing.xxs, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54 },
  lines: { flex: 1, gap: spacing.sm },
  chips: { flexDirection: 'row', gap: 6, overflow: 'hidden' },
});
