import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

const PLOT_TOP = 10;
const DATE_AXIS_HEIGHT = 24;
const TICK_COUNT = 3;
const DOMAIN_PADDING_RATIO = 0.08;
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 10;
const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 2;

function isPresent(value) {
  return value !== null && value !== undefined;
}

/** Pads the extremes instead of rounding them to ticks, so the series fills the plot. */
function getValueDomain(values, includesZero) {
  const bounds = includesZero || values.length === 0 ? [0, ...values] : values;
  const min = Math.min(...bounds);
  const max = Math.max(...bounds);
  const padding = (max - min) * DOMAIN_PADDING_RATIO || 1;
  return [min === 0 ? 0 : min - padding, max + padding];
}

/** Values are integers, so fractional ticks are dropped; an all-zero series has only the baseline. */
function getTickValues(scale, values) {
  return values.every((value) => value === 0)
    ? [0]
    : scale.ticks(TICK_COUNT).filter(Number.isInteger);
}

/** Uses `formatValue` when `formatTick` rounds two ticks to the same label. */
function getTickLabels(tickValues, formatTick, formatValue) {
  const labels = tickValues.map((value) => formatTick(value));
  return new Set(labels).size === labels.length
    ? labels
    : tickValues.map((value) => formatValue(value));
}

function getDateLabelIndexes(pointCount) {
  if (pointCount === 0) {
    return [];
  }
  const lastIndex = pointCount - 1;
  return [...new Set([0, Math.floor(lastIndex / 2), lastIndex])];
}

/**
 * Lays out `points` of `{ date, value, previousValue? }` in equal slots. A null
 * value is a gap: it has no bar and interrupts the line.
 */
export function createChartGeometry({
  points,
  width,
  height,
  includesZero,
  formatTick,
  formatValue,
}) {
  const values = points.flatMap((point) => [point.value, point.previousValue]).filter(isPresent);
  const plotBottom = height - DATE_AXIS_HEIGHT;
  const getY = scaleLinear(getValueDomain(values, includesZero), [plotBottom, PLOT_TOP]);

  const tickValues = getTickValues(getY, values);
  const tickLabels = getTickLabels(tickValues, formatTick, formatValue);
  const longestLabelLength = Math.max(0, ...tickLabels.map((label) => label.length));
  const plotWidth = width - longestLabelLength * LABEL_CHARACTER_WIDTH - LABEL_GAP;
  const slotWidth = plotWidth / Math.max(1, points.length);

  return {
    width,
    height,
    plotWidth,
    plotTop: PLOT_TOP,
    plotBottom,
    slotWidth,
    ticks: tickValues.map((value, index) => ({ value, label: tickLabels[index], y: getY(value) })),
    dateLabelIndexes: getDateLabelIndexes(points.length),
    getY,
    getX: (index) => (index + 0.5) * slotWidth,
    getIndexAt: (x) => Math.min(points.length - 1, Math.max(0, Math.floor(x / slotWidth))),
  };
}

/** Returns a rectangle per non-zero value; a negative one extends below the baseline. */
export function getBars(values, { getX, getY, slotWidth }) {
  const width = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const baselineY = getY(0);

  return values.flatMap((value, index) => {
    if (!value) {
      return [];
    }
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - baselineY));
    const y = value > 0 ? baselineY - height : baselineY;
    return [{ index, x: getX(index) - width / 2, y, width, height, isNegative: value < 0 }];
  });
}

export function getLinePath(values, { getX, getY }) {
  const createPath = line()
    .defined(isPresent)
    .x((_, index) => getX(index))
    .y((value) => getY(value))
    .curve(curveMonotoneX);
  return createPath(values) ?? '';
}

export function getAreaPath(values, { getX, getY, plotBottom }) {
  const createPath = area()
    .defined(isPresent)
    .x((_, index) => getX(index))
    .y0(plotBottom)
    .y1((value) => getY(value))
    .curve(curveMonotoneX);
  return createPath(values) ?? '';
}

/** Returns the indexes of values with no neighbour, through which no line passes. */
export function getIsolatedIndexes(values) {
  return values.flatMap((value, index) =>
    isPresent(value) && !isPresent(values[index - 1]) && !isPresent(values[index + 1])
      ? [index]
      : [],
  );
}
