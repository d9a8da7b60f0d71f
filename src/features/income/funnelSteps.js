import { getRatio } from '../../utils/numbers';

/**
 * Returns each step with its `rate` from the step before and its `share` of the
 * largest step. A shop may report orders without views, so neither is assumed
 * to be the largest.
 */
export function getFunnelSteps({ pageViews, checkoutsStarted, paid }) {
  const largestCount = Math.max(pageViews, checkoutsStarted, paid, 1);

  return [
    { label: 'Page views', count: pageViews, rate: null },
    {
      label: 'Checkout started',
      count: checkoutsStarted,
      rate: getRatio(checkoutsStarted, pageViews),
    },
    { label: 'Paid', count: paid, rate: getRatio(paid, checkoutsStarted) },
  ].map((step) => ({ ...step, share: step.count / largestCount }));
}
