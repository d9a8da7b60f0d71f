import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../../components/useCopyText';
import { Chip, Icon, spacing, Text } from '../../../design-system';
import { useReplyStore } from '../ReplyStoreProvider';

/** The reason that `message` failed, with Retry, or with Copy if `onRetry` is null. */
export function MessageFailure({ message, onRetry }) {
  const copyText = useCopyText();
  const removeFromOutbox = useReplyStore((state) => state.removeFromOutbox);

  if (message.failureCode === 'cancelled') {
    return (
      <Text variant="caption" color="textTertiary" style={styles.cancelled}>
        Not sent · Automation stopped
      </Text>
    );
  }
  return (
    <View style={styles.failure}>
      <View role="alert" style={styles.reason}>
        <Icon name="alert-circle" size={14} color="danger" />
        <Text variant="caption" weight="medium" color="danger" style={styles.reasonText}>
          {message.failureReason}
        </Text>
      </View>
      <View style={styles.actions}>
        {message.isLocal && (
          <Chip label="Delete" onPress={() => removeFromOutbox(({ id }) => id === message.id)} />
        )}
        {onRetry ? (
          <Chip tone="accent" icon="refresh" label="Retry" onPress={() => onRetry(message)} />
        ) : (
          <Chip icon="content-copy" label="Copy" onPress={() => copyText(message.text)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cancelled: { paddingHorizontal: spacing.xs },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  reason: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  reasonText: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: 6 },
});
