import { useIsOnline } from '../../../api/connectivity';
import { Button, FormTextField, Text } from '../../../design-system';
import { openConsole } from '../../connections/openConsole';
import { SignInNotice } from './SignInNotice';

export function PasswordStep({ form, isPending, error, onSubmit }) {
  const isOnline = useIsOnline();
  const canSubmit = isOnline && !isPending;
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <>
      <Text role="heading" variant="heading">
        Sign in
      </Text>
      <SignInNotice error={error} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon="email-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-outline"
        isSecure
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={canSubmit ? submitForm : undefined}
      />
      <Button label="Continue" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
      <Button
        variant="text"
        size="small"
        role="link"
        label={error?.code === 'no_workspace' ? 'Open the web version' : 'Forgot your password?'}
        trailingIcon="open-in-new"
        onPress={() => openConsole()}
      />
    </>
  );
}
