import { memo } from 'react';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  Icon,
  Pressable,
  Text,
} from '../../../design-system';
import { formatAge, formatTimeAgo } from '../../../utils/dates';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { LEAD_SOURCES } from '../leadSources';
import { describeLastEvent, describeLeadSource } from '../leadText';
import { StageChips } from './StageChips';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Takes the width that the name leaves. */
function TagBadge({ tags: [firstTag, ...otherTags] }) {
  const styles = useStyles();
  const label = otherTags.length > 0 ? `${firstTag} +${otherTags.length}` : firstTag;

  return (
    <View style={styles.tags}>
      <Badge label={label} style={styles.shrinkable} />
    </View>
  );
}

function LeadSummary({ lead, isSelected, ...pressableProps }) {
  const styles = useStyles();
  const now = useNow();
  const name = getContactDisplayName(lead.contact);
  const lastEventText = lead.lastEvent && describeLastEvent(lead.lastEvent);
  const sourceText = describeLeadSource(lead);
  const arrivalText = `reached this stage ${formatTimeAgo(lead.stageChangedAt, now)}`;

  return (
    <Pressable
      aria-selected={isSelected}
      aria-label={[name, ...lead.tags, lastEventText, sourceText, arrivalText]
        .filter(Boolean)
        .join(', ')}
      style={styles.summary}
      {...pressableProps}
    >
      <View>
        <Avatar {...getContactAvatarProps(lead.contact)} />
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.checkMark]}>
            <Icon name="check" size={24} color="onPrimary" />
          </View>
        )}
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="name" numberOfLines={1} style={styles.shrinkable}>
            {name}
          </Text>
          {lead.tags.length > 0 && <TagBadge tags={lead.tags} />}
          <Text variant="caption" color="textTertiary" style={styles.age}>
            {formatAge(lead.stageChangedAt, now)}
          </Text>
        </View>
        {Boolean(lastEventText) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1} align="left">
            {lastEventText}
          </Text>
        )}
        <View style={styles.line}>
          <Icon name={LEAD_SOURCES[lead.source].icon} size={13} color="textTertiary" />
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.shrinkable}>
            {sourceText}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

/** A card keeps its height in selection mode, so a long press shifts no row. */
export const LeadCard = memo(function LeadCard({
  lead,
  chipStages,
  isOnline,
  isSelecting,
  isSelected,
  onOpen,
  onMove,
  onToggle,
}) {
  const styles = useStyles();
  const handleToggle = () => onToggle(lead.id);

  return (
    <Card
      role="group"
      aria-label={getContactDisplayName(lead.contact)}
      isPadded={false}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <LeadSummary
        lead={lead}
        isSelected={isSelected}
        onPress={isSelecting ? handleToggle : () => onOpen(lead)}
        onLongPress={handleToggle}
        accessibilityActions={isSelecting ? undefined : SELECT_ACTIONS}
        onAccessibilityAction={handleToggle}
      />
      <View aria-hidden={isSelecting}>
        <StageChips
          lead={lead}
          stages={chipStages}
          isDisabled={!isOnline || isSelecting}
          onMove={onMove}
        />
        {isSelecting && <NativePressable style={StyleSheet.absoluteFill} onPress={handleToggle} />}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { marginBottom: spacing.sm + spacing.xxs, paddingBottom: 7 },
  selectedCard: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
  tags: { flex: 1, flexDirection: 'row', minWidth: 56, marginLeft: spacing.xxs },
  age: { flexShrink: 0, marginLeft: 'auto', paddingHorizontal: spacing.xxs },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
