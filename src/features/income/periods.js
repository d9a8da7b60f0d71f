export const DEFAULT_PERIOD = '30d';

function createRollingPeriod(dayCount) {
  return {
    chipLabel: `${dayCount} days`,
    label: `Last ${dayCount} days`,
    previousLabel: `Previous ${dayCount} days`,
    comparison: `in the previous ${dayCount} days`,
    dayComparison: `${dayCount} days earlier`,
  };
}

/** The labels of each `period` parameter of the API. */
export const PERIODS = {
  week: {
    chipLabel: 'This week',
    label: 'This week',
    previousLabel: 'Last week',
    comparison: 'at this time last week',
    dayComparison: 'a week earlier',
  },
  '7d': createRollingPeriod(7),
  '30d': createRollingPeriod(30),
  '90d': createRollingPeriod(90),
};

export const PERIOD_OPTIONS = Object.entries(PERIODS).map(([value, { chipLabel }]) => ({
  value,
  label: chipLabel,
}));
