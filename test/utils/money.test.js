import { formatCompactMoney, formatMoney, formatRoundedMoney } from '../../src/utils/money';

const USD = { currency: 'USD', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };
const KWD = { currency: 'KWD', currencyDigits: 3 };

test.each([
  [8500, USD, '$85.00'],
  [123456789, USD, '$1,234,567.89'],
  [-500, USD, '−$5.00'],
  [-0, USD, '$0.00'],
  [8500, JPY, '¥8,500'],
  [8505, KWD, 'KWD\u00a08.505'],
])('formatMoney formats %d of %j as %s', (amountMinor, workspace, expected) => {
  expect(formatMoney(amountMinor, workspace)).toBe(expected);
});

test.each([
  [0, '$0'],
  [12640, '$126.40'],
  [428650, '$4,287'],
  [-428610, '−$4,286'],
])('formatRoundedMoney formats %d as %s', (amountMinor, expected) => {
  expect(formatRoundedMoney(amountMinor, USD)).toBe(expected);
});

test.each([
  [50, USD, '$0.50'],
  [60000, USD, '$600'],
  [120000, USD, '$1.2k'],
  [-250000000, USD, '−$2.5M'],
  [120000, JPY, '¥120k'],
])('formatCompactMoney formats %d of %j as %s', (amountMinor, workspace, expected) => {
  expect(formatCompactMoney(amountMinor, workspace)).toBe(expected);
});
