import { StyleSheet } from 'react-native';

import { radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

const BUBBLES = [
  { alignSelf: 'flex-start', width: '46%', height: 44 },
  { alignSelf: 'flex-end', width: '72%', height: 82 },
  { alignSelf: 'flex-start', width: '64%', height: 62 },
  { alignSelf: 'flex-start', width: '36%', height: 44 },
  { alignSelf: 'flex-end', width: '56%', height: 44 },
];

export function TranscriptSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {BUBBLES.map((bubbleStyle, index) => (
        <Skeleton key={index} radius={radii.card} style={bubbleStyle} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.gutter,
  },
});
