const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const COMMON_MESSAGES = {
  network_error: "Couldn't reach Leadlight. Check your connection.",
  timeout: 'That took too long. Try again.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  session_expired: 'Your session has expired. Sign in again.',
  forbidden: 'Only the workspace owner can do that.',
  not_found: 'This no longer exists.',
  payload_too_large: "That's too large to send.",
  validation_failed: 'Check what you entered and try again.',
};

/**
 * Returns the text to show for an error. `featureMessages` maps further error
 * codes to text and takes precedence over the common messages.
 */
export function getErrorMessage(error, featureMessages = {}) {
  return featureMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
}
