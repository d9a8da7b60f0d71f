import { format, isSameMonth, parseISO } from 'date-fns';

import { formatWeekdayDate } from '../../utils/dates';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** "Mon 11 – Sun 17 Jan", naming both months when they differ. */
export function formatWeekRange({ weekStartDate, weekEndDate }) {
  const start = parseISO(weekStartDate);
  const startLabel = isSameMonth(start, parseISO(weekEndDate))
    ? format(start, 'EEE d')
    : formatWeekdayDate(start);
  return `${startLabel} – ${formatWeekdayDate(weekEndDate)}`;
}

/**
 * Returns seven bars for `days`, which run from Monday to today. `offset` and
 * `length` are fractions of the chart's height from its bottom; a negative day
 * extends below the baseline.
 */
export function getWeekBars(days) {
  const amounts = days.map((day) => day.netMinor);
  const min = Math.min(0, ...amounts);
  const max = Math.max(0, ...amounts);
  const range = max - min;

  return WEEKDAY_INITIALS.map((initial, index) => {
    const amount = amounts[index] ?? 0;
    return {
      initial,
      isToday: index === days.length - 1,
      offset: range === 0 ? 0 : (Math.min(0, amount) - min) / range,
      length: range === 0 ? 0 : Math.abs(amount) / range,
    };
  });
}
