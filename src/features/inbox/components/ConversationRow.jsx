import { memo } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import {
  Avatar,
  Badge,
  createThemedStyles,
  GroupedRow,
  Pressable,
  SwipeRow,
  Text,
} from '../../../design-system';
import { formatAge, formatTimeAgo } from '../../../utils/dates';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { getMessagePreview } from '../messagePreview';
import { useReplyStore } from '../ReplyStoreProvider';
import { getCountdown } from '../replyWindow';
import { CountdownBadge } from './CountdownBadge';

const AUTO_BADGE = { label: 'Auto', tone: 'accent', icon: 'lightning-bolt' };
const DRAFT_BADGE = { label: 'Draft', tone: 'info', icon: 'pencil' };
const FAILED_BADGE = { label: 'Not sent', tone: 'danger', icon: 'alert-circle' };

/** Returns the row's second line as `{badge?, text}`. Unsent text takes precedence. */
function usePreview({ id, lastMessage, openingQueued }) {
  const draft = useReplyStore((state) => state.drafts[id]?.trim());
  const failedMessage = useReplyStore((state) =>
    state.outbox.find((message) => message.conversationId === id && message.status === 'failed'),
  );

  if (failedMessage) {
    return { badge: FAILED_BADGE, text: getMessagePreview(failedMessage) };
  }
  if (draft) {
    return { badge: DRAFT_BADGE, text: draft };
  }
  const text = openingQueued ? 'Opening DM queued' : getMessagePreview(lastMessage);
  if (lastMessage?.status === 'failed') {
    return { badge: FAILED_BADGE, text };
  }
  return { badge: lastMessage?.automated ? AUTO_BADGE : null, text };
}

function describeRow({ contact, unreplied, lastMessageAt, lastInboundAt }, preview, now) {
  const countdown = getCountdown(lastInboundAt, now);
  return [
    getContactDisplayName(contact),
    unreplied && 'unreplied',
    preview.badge?.label,
    preview.text,
    formatTimeAgo(lastMessageAt, now),
    countdown ? `${countdown.label} left to reply` : 'reply window closed',
  ]
    .filter(Boolean)
    .join(', ');
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  isFirst,
  isLast,
  canArchive,
  onOpen,
  onToggleArchived,
}) {
  const styles = useStyles();
  const now = useNow();
  const preview = usePreview(conversation);
  const { id, contact, archived, unreplied, lastMessageAt, lastInboundAt } = conversation;

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <SwipeRow
        actionLabel={archived ? 'Unarchive' : 'Archive'}
        actionIcon={archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
        disabled={!canArchive}
        onAction={() => onToggleArchived(conversation)}
      >
        {(accessibilityProps) => (
          <Pressable
            {...accessibilityProps}
            aria-label={describeRow(conversation, preview, now)}
            onPress={() => onOpen(id)}
            style={styles.row}
            pressedStyle={styles.pressed}
          >
            <Avatar {...getContactAvatarProps(contact)} size={46} />
            <View style={styles.lines}>
              <View style={styles.line}>
                <Text
                  variant="name"
                  weight={unreplied ? 'bold' : 'medium'}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {getContactDisplayName(contact)}
                </Text>
                <Text variant="caption" color="textTertiary">
                  {formatAge(lastMessageAt, now)}
                </Text>
                {unreplied && <View style={styles.unrepliedDot} />}
              </View>
              <View style={styles.line}>
                {preview.badge && <Badge {...preview.badge} />}
                <Text
                  variant="secondary"
                  color={unreplied ? 'textPrimary' : 'textSecondary'}
                  weight={unreplied ? 'medium' : 'regular'}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {preview.text}
                </Text>
                <CountdownBadge lastInboundAt={lastInboundAt} />
              </View>
            </View>
          </Pressable>
        )}
      </SwipeRow>
    </GroupedRow>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  pressed: { backgroundColor: colors.controlFill },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1, textAlign: 'left' },
  unrepliedDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accent },
}));
