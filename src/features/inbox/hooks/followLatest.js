import { useCallback, useEffect, useRef, useState } from 'react';

const END_TOLERANCE = 48;

/**
 * Keeps a list of transcript `rows` at its end while the content, the composer or the keyboard
 * changes size, until the user scrolls back. Spread `listProps` on the list.
 */
export function useFollowLatest(rows) {
  const listRef = useRef(null);
  const previousOffsetRef = useRef(0);
  // The newest row's time when the user scrolled back, or null while following.
  const [seenUntil, setSeenUntil] = useState(null);
  const isFollowing = seenUntil === null;
  const { at: latestTime, message: latestMessage } = rows.at(-1);
  const submittedId = latestMessage?.isLocal && latestMessage.id;

  const scrollToLatest = useCallback(() => {
    setSeenUntil(null);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  useEffect(() => {
    if (submittedId) {
      scrollToLatest();
    }
  }, [submittedId, scrollToLatest]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) {
      setSeenUntil(null);
    } else if (isFollowing && contentOffset.y < previousOffsetRef.current) {
      setSeenUntil(Date.parse(latestTime));
    }
    previousOffsetRef.current = contentOffset.y;
  }

  function handleResize() {
    if (isFollowing) {
      scrollToLatest();
    }
  }

  const isUnseen = ({ at, message }) => message?.direction === 'in' && Date.parse(at) > seenUntil;

  return {
    isFollowing,
    unseenCount: isFollowing ? 0 : rows.filter(isUnseen).length,
    scrollToLatest,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
