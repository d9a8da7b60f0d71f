const UNKNOWN_CONTACT_NAME = 'Instagram user';
const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/gu;

export function getContactDisplayName({ handle, name, email }) {
  return handle || name || email || UNKNOWN_CONTACT_NAME;
}

/**
 * Returns the first letters of the first and last word of `name`, or the first
 * two letters of a single word. Emoji and punctuation are ignored, so the result
 * can be empty.
 */
export function getInitials(name) {
  const words = (name ?? '')
    .normalize('NFKC')
    .split(/\s+/)
    .map((word) => word.match(LETTER_WITH_MARKS))
    .filter(Boolean);
  const letters =
    words.length > 1 ? [words[0][0], words[words.length - 1][0]] : words.flat().slice(0, 2);
  return letters.join('').toUpperCase();
}

/** Returns the props of `Avatar` for `contact`, so it looks the same on every screen. */
export function getContactAvatarProps({ id, handle, name, email, avatarUrl }) {
  return { name: handle || name || email, imageUrl: avatarUrl, seed: id };
}
