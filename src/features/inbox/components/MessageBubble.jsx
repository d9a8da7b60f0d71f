import { View } from 'react-native';

import { openLink } from '../../../components/openLink';
import { useCopyText } from '../../../components/useCopyText';
import { createThemedStyles, Icon, Pressable, Text } from '../../../design-system';
import { UNSENT_MESSAGE_TEXT } from '../messagePreview';
import { splitLinks } from '../messageText';

const COPY_ACTION = { name: 'copy', label: 'Copy' };

function getVariant({ direction, automated, status, failureCode, unsent }) {
  if (unsent || failureCode === 'cancelled') {
    return 'withdrawn';
  }
  if (status === 'failed') {
    return 'failed';
  }
  if (automated) {
    return 'automated';
  }
  return direction === 'in' ? 'inbound' : 'manual';
}

const TEXT_COLORS = { manual: 'onPrimary', withdrawn: 'textTertiary' };

function getCornerStyles(styles, { message, isFirstOfGroup }) {
  return message.direction === 'in'
    ? [styles.inboundTail, !isFirstOfGroup && styles.inboundContinuation]
    : [styles.outboundTail, !isFirstOfGroup && styles.outboundContinuation];
}

/** A long press copies the text. Screen readers get copying and each link as actions. */
export function MessageBubble({ row, senderName }) {
  const styles = useStyles();
  const copyText = useCopyText();
  const { text, automated, unsent } = row.message;
  const variant = getVariant(row.message);
  const textColor = TEXT_COLORS[variant] ?? 'textPrimary';
  const bubbleStyle = [styles.bubble, styles[variant], getCornerStyles(styles, row)];

  if (unsent) {
    return (
      <View style={bubbleStyle}>
        <Text color={textColor}>{UNSENT_MESSAGE_TEXT}</Text>
      </View>
    );
  }

  const segments = splitLinks(text);
  const linkActions = segments
    .filter((segment) => segment.url)
    .map((segment) => ({ name: segment.url, label: `Open ${segment.text}` }));
  const copyMessage = () => copyText(text);

  return (
    <Pressable
      role="article"
      aria-label={`${senderName}: ${text}`}
      accessibilityActions={[COPY_ACTION, ...linkActions]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === COPY_ACTION.name ? copyMessage() : openLink(actionName)
      }
      onLongPress={copyMessage}
      style={bubbleStyle}
      pressedStyle={styles.pressed}
    >
      {automated && (
        <View style={styles.autoLabel}>
          <Icon name="lightning-bolt" size={12} color="accent" />
          <Text variant="badge" color="accent">
            Auto
          </Text>
        </View>
      )}
      <Text color={textColor} style={styles.text}>
        {segments.map((segment, index) =>
          segment.url ? (
            <Text
              key={index}
              role="link"
              color={variant === 'manual' ? 'onPrimary' : 'accent'}
              onPress={() => openLink(segment.url)}
              onLongPress={copyMessage}
              style={styles.link}
            >
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </Pressable>
  );
}

const JOINED_CORNER_RADIUS = 6;

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bubble: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 9,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  inbound: { backgroundColor: colors.surface, borderColor: colors.border },
  manual: { backgroundColor: colors.primary, borderColor: colors.primary },
  automated: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  failed: { backgroundColor: colors.dangerTint, borderColor: colors.dangerTint },
  withdrawn: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  inboundTail: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  inboundContinuation: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  outboundTail: { borderBottomRightRadius: JOINED_CORNER_RADIUS },
  outboundContinuation: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  pressed: { opacity: 0.85 },
  autoLabel: { flexDirection: 'row', alignItems: 'center', gap: 3, marginBottom: spacing.xxs },
  text: { userSelect: 'none' },
  link: { textDecorationLine: 'underline' },
}));
