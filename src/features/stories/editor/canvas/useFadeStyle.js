import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../../../design-system';

/** Returns an animated style that fades a view in while the shared value `isVisible` is true. */
export function useFadeStyle(isVisible) {
  return useAnimatedStyle(() => ({
    opacity: withTiming(isVisible.get() ? 1 : 0, { duration: durations.fast }),
  }));
}
