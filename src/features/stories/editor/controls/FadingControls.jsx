import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../../../design-system';

/** Controls over the canvas. During a gesture they fade and let a second finger through. */
export function FadingControls({ feedback: { isInteracting }, style, children }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isInteracting.get() ? 0 : 1, { duration: durations.fast }),
    pointerEvents: isInteracting.get() ? 'none' : 'auto',
  }));

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>;
}
