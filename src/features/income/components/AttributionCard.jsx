import { useState } from 'react';
import { View } from 'react-native';

import {
  Card,
  createThemedStyles,
  IconTile,
  ProgressBar,
  SegmentedControl,
  Text,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatMoney } from '../../../utils/money';
import { GROUPINGS, listAttributionRows } from '../attributionRows';

function AttributionRow({ label, icon, tone, counts, netMinor, share }) {
  const styles = useStyles();
  const net = formatMoney(netMinor, useWorkspace());

  return (
    <View accessible aria-label={`${label}: ${net} net. ${counts}`} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="label" weight="bold" color={netMinor < 0 ? 'danger' : 'textPrimary'}>
            {net}
          </Text>
        </View>
        <ProgressBar value={share} tone={tone} style={styles.share} />
        <Text variant="caption" color="textTertiary">
          {counts}
        </Text>
      </View>
    </View>
  );
}

export function AttributionCard({ attribution }) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const [grouping, setGrouping] = useState(GROUPINGS[0].value);
  const rows = listAttributionRows(attribution, grouping);

  return (
    <>
      <SegmentedControl
        label="Group by"
        options={GROUPINGS}
        value={grouping}
        onChange={setGrouping}
      />
      <Card isPadded={false} style={styles.card}>
        {rows.map(({ key, ...row }) => (
          <AttributionRow key={key} {...row} />
        ))}
        {rows.length === 0 && (
          <Text variant="secondary" color="textSecondary" style={styles.row}>
            No leads or orders in this period.
          </Text>
        )}
        <View accessible style={[styles.row, styles.total]}>
          <Text variant="name" style={styles.label}>
            Total
          </Text>
          <Text variant="figureSmall">{formatMoney(attribution.netMinor, workspace)}</Text>
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { marginTop: spacing.md, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  details: { flex: 1, gap: 5 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  share: { height: 5 },
  total: { marginTop: spacing.xs, backgroundColor: colors.accentTint },
}));
