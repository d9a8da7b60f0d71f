import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import { Chip, Icon, radii, spacing, Text, useTheme } from '../../../design-system';
import { useUser } from '../../../stores/session';
import { formatDayLabel } from '../../../utils/dates';
import { getContactDisplayName } from '../../../utils/names';
import { getEventAppearance } from '../../contacts/timelineEvents';
import { getMessageCaption, getOtherAuthorName } from '../messageCaption';
import { findUnsavedEmail } from '../messageText';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';
import { Attachment, StoryContext } from './MessageMedia';

function DaySeparator({ time }) {
  return (
    <Text role="heading" variant="badge" color="textTertiary" align="center" style={styles.day}>
      {formatDayLabel(time, useNow())}
    </Text>
  );
}

function TimelineEvent({ event }) {
  const { icon, tone } = getEventAppearance(event);
  const { foreground, tint } = useTheme().tones[tone];

  return (
    <View accessible style={styles.event}>
      <View style={[styles.eventPill, { backgroundColor: tint }]}>
        <Icon name={icon} size={14} color={foreground} />
        <Text variant="caption" weight="semibold" style={[styles.summary, { color: foreground }]}>
          {event.summary}
        </Text>
      </View>
      {Boolean(event.detail) && (
        <Text variant="caption" color="textTertiary" align="center" numberOfLines={2}>
          {event.detail}
        </Text>
      )}
    </View>
  );
}

function getSenderName(message, contact, userId) {
  if (message.direction === 'in') {
    return getContactDisplayName(contact);
  }
  return message.automated ? 'Automation' : (getOtherAuthorName(message, userId) ?? 'You');
}

function Message({ row, contact, onRetry, onSaveEmail }) {
  const user = useUser();
  const { message } = row;
  const isInbound = message.direction === 'in';
  const hasFailed = message.status === 'failed';
  const caption = hasFailed ? '' : getMessageCaption(row, user.id);
  const unsavedEmail = isInbound && onSaveEmail && findUnsavedEmail(message.text, contact);

  return (
    <View
      style={[isInbound ? styles.inbound : styles.outbound, row.isLastOfGroup && styles.groupEnd]}
    >
      {Boolean(message.storyKind) && (
        <StoryContext kind={message.storyKind} url={message.storyUrl} />
      )}
      {message.attachments.map((attachment, index) => (
        <Attachment key={index} attachment={attachment} />
      ))}
      {(message.text !== '' || message.unsent) && (
        <MessageBubble row={row} senderName={getSenderName(message, contact, user.id)} />
      )}
      {Boolean(unsavedEmail) && (
        <Chip
          tone="info"
          icon="email-plus-outline"
          label={contact.email ? 'Use this email instead' : 'Save email to contact'}
          onPress={() => onSaveEmail(unsavedEmail)}
        />
      )}
      {hasFailed && <MessageFailure message={message} onRetry={onRetry} />}
      {caption !== '' && (
        <Text variant="caption" color="textTertiary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Takes the fields of a `buildTranscriptRows` row as props, so an unchanged row is memoized. */
export const TranscriptRow = memo(function TranscriptRow({
  at,
  message,
  event,
  isFirstOfDay,
  isFirstOfGroup,
  isLastOfGroup,
  isLast,
  contact,
  onRetry,
  onSaveEmail,
}) {
  return (
    <View style={isLast && styles.lastRow}>
      {isFirstOfDay && <DaySeparator time={at} />}
      {event ? (
        <TimelineEvent event={event} />
      ) : (
        <Message
          row={{ message, isFirstOfGroup, isLastOfGroup }}
          contact={contact}
          onRetry={onRetry}
          onSaveEmail={onSaveEmail}
        />
      )}
    </View>
  );
});

const messageLayout = { gap: 3, paddingTop: 3 };

const styles = StyleSheet.create({
  // FlashList ignores content padding when it aligns a short list to the bottom.
  lastRow: { paddingBottom: spacing.xs },
  day: { paddingTop: spacing.md, paddingBottom: 6 },
  event: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    paddingHorizontal: spacing.xxl,
  },
  eventPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
  summary: { flexShrink: 1 },
  inbound: { ...messageLayout, alignItems: 'flex-start', paddingRight: '16%' },
  outbound: { ...messageLayout, alignItems: 'flex-end', paddingLeft: '16%' },
  // The gap follows a group, so loading an older page does not move the oldest bubble.
  groupEnd: { paddingBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
