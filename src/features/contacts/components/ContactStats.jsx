import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import {
  Card,
  createThemedStyles,
  Divider,
  Icon,
  Pressable,
  Text,
  useTheme,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatDate } from '../../../utils/dates';
import { formatRoundedMoney } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { MoveLeadSheet } from '../../leads/components/MoveLeadSheet';
import { LEAD_SOURCES } from '../../leads/leadSources';
import { describeLeadSource } from '../../leads/leadText';
import { useStage } from '../../stages/hooks';
import { getStageTone } from '../../stages/stageTone';

const MAX_LARGE_VALUE_LENGTH = 14;

function Stat({ label, value, color, icon, container: Container = View, style, ...props }) {
  const styles = useStyles();

  return (
    <Container accessible aria-label={`${label}: ${value}`} style={[styles.stat, style]} {...props}>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'label' : 'figureSmall'}
        align="center"
        numberOfLines={2}
        style={color && { color }}
      >
        {value}
      </Text>
      <View style={styles.label}>
        <Text variant="caption" color="textTertiary" align="center">
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color="textTertiary" />}
      </View>
    </Container>
  );
}

function StageStat({ lead }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const stage = useStage(lead.stageId);
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Stat
        container={Pressable}
        label="Stage"
        value={stage?.name ?? '—'}
        color={stage && tones[getStageTone(stage)].foreground}
        icon={isOnline && 'chevron-down'}
        disabled={!isOnline || !stage}
        disabledStyle={null}
        onPress={() => setIsPickerOpen(true)}
        style={styles.stage}
      />
      <MoveLeadSheet lead={lead} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

function getSource({ lead, orderCount }) {
  if (!lead) {
    return { icon: 'store-outline', label: orderCount > 0 ? 'Bought directly' : 'Your website' };
  }
  return { icon: LEAD_SOURCES[lead.source].icon, label: describeLeadSource(lead) };
}

export function ContactStats({ contact }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const workspace = useWorkspace();
  const source = getSource(contact);

  return (
    <Card isPadded={false}>
      <View style={styles.stats}>
        <Stat
          label="Lifetime value"
          value={formatRoundedMoney(contact.lifetimeValueMinor, workspace)}
        />
        <Stat label="Orders" value={formatNumber(contact.orderCount)} style={styles.orders} />
        {contact.lead ? (
          <StageStat lead={contact.lead} />
        ) : (
          <Stat label="Stage" value="Not a lead" color={colors.textTertiary} style={styles.stage} />
        )}
      </View>
      <Divider />
      <View style={styles.footer}>
        <View style={styles.source}>
          <Icon name={source.icon} size={14} color="textSecondary" />
          <Text variant="caption" weight="medium" color="textSecondary" style={styles.sourceLabel}>
            {`Source: ${source.label}`}
          </Text>
        </View>
        <Text variant="caption" color="textTertiary">
          {`Since ${formatDate(contact.firstSeenAt)}`}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stats: { flexDirection: 'row', paddingVertical: 14 },
  stat: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
  orders: { flex: 0.7, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  stage: { flex: 1.2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  source: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  sourceLabel: { flexShrink: 1 },
}));
