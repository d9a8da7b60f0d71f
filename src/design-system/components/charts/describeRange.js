import { formatDayMonth } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';

/** Describes the extremes and gaps of a chart's `points` for its spoken summary. */
export function describeRange(points, formatValue) {
  const presentPoints = points.filter((point) => point.value !== null);
  if (presentPoints.length === 0) {
    return 'No data.';
  }
  const sortedPoints = [...presentPoints].sort((first, second) => second.value - first.value);
  const describePoint = ({ value, date }) => `${formatValue(value)} on ${formatDayMonth(date)}`;
  const gapCount = points.length - presentPoints.length;
  const extremes = `Highest ${describePoint(sortedPoints[0])}, lowest ${describePoint(sortedPoints[sortedPoints.length - 1])}.`;

  return gapCount > 0 ? `${extremes} No data for ${formatCount(gapCount, 'day')}.` : extremes;
}
