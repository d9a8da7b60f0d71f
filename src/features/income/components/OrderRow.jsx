import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, GroupedRow, Pressable, spacing, Text } from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatMoney } from '../../../utils/money';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';

const AVATAR_SIZE = 40;

function listBadges({ emailOpened, downloadUsed, refundStatus, refundMinor }, workspace) {
  const badges = [
    emailOpened
      ? { label: 'Email opened', icon: 'email-open-outline', tone: 'info' }
      : { label: 'Email unopened', icon: 'email-outline' },
    downloadUsed
      ? { label: 'Downloaded', icon: 'check', tone: 'success' }
      : { label: 'Not downloaded', icon: 'tray-arrow-down', tone: 'warning' },
  ];
  if (refundStatus === 'none') {
    return badges;
  }
  const label =
    refundStatus === 'partial' ? `${formatMoney(refundMinor, workspace)} refunded` : 'Refunded';
  return [...badges, { label, icon: 'arrow-u-left-top', tone: 'danger' }];
}

/** `dayLabel` starts a new card. An order of a deleted contact opens nothing. */
export const OrderRow = memo(function OrderRow({ order, dayLabel, isLastOfDay, onOpenContact }) {
  const workspace = useWorkspace();
  const { contact } = order;
  const name = contact ? getContactDisplayName(contact) : 'Deleted contact';
  const avatarProps = contact ? getContactAvatarProps(contact) : { tone: 'neutral' };

  return (
    <View>
      {dayLabel && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <GroupedRow isFirst={Boolean(dayLabel)} isLast={isLastOfDay}>
        <Pressable
          disabled={!contact}
          disabledStyle={null}
          onPress={() => onOpenContact(contact.id)}
          style={styles.row}
        >
          <View style={styles.summary}>
            <Avatar {...avatarProps} size={AVATAR_SIZE} />
            <View style={styles.texts}>
              <Text variant="name" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {order.productName}
              </Text>
            </View>
            <View style={styles.amounts}>
              <Text variant="figureSmall">{formatMoney(order.grossMinor, workspace)}</Text>
              <Text variant="caption" color={order.netMinor < 0 ? 'danger' : 'textTertiary'}>
                {`${formatMoney(order.netMinor, workspace)} net`}
              </Text>
            </View>
          </View>
          <View style={styles.badges}>
            {listBadges(order, workspace).map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        </Pressable>
      </GroupedRow>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  amounts: { alignItems: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
