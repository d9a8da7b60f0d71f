import { subMinutes } from 'date-fns';

import { formatAge, formatDayLabel, formatTimeAgo } from '../../src/utils/dates';

const NOW = new Date(2027, 0, 15, 12);
const MINUTES_PER_DAY = 1440;

test.each([
  [-5, 'now'],
  [0, 'now'],
  [59, '59m'],
  [60, '1h'],
  [MINUTES_PER_DAY - 1, '23h'],
  [3 * MINUTES_PER_DAY, '3d'],
  [10 * MINUTES_PER_DAY, '5 Jan'],
  [20 * MINUTES_PER_DAY, '26 Dec 2026'],
])('formatAge formats an age of %d minutes as %s', (minuteCount, expected) => {
  expect(formatAge(subMinutes(NOW, minuteCount).toISOString(), NOW)).toBe(expected);
});

test.each([
  [0, 'just now'],
  [4, '4m ago'],
  [10 * MINUTES_PER_DAY, 'on 5 Jan'],
])('formatTimeAgo formats an age of %d minutes as %s', (minuteCount, expected) => {
  expect(formatTimeAgo(subMinutes(NOW, minuteCount), NOW)).toBe(expected);
});

test.each([
  ['2027-01-15', 'Today'],
  ['2027-01-14', 'Yesterday'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formatDayLabel formats %s as %s', (day, expected) => {
  expect(formatDayLabel(day, NOW)).toBe(expected);
});
