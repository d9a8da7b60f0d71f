import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';

// Every `time` and `now` parameter is a Date, epoch milliseconds or an ISO 8601
// string. A date-only string is a calendar day and is never shifted by the
// device's time zone.

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function parseTime(time) {
  return typeof time === 'string' ? parseISO(time) : new Date(time);
}

/** "5 Jan" */
export function formatDayMonth(time) {
  return format(parseTime(time), 'd MMM');
}

/** "Tue 5 Jan" */
export function formatWeekdayDate(time) {
  return format(parseTime(time), 'EEE d MMM');
}

/** "5 Jan", with the year when it differs from the year of `now`. */
export function formatDate(time, now = Date.now()) {
  const date = parseTime(time);
  return isSameYear(date, parseTime(now)) ? formatDayMonth(date) : format(date, 'd MMM yyyy');
}

/** The time of day, in the device's 12- or 24-hour convention. */
export function formatTime(time) {
  return timeFormat.format(parseTime(time));
}

function formatRecentAge(time, now) {
  const minuteCount = differenceInMinutes(parseTime(now), parseTime(time));
  if (minuteCount < 1) {
    return 'now';
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount}m`;
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)}h`;
  }
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  return dayCount < DAYS_PER_WEEK ? `${dayCount}d` : null;
}

/** "now", "4m", "2h", "3d", and the date from one week on. */
export function formatAge(time, now = Date.now()) {
  return formatRecentAge(time, now) ?? formatDate(time, now);
}

/** The age as part of a sentence: "just now", "4m ago", "on 5 Jan". */
export function formatTimeAgo(time, now = Date.now()) {
  const age = formatRecentAge(time, now);
  if (age === null) {
    return `on ${formatDate(time, now)}`;
  }
  return age === 'now' ? 'just now' : `${age} ago`;
}

/** "Today", "Yesterday", "Tue 5 Jan", or "5 Jan 2026" in another year. */
export function formatDayLabel(time, now = Date.now()) {
  const date = parseTime(time);
  const today = parseTime(now);
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return isSameYear(date, today) ? formatWeekdayDate(date) : formatDate(date, today);
}
