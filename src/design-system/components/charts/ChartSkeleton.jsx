import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../tokens/layout';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

const BAR_HEIGHTS = [52, 74, 60, 92, 80, 108, 70, 96, 128, 112, 140, 120];

export function ChartSkeleton({ style }) {
  return (
    <Card style={[styles.card, style]}>
      <Skeleton width={88} />
      <Skeleton width={168} height={34} radius={radii.small} />
      <Skeleton width="70%" />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width="6%" height={height} radius={5} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: 176,
  },
});
