import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { durations } from '../design-system';

// Covers the optimistic update that removes the row and the transition after it.
const SLIDE_PERIOD_MS = 600;

/** Takes `isSliding` from `useRowSlide` to the list's `SlidingCell`s. */
export const IsSlidingContext = createContext(false);

/**
 * Call the stable `startSlide` before the user's own action removes a row. Other removals are not
 * animated: above the viewport, FlashList cancels them out with a scroll offset.
 */
export function useRowSlide() {
  const isMotionReduced = useReducedMotion();
  const [isSliding, setIsSliding] = useState(false);
  const scheduleEnd = useDebouncedCallback(() => setIsSliding(false), SLIDE_PERIOD_MS);

  useEffect(() => scheduleEnd.cancel, [scheduleEnd]);

  const startSlide = useCallback(() => {
    setIsSliding(!isMotionReduced);
    scheduleEnd();
  }, [isMotionReduced, scheduleEnd]);

  return { isSliding, startSlide };
}

/** A FlashList `CellRendererComponent` that slides up into the position of a removed row. */
export function SlidingCell({ index, style, ...viewProps }) {
  const isSliding = useContext(IsSlidingContext);
  const [position, setPosition] = useState({ index, hasMovedUp: false });

  // The removed row's cell is recycled for a later index, and must not slide down to it.
  if (position.index !== index) {
    setPosition({ index, hasMovedUp: index === position.index - 1 });
  }
  const transition = isSliding && {
    transitionProperty: 'top',
    transitionDuration: position.hasMovedUp ? durations.normal : 0,
    transitionTimingFunction: 'ease-out',
  };

  return <Animated.View style={[style, transition]} {...viewProps} />;
}
