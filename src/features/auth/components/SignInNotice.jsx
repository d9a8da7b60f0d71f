import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { Notice } from '../../../design-system';
import { useSessionStore } from '../../../stores/session';

const ERROR_MESSAGES = {
  invalid_credentials: 'Wrong email or password',
  passkey_rejected: 'Passkey not accepted',
  no_workspace: 'Create your workspace on the web first.',
  challenge_expired: 'That took too long. Sign in again.',
  passkey_cancelled: 'The passkey prompt was closed. You need your passkey to sign in.',
  passkey_missing: 'This phone has no passkey for your account. Add one on the web first.',
  passkey_unsupported: "This phone doesn't support passkeys. Update it and try again.",
  passkey_failed: "Couldn't use your passkey. Try again.",
};

const INFO_ERROR_CODES = ['no_workspace', 'passkey_cancelled'];

/** The one message that matters most now: offline, then the last error, then an expired session. */
export function SignInNotice({ error }) {
  const isOnline = useIsOnline();
  const isExpired = useSessionStore((session) => session.status === 'expired');

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title="Offline"
        message="Connect to the internet to sign in."
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone={INFO_ERROR_CODES.includes(error.code) ? 'info' : 'danger'}
        message={getErrorMessage(error, ERROR_MESSAGES)}
      />
    );
  }
  if (isExpired) {
    return (
      <Notice
        title="Your session has expired"
        message="Sign in again. Your drafts and stories are still on this phone."
      />
    );
  }
  return null;
}
