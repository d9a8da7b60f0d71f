import { useEffect, useRef, useState } from 'react';

import { EMPTY_VIEW, UPDATE_MODES, updateView } from './visibleRows';

/** How long after a touch arrivals stay held, so that a series of taps hits the intended rows. */
const IDLE_DELAY_MS = 1_500;
const TOP_OFFSET_TOLERANCE = 8;
// FlashList updates its anchor 100 ms after the last scroll event. A row inserted sooner would end
// up above the viewport.
const SCROLL_REST_DELAY_MS = 200;

function getUpdateMode(touchPhase, isScrolled) {
  if (touchPhase === 'down') {
    return UPDATE_MODES.FROZEN;
  }
  return touchPhase === 'released' || isScrolled ? UPDATE_MODES.HOLD_ARRIVALS : UPDATE_MODES.LIVE;
}

/**
 * Delays changes to `liveRows` that would shift a row under the user's finger. Spread `listProps`
 * on the list and render `rows`. Arrivals show once the list is idle at the top.
 */
export function useVisibleRows(liveRows = EMPTY_VIEW.rows) {
  const [touchPhase, setTouchPhase] = useState('idle');
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRestTimerRef = useRef(null);
  const [{ view, ...inputs }, setSnapshot] = useState({ view: EMPTY_VIEW });
  const mode = getUpdateMode(touchPhase, isScrolled);

  if (inputs.liveRows !== liveRows || inputs.mode !== mode) {
    setSnapshot({ view: updateView(view, liveRows, mode), liveRows, mode });
  }

  useEffect(() => {
    if (touchPhase !== 'released') {
      return undefined;
    }
    const timer = setTimeout(() => setTouchPhase('idle'), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [touchPhase]);

  useEffect(() => () => clearTimeout(scrollRestTimerRef.current), []);

  function handleScroll({ nativeEvent }) {
    clearTimeout(scrollRestTimerRef.current);
    if (nativeEvent.contentOffset.y > TOP_OFFSET_TOLERANCE) {
      setIsScrolled(true);
    } else {
      scrollRestTimerRef.current = setTimeout(() => setIsScrolled(false), SCROLL_REST_DELAY_MS);
    }
  }

  // A skeleton or empty state can unmount during a touch, whose end is then never reported.
  const handleTouchStart = () => setTouchPhase(view.rows.length > 0 ? 'down' : 'idle');
  const handleTouchEnd = () => setTouchPhase('released');

  return {
    rows: view.rows,
    heldCount: view.heldCount,
    skipIdleDelay: () => setTouchPhase('idle'),
    listProps: {
      onTouchStart: handleTouchStart,
      onTouchEnd: handleTouchEnd,
      // A native scroll cancels the touch and reports its own start and end.
      onTouchCancel: handleTouchEnd,
      onScrollBeginDrag: handleTouchStart,
      onScrollEndDrag: handleTouchEnd,
      onScroll: handleScroll,
    },
  };
}
