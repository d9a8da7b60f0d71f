import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens/layout';
import { GroupedRow } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its placeholder `children` and announces them as one loading indicator. */
export function SkeletonGroup({ label = 'Loading', style, children }) {
  const opacity = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.65, { duration: PULSE_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function Skeleton({ width = '100%', height = 12, radius = radii.full, style }) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

/** Placeholders for a card of `rowCount` rows with an avatar and two lines. */
export function SkeletonRows({ rowCount = 6, leadingRadius }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <GroupedRow key={index} isFirst={index === 0} isLast={index === rowCount - 1}>
      <View style={styles.row}>
        <Skeleton width={44} height={44} radius={leadingRadius} />
        <View style={styles.lines}>
          <Skeleton width={index % 2 ? '38%' : '52%'} />
          <Skeleton width={index % 3 ? '84%' : '68%'} height={10} />
        </View>
        <Skeleton width={36} height={18} />
      </View>
    </GroupedRow>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
