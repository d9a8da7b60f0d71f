export const NUMBER_LOCALE = 'en-US';
export const MINUS_SIGN = '−';
export const MISSING_VALUE = '—';

const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];
const decimalFormat = new Intl.NumberFormat(NUMBER_LOCALE, { maximumFractionDigits: 2 });

export function formatNumber(value) {
  return `${value < 0 ? MINUS_SIGN : ''}${decimalFormat.format(Math.abs(value))}`;
}

/**
 * Scales `value` to three significant digits and a suffix: 12,340 becomes
 * `{ scaledValue: 12.3, suffix: 'k' }`. Hermes on iOS has no compact notation.
 */
export function getCompactParts(value) {
  let scaledValue = Number(value.toPrecision(3));
  let suffixIndex = 0;
  while (Math.abs(scaledValue) >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  return { scaledValue, suffix: COMPACT_SUFFIXES[suffixIndex] };
}

export function formatCompactNumber(value) {
  const { scaledValue, suffix } = getCompactParts(value);
  return `${formatNumber(scaledValue)}${suffix}`;
}

/** `formatCount(2, 'lead')` is "2 leads". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats the fraction `ratio` as a percentage, or "—" when it is null. */
export function formatPercent(ratio, fractionDigits = 0) {
  if (ratio === null) {
    return MISSING_VALUE;
  }
  return `${formatNumber(Number((ratio * 100).toFixed(fractionDigits)))}%`;
}

/** Returns `part / total`, or null when `total` is 0. */
export function getRatio(part, total) {
  return total === 0 ? null : part / total;
}

/** Returns the change as a fraction of the absolute `previous`, or null when that is 0. */
export function getChangeRatio(current, previous) {
  return getRatio(current - previous, Math.abs(previous));
}
