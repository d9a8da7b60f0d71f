import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** Asks before an irreversible action. The owner closes it after `onConfirm`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  return (
    <Sheet subtitle={message} onClose={onClose} {...sheetProps}>
      {children}
      {Boolean(error) && <Notice tone="danger" message={error} />}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
