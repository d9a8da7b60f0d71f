import { formatWeekdayDate } from '../../utils/dates';
import { formatMoney, formatRoundedMoney } from '../../utils/money';
import { getChangeRatio } from '../../utils/numbers';
import { PERIODS } from './periods';

export function getPeriodHeadline(income, period, workspace) {
  return {
    title: 'Net income',
    figure: formatRoundedMoney(income.netMinor, workspace),
    change: income.changeRatio,
    caption: `vs ${formatRoundedMoney(income.previousNetMinor, workspace)} ${PERIODS[period].comparison}`,
  };
}

export function getDayHeadline({ date, netMinor, previousNetMinor }, period, workspace) {
  return {
    title: formatWeekdayDate(date),
    figure: formatMoney(netMinor, workspace),
    change: getChangeRatio(netMinor, previousNetMinor),
    caption: `vs ${formatMoney(previousNetMinor, workspace)}, ${PERIODS[period].dayComparison}`,
  };
}
