import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../tokens/layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** A section title with a muted `detail` or a text action on the right. */
export function SectionHeader({ title, detail, actionLabel, onAction, isActionDisabled, style }) {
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
  title: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
