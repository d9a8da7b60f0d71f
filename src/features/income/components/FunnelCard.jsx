import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, SectionHeader, spacing, Text } from '../../../design-system';
import { formatNumber, formatPercent, getRatio } from '../../../utils/numbers';
import { getFunnelSteps } from '../funnelSteps';
import { ProductChip } from './SelectChip';

function FunnelStep({ label, count, rate, share }) {
  const rateDescription = rate === null ? '' : `, ${formatPercent(rate, 1)} of the step before`;

  return (
    <View
      accessible
      aria-label={`${label}: ${formatNumber(count)}${rateDescription}`}
      style={styles.step}
    >
      <View style={styles.figures}>
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {rate !== null && (
          <Text variant="secondary" color="textTertiary">
            {formatPercent(rate, 1)}
          </Text>
        )}
        <Text variant="label" weight="bold">
          {formatNumber(count)}
        </Text>
      </View>
      <ProgressBar value={share} />
    </View>
  );
}

function describeConversion({ pageViews, paid }) {
  return pageViews === 0
    ? 'Your shop reported no page views in this period.'
    : `${formatPercent(getRatio(paid, pageViews), 1)} of page views became an order.`;
}

export function FunnelCard({ funnel }) {
  const [productId, setProductId] = useState(null);
  const product = funnel.products.find((candidate) => candidate.id === productId);
  const counts = product ?? funnel;

  return (
    <>
      <SectionHeader title="Funnel">
        {funnel.products.length > 0 && (
          <ProductChip
            products={funnel.products}
            productId={product?.id ?? null}
            onSelect={setProductId}
          />
        )}
      </SectionHeader>
      <Card style={styles.card}>
        {getFunnelSteps(counts).map((step) => (
          <FunnelStep key={step.label} {...step} />
        ))}
        <Text variant="caption" color="textTertiary">
          {describeConversion(counts)}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { gap: 6 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
