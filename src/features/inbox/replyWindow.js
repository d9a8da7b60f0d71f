const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const REPLY_WINDOW_MS = 24 * HOUR_MS;
const WARNING_THRESHOLD_MS = 6 * HOUR_MS;

/** Returns the milliseconds until the reply window closes, or 0 if it is not open. */
function getRemainingWindowMs(lastInboundAt, now) {
  if (!lastInboundAt) {
    return 0;
  }
  // `now` updates once a minute, so it can precede `lastInboundAt`.
  const elapsedMs = Math.max(now - Date.parse(lastInboundAt), 1);
  return Math.max(REPLY_WINDOW_MS - elapsedMs, 0);
}

export function isReplyWindowOpen(lastInboundAt, now) {
  return getRemainingWindowMs(lastInboundAt, now) > 0;
}

/** The server's `awaitingReply` holds as of the read; no event reports a window that closes. */
export function isAwaitingReply({ awaitingReply, archived, lastInboundAt }, now) {
  return awaitingReply && !archived && isReplyWindowOpen(lastInboundAt, now);
}

/** Returns `{label, tone}` for an open window, rounded down, or null for a closed one. */
export function getCountdown(lastInboundAt, now) {
  const remainingMs = getRemainingWindowMs(lastInboundAt, now);
  if (remainingMs === 0) {
    return null;
  }
  if (remainingMs < HOUR_MS) {
    const minuteCount = Math.floor(remainingMs / MINUTE_MS);
    return { label: minuteCount === 0 ? '<1m' : `${minuteCount}m`, tone: 'danger' };
  }
  return {
    label: `${Math.floor(remainingMs / HOUR_MS)}h`,
    tone: remainingMs < WARNING_THRESHOLD_MS ? 'warning' : 'neutral',
  };
}
