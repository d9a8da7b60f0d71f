import { formatWeekdayDate } from '../../utils/dates';
import { formatCount, formatNumber, MISSING_VALUE } from '../../utils/numbers';

/** `key` names the metric in both the days and the summaries of `GET /audience`. */
export const METRICS = [
  { key: 'followers', label: 'Followers', title: 'Followers' },
  { key: 'reach', label: 'Reach', title: 'Average daily reach' },
  { key: 'views', label: 'Views', title: 'Views in 90 days' },
  { key: 'engagements', label: 'Engagement', title: 'Engagement in 90 days' },
  { key: 'linkTaps', label: 'Link taps', title: 'Link taps in 90 days' },
];

export function formatMetric(value) {
  return value === null ? MISSING_VALUE : formatNumber(Math.round(value));
}

export function getMetricPoints(audience, metric) {
  return audience.days.map((day) => ({ date: day.date, value: day[metric.key] }));
}

function getFollowerHeadline({ count, change, changeDayCount }) {
  return {
    figure: formatMetric(count),
    trend: { change, formatChange: formatNumber },
    caption:
      change === null
        ? 'The trend starts after two days'
        : `over ${formatCount(changeDayCount, 'day')}`,
  };
}

// Reach has no total, because its days count the same people again.
function getActivityHeadline({ total, dailyAverage, changeRatio }) {
  return {
    figure: formatMetric(total ?? dailyAverage),
    trend: { change: changeRatio },
    caption:
      changeRatio === null ? 'Nothing earlier to compare with' : 'per day vs the previous 90 days',
  };
}

/** Returns `{title, figure, trend, caption}`, where `trend` is the props of `TrendBadge`. */
export function getPeriodHeadline(audience, metric) {
  const getHeadline = metric.key === 'followers' ? getFollowerHeadline : getActivityHeadline;
  return { title: metric.title, ...getHeadline(audience[metric.key]) };
}

export function getDayHeadline({ date, value }, metric) {
  const dayLabel = formatWeekdayDate(date);
  return {
    title: metric.label,
    figure: formatMetric(value),
    caption: value === null ? `No data for ${dayLabel}` : dayLabel,
  };
}
