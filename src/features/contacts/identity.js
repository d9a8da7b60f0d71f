/** Instagram may withhold the handle, in which case the conversation shows the account exists. */
export function hasInstagramAccount({ handle, conversationId }) {
  return Boolean(handle || conversationId);
}

/** Returns `email` in the form that the server stores. */
export function normalizeEmail(email) {
  return email.normalize('NFKC').trim().toLowerCase();
}
