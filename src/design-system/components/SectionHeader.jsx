import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../tokens/layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A section title with a muted `detail`, a text action or `children` on the right. */
export function SectionHeader({
  title,
  detail,
  actionLabel,
  onAction,
  isActionDisabled,
  style,
  children,
}) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" color="textTertiary">
          {detail}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Pressable onPress={onAction} disabled={isActionDisabled} style={styles.action}>
          <Text variant="label" color="accent">
            {actionLabel}
          </Text>
        </Pressable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
