import { getContactDisplayName } from '../../utils/names';

/** Instagram may withhold the handle, in which case the conversation shows the account exists. */
export function hasInstagramAccount({ handle, conversationId }) {
  return Boolean(handle || conversationId);
}

export function canMergeContacts(first, second) {
  return !(hasInstagramAccount(first) && hasInstagramAccount(second));
}

/** Returns `email` in the form that the server stores. */
export function normalizeEmail(email) {
  return email.normalize('NFKC').trim().toLowerCase();
}

/** Returns the `{title, details}` of a profile: the name if known, then the other identifiers. */
export function describeContact(contact) {
  const handle = contact.handle && `@${contact.handle}`;
  const title = contact.name || handle || getContactDisplayName(contact);
  return { title, details: [handle, contact.email].filter((text) => text && text !== title) };
}

export function getInstagramProfileUrl(handle) {
  return `https://www.instagram.com/${encodeURIComponent(handle)}/`;
}
