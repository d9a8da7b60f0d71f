import { getCompactParts, MINUS_SIGN, NUMBER_LOCALE } from './numbers';

// Constructing an Intl.NumberFormat is slow on Hermes, and list rows format often.
const formatsByKey = new Map();

function formatAmount(amount, currency, minimumFractionDigits, maximumFractionDigits) {
  const key = `${currency}:${minimumFractionDigits}:${maximumFractionDigits}`;
  if (!formatsByKey.has(key)) {
    formatsByKey.set(
      key,
      new Intl.NumberFormat(NUMBER_LOCALE, {
        style: 'currency',
        currency,
        minimumFractionDigits,
        maximumFractionDigits,
      }),
    );
  }
  const sign = amount < 0 ? MINUS_SIGN : '';
  return `${sign}${formatsByKey.get(key).format(Math.abs(amount))}`;
}

/** The exact amount: "$1,234.50". The second parameter is usually the workspace. */
export function formatMoney(amountMinor, { currency, currencyDigits }) {
  return formatAmount(amountMinor / 10 ** currencyDigits, currency, currencyDigits, currencyDigits);
}

/** A headline amount: whole units for zero and from 1,000 up ("$4,286"), otherwise exact. */
export function formatRoundedMoney(amountMinor, { currency, currencyDigits }) {
  const amount = amountMinor / 10 ** currencyDigits;
  const digitCount = amount === 0 || Math.abs(amount) >= 1000 ? 0 : currencyDigits;
  return formatAmount(amount, currency, digitCount, digitCount);
}

/** An amount of at most three significant digits: "$1.2k". */
export function formatCompactMoney(amountMinor, { currency, currencyDigits }) {
  const { scaledValue, suffix } = getCompactParts(amountMinor / 10 ** currencyDigits);
  if (suffix) {
    return `${formatAmount(scaledValue, currency, 0, 2)}${suffix}`;
  }
  const digitCount = Number.isInteger(scaledValue) ? 0 : currencyDigits;
  return formatAmount(scaledValue, currency, digitCount, digitCount);
}
