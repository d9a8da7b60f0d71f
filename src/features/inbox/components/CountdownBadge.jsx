import { useNow } from '../../../api/serverClock';
import { Badge } from '../../../design-system';
import { getCountdown } from '../replyWindow';

/** The time until the reply window closes, followed by `suffix`, as in "3h left". */
export function CountdownBadge({ lastInboundAt, suffix }) {
  const countdown = getCountdown(lastInboundAt, useNow());

  // A comment opens no window, so there has been none to close.
  if (!lastInboundAt) {
    return <Badge label="No reply" />;
  }
  if (!countdown) {
    return <Badge icon="lock-outline" label="Closed" />;
  }
  const label = suffix ? `${countdown.label} ${suffix}` : countdown.label;
  return <Badge icon="timer-sand" tone={countdown.tone} label={label} />;
}
