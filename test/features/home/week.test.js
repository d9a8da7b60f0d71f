import { formatWeekRange, getWeekBars } from '../../../src/features/home/week';

test.each([
  ['2027-01-11', '2027-01-17', 'Mon 11 – Sun 17 Jan'],
  ['2026-12-28', '2027-01-03', 'Mon 28 Dec – Sun 3 Jan'],
])('formats the week from %s to %s as %s', (weekStartDate, weekEndDate, expected) => {
  expect(formatWeekRange({ weekStartDate, weekEndDate })).toBe(expected);
});

test('places a negative day below the baseline', () => {
  const [monday, tuesday] = getWeekBars([{ netMinor: -100 }, { netMinor: 300 }]);

  expect(monday).toMatchObject({ offset: 0, length: 0.25, isToday: false });
  expect(tuesday).toMatchObject({ offset: 0.25, length: 0.75, isToday: true });
});

test('gives a week without income seven empty bars', () => {
  expect(getWeekBars([{ netMinor: 0 }]).map((bar) => bar.length)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});
