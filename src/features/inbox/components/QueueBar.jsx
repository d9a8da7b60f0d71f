import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { useNow } from '../../../api/serverClock';
import { Chip, hideToast, MIN_TOUCH_TARGET, spacing } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { getContactDisplayName } from '../../../utils/names';
import { useConversationActions, useNextAwaitingConversation } from '../hooks/conversations';
import { isAwaitingReply, isReplyWindowOpen } from '../replyWindow';
import { CountdownBadge } from './CountdownBadge';

/** The countdown, with "No reply needed" or, once answered, the next waiting conversation. */
export function QueueBar({ conversation }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const isAwaiting = isAwaitingReply(conversation, now);
  const nextConversation = useNextAwaitingConversation(conversation.id);
  const { markNoReplyNeeded } = useConversationActions();

  function openNextConversation() {
    // A toast about this conversation would cover the next one's name.
    hideToast();
    navigation.replace(ROUTES.CONVERSATION, { conversationId: nextConversation.id });
  }

  if (!nextConversation && !isReplyWindowOpen(conversation.lastInboundAt, now)) {
    return <View style={styles.spacer} />;
  }
  return (
    <View style={styles.bar}>
      <CountdownBadge lastInboundAt={conversation.lastInboundAt} suffix="left to reply" />
      {isAwaiting && (
        <Chip
          icon="check"
          label="No reply needed"
          disabled={!isOnline}
          onPress={() => markNoReplyNeeded(conversation)}
        />
      )}
      {!isAwaiting && nextConversation && (
        <Chip
          tone="accent"
          label={`Next: ${getContactDisplayName(nextConversation.contact)}`}
          trailingIcon="arrow-right"
          onPress={openNextConversation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 6 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.gutter,
  },
});
