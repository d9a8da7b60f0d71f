import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  ChartHeadline,
  ChartLegend,
  describeChange,
  spacing,
  Text,
  TimeSeriesChart,
  TrendBadge,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatCompactMoney, formatMoney } from '../../../utils/money';
import { getDayHeadline, getPeriodHeadline } from '../incomeHeadline';
import { PERIODS } from '../periods';

function describeHeadline({ figure, change, caption }) {
  return `Net income chart. ${figure}. ${describeChange(change)}, ${caption}.`;
}

export function NetIncomeCard({ income, period }) {
  const workspace = useWorkspace();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = useMemo(
    () =>
      income.days.map((day) => ({
        date: day.date,
        value: day.netMinor,
        previousValue: day.previousNetMinor,
      })),
    [income.days],
  );
  const formatTick = useCallback(
    (amountMinor) => formatCompactMoney(amountMinor, workspace),
    [workspace],
  );
  const formatValue = useCallback(
    (amountMinor) => formatMoney(amountMinor, workspace),
    [workspace],
  );
  const periodHeadline = getPeriodHeadline(income, period, workspace);
  const selectedDay = income.days[selectedIndex];
  const { title, figure, change, caption } = selectedDay
    ? getDayHeadline(selectedDay, period, workspace)
    : periodHeadline;

  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <ChartHeadline figure={figure} badge={<TrendBadge change={change} />} caption={caption} />
      <TimeSeriesChart
        kind="bar"
        points={points}
        summary={describeHeadline(periodHeadline)}
        emptyLabel="Each day's income will show here"
        formatTick={formatTick}
        formatValue={formatValue}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <ChartLegend label={PERIODS[period].label} comparisonLabel={PERIODS[period].previousLabel} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
