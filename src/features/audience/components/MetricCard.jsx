import { useMemo, useState } from 'react';

import {
  Card,
  ChartHeadline,
  describeChange,
  Text,
  TimeSeriesChart,
  TrendBadge,
} from '../../../design-system';
import { formatCompactNumber, formatNumber } from '../../../utils/numbers';
import { getDayHeadline, getMetricPoints, getPeriodHeadline } from '../metrics';

function describeHeadline({ title, figure, trend, caption }) {
  return `${title} chart. ${figure}. ${describeChange(trend.change, trend.formatChange)}, ${caption}.`;
}

export function MetricCard({ audience, metric }) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = useMemo(() => getMetricPoints(audience, metric), [audience, metric]);
  const periodHeadline = getPeriodHeadline(audience, metric);
  const selectedPoint = points[selectedIndex];
  const { title, figure, trend, caption } = selectedPoint
    ? getDayHeadline(selectedPoint, metric)
    : periodHeadline;

  return (
    <Card>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <ChartHeadline figure={figure} badge={trend && <TrendBadge {...trend} />} caption={caption} />
      <TimeSeriesChart
        kind="line"
        points={points}
        includesZero={metric.key !== 'followers'}
        summary={describeHeadline(periodHeadline)}
        emptyLabel="Nothing recorded in these 90 days"
        formatTick={formatCompactNumber}
        formatValue={formatNumber}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
    </Card>
  );
}
