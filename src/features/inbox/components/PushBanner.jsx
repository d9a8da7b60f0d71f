import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../app/services';
import {
  createThemedStyles,
  durations,
  IconButton,
  IconTile,
  ListRow,
  spacing,
} from '../../../design-system';
import { openTab, ROUTES, TABS } from '../../../navigation/routes';

const VISIBLE_DURATION_MS = 6_000;

/** Returns the latest push message for a few seconds, unless its conversation is on screen. */
function usePushMessage(rootNavigation) {
  const { push } = useServices();
  const [message, setMessage] = useState(null);

  useEffect(() => {
    push.register();
  }, [push]);

  useEffect(
    () =>
      push.onMessage((pushMessage) => {
        const visibleConversationId = rootNavigation.getCurrentRoute()?.params?.conversationId;
        if (!visibleConversationId || visibleConversationId !== pushMessage.conversationId) {
          setMessage(pushMessage);
          AccessibilityInfo.announceForAccessibility(`${pushMessage.title}: ${pushMessage.body}`);
        }
      }),
    [push, rootNavigation],
  );

  useEffect(() => {
    const timeoutId = message && setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return { message, dismissMessage: () => setMessage(null) };
}

/** Registers for push and shows each message. Mount it after the root navigator, as its sibling. */
export function PushBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const rootNavigation = useNavigation();
  const { message, dismissMessage } = usePushMessage(rootNavigation);

  if (!message) {
    return null;
  }

  function openMessage() {
    const { conversationId } = message;
    dismissMessage();
    if (conversationId) {
      rootNavigation.navigate(ROUTES.CONVERSATION, { conversationId }, { pop: true });
    } else {
      openTab(rootNavigation, TABS.INBOX);
    }
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOutUp.duration(durations.fast)}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <View style={styles.content}>
        <ListRow
          leading={<IconTile icon="message-text" tone="accent" size={40} />}
          title={message.title}
          subtitle={message.body}
          onPress={openMessage}
          style={styles.message}
        />
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label="Dismiss"
          onPress={dismissMessage}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    zIndex: 2,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingRight: 0 },
}));
