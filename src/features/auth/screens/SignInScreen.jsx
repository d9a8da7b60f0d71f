import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createThemedStyles, Screen } from '../../../design-system';
import { useSessionStore } from '../../../stores/session';
import { PasskeyStep } from '../components/PasskeyStep';
import { PasswordStep } from '../components/PasswordStep';
import { SignInHeader } from '../components/SignInHeader';
import { useSignIn } from '../hooks';
import { signInSchema } from '../signInSchema';

const EDGES = ['bottom'];
// Keeps the Continue button above the keyboard while the password is focused.
const KEYBOARD_CLEARANCE = 96;

export function SignInScreen() {
  const styles = useStyles();
  const expiredEmail = useSessionStore((session) => session.expiredEmail);
  const { isPasskeyStep, isPending, error, signIn, retryPasskey, restart } = useSignIn();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  return (
    <Screen edges={EDGES}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <SignInHeader />
        <View style={styles.panel}>
          {isPasskeyStep ? (
            <PasskeyStep
              email={form.getValues('email').trim()}
              isPending={isPending}
              error={error}
              onRetry={retryPasskey}
              onBack={restart}
            />
          ) : (
            <PasswordStep form={form} isPending={isPending} error={error} onSubmit={signIn} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
