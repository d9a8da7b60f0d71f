import {
  formatCompactNumber,
  formatCount,
  formatPercent,
  getChangeRatio,
} from '../../src/utils/numbers';

test.each([
  [0, '0'],
  [999, '999'],
  [12340, '12.3k'],
  [999999, '1M'],
  [-1500, '−1.5k'],
])('formatCompactNumber formats %d as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  [1, '1 lead'],
  [2412, '2,412 leads'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'lead')).toBe(expected);
});

test.each([
  [118, 100, '18%'],
  [50, 100, '−50%'],
  [50, -100, '150%'],
  [-150, -100, '−50%'],
  [50, 0, '—'],
])('the change to %d from %d is %s', (current, previous, expected) => {
  expect(formatPercent(getChangeRatio(current, previous))).toBe(expected);
});
