import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const TONE_ICONS = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** An inline message on a tinted surface, with an optional text action and Dismiss button. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { foreground, tint } = useTheme().tones[tone];
  useErrorAnnouncement(tone === 'danger' && (message ?? title));

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" style={{ color: foreground }}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="secondary">{message}</Text>}
      </View>
      {Boolean(actionLabel) && (
        <Pressable onPress={onAction} style={styles.action}>
          <Text variant="label" weight="bold" style={{ color: foreground }}>
            {actionLabel}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color="textSecondary"
          iconSize={18}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

/** A one-line strip across the screen for a global condition, such as being offline. */
export function Banner({ icon, label, detail }) {
  const { foreground, tint } = useTheme().tones.warning;

  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="label" style={{ color: foreground }}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" numberOfLines={1} style={[styles.detail, { color: foreground }]}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  dismiss: { marginHorizontal: -spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.gutter,
  },
  detail: { flexShrink: 1 },
});
