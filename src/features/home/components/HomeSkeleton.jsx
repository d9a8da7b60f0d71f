import { StyleSheet, View } from 'react-native';

import {
  Card,
  radii,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  spacing,
} from '../../../design-system';

const TILE_KEYS = ['leads', 'inbox', 'audience'];

export function HomeSkeleton() {
  return (
    <SkeletonGroup label="Loading your week">
      <Skeleton height={125} radius={radii.card} />
      <View style={styles.tiles}>
        {TILE_KEYS.map((key) => (
          <Card key={key} style={styles.tile}>
            <Skeleton width={32} height={32} radius={10} />
            <Skeleton width="55%" height={22} radius={radii.small} />
            <Skeleton width="85%" height={10} />
          </Card>
        ))}
      </View>
      <Skeleton width={96} height={14} style={styles.heading} />
      <SkeletonRows rowCount={3} />
      <Skeleton width={72} height={14} style={styles.heading} />
      <Card style={styles.pipeline}>
        <Skeleton height={10} />
        <Skeleton width="80%" />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10, marginTop: 10 },
  tile: { flex: 1, gap: 11, padding: spacing.md },
  heading: { marginTop: 23, marginBottom: 15 },
  pipeline: { gap: spacing.xl },
});
