import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Button, IconTile, spacing, Text } from '../../../design-system';
import { SignInNotice } from './SignInNotice';

export function PasskeyStep({ email, isPending, error, onRetry, onBack }) {
  const isOnline = useIsOnline();

  return (
    <>
      <View style={styles.introduction}>
        <IconTile icon="fingerprint" tone="accent" size={64} />
        <Text role="heading" variant="heading" align="center">
          Confirm it's you
        </Text>
        <Text color="textSecondary" align="center">
          {`Use your passkey to finish signing in as ${email}`}
        </Text>
      </View>
      {!isPending && <SignInNotice error={error} />}
      <Button
        label={isPending ? 'Waiting for your passkey' : 'Try passkey again'}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={onRetry}
      />
      <Button variant="text" size="small" label="Back" disabled={isPending} onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
