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
import { getCountdown, isAwaitingReply } from '../replyWindow';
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

/** Returns `awaiting reply`, `unreplied` or null. An automation's answer counts as a reply. */
function getReplyStatus(conversation, now) {
  if (isAwaitingReply(conversation, now)) {
    return 'awaiting reply';
  }
  return conversation.unreplied && !conversation.lastMessage?.automated ? 'unreplied' : null;
}

function describeRow(conversation, preview, now) {
  const { contact, lastMessageAt, lastInboundAt } = conversation;
  const countdown = getCountdown(lastInboundAt, now);
  return [
    getContactDisplayName(contact),
    getReplyStatus(conversation, now),
    preview.badge?.label,
    preview.text,
    formatTimeAgo(lastMessageAt, now),
    !lastInboundAt && "they haven't replied yet",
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
  const { id, contact, archived, lastMessageAt, lastInboundAt } = conversation;
  const replyStatus = getReplyStatus(conversation, now);
  const isAwaiting = replyStatus === 'awaiting reply';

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
                  weight={isAwaiting ? 'bold' : 'medium'}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {getContactDisplayName(contact)}
                </Text>
                <Text variant="caption" color="textTertiary">
                  {formatAge(lastMessageAt, now)}
                </Text>
                {replyStatus && <View style={[styles.dot, isAwaiting && styles.filledDot]} />}
              </View>
              <View style={styles.line}>
                {preview.badge && <Badge {...preview.badge} />}
                <Text
                  variant="secondary"
                  color={isAwaiting ? 'textPrimary' : 'textSecondary'}
                  weight={isAwaiting ? 'medium' : 'regular'}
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
  dot: {
    width: 8,
    height: 8,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radii.full,
  },
  filledDot: { backgroundColor: colors.accent },
}));
