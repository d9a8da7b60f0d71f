import {
  createChartGeometry,
  getBars,
  getIsolatedIndexes,
  getLinePath,
} from '../../../src/design-system/components/charts/chartGeometry';
import { formatCompactNumber, formatNumber } from '../../../src/utils/numbers';

function createGeometry(values, { previousValue, includesZero = true } = {}) {
  return createChartGeometry({
    points: values.map((value) => ({ value, previousValue })),
    width: 320,
    height: 160,
    includesZero,
    formatTick: formatCompactNumber,
    formatValue: formatNumber,
  });
}

function getTickLabels(geometry) {
  return geometry.ticks.map((tick) => tick.label);
}

test.each([
  ['no data', [], ['0']],
  ['all zeros', [0, 0, 0], ['0']],
  ['a count of one', [1], ['0', '1']],
  ['seven figures', [2_600_000], ['0', '1M', '2M']],
  ['a negative day', [-500, 1_000], ['−500', '0', '500', '1k']],
  ['a slightly negative day', [-5, 1_000], ['0', '500', '1k']],
])('labels the axis of %s', (_, values, expectedLabels) => {
  expect(getTickLabels(createGeometry(values))).toEqual(expectedLabels);
});

test('uses exact labels when compact ones would repeat', () => {
  const geometry = createGeometry([82_400, 82_415], { includesZero: false });

  expect(getTickLabels(geometry)).toEqual(['82,400', '82,405', '82,410', '82,415']);
});

test('fits the previous period inside the plot', () => {
  const geometry = createGeometry([10], { previousValue: 870 });

  expect(geometry.getY(870)).toBeGreaterThanOrEqual(geometry.plotTop);
});

test('extends a negative bar downwards from the baseline', () => {
  const geometry = createGeometry([-400, 900]);

  const [bar] = getBars([-400, 900], geometry);

  expect(bar.y).toBe(geometry.getY(0));
  expect(bar.y + bar.height).toBeCloseTo(geometry.getY(-400));
});

test('interrupts the line at a missing day', () => {
  const values = [1, 2, null, 4, 5];

  expect(getLinePath(values, createGeometry(values)).match(/M/g)).toHaveLength(2);
});

test('marks a value between two gaps as isolated', () => {
  expect(getIsolatedIndexes([1, 2, null, 0, null])).toEqual([3]);
});

test('clamps a scrub outside the plot to the nearest day', () => {
  const geometry = createGeometry([1, 2, 3]);

  expect([-20, 999].map(geometry.getIndexAt)).toEqual([0, 2]);
});
