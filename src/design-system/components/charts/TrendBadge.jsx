import { formatPercent, MISSING_VALUE } from '../../../utils/numbers';
import { Badge } from '../Badge';

const TRENDS = {
  up: { tone: 'success', icon: 'arrow-up', prefix: 'Up' },
  down: { tone: 'danger', icon: 'arrow-down', prefix: 'Down' },
  flat: { tone: 'neutral', prefix: 'Unchanged,' },
};

function getTrend(change) {
  if (change === 0) {
    return TRENDS.flat;
  }
  return change > 0 ? TRENDS.up : TRENDS.down;
}

/** Returns the spoken form of `change`, such as "Up 18%". */
export function describeChange(change, formatChange = formatPercent) {
  return change === null
    ? 'No comparison'
    : `${getTrend(change).prefix} ${formatChange(Math.abs(change))}`;
}

/** Shows the direction and size of `change`, by default a ratio, or "—" when it is null. */
export function TrendBadge({ change, formatChange = formatPercent, tone }) {
  const trend = getTrend(change ?? 0);

  return (
    <Badge
      accessible
      aria-label={describeChange(change, formatChange)}
      label={change === null ? MISSING_VALUE : formatChange(Math.abs(change))}
      icon={trend.icon}
      tone={tone ?? trend.tone}
    />
  );
}
