export const MAX_SEARCH_LENGTH = 320;

/** Returns `text` without a leading `@` or surrounding spaces. The server folds case and accents. */
export function normalizeSearchText(text) {
  return text.replace(/^[@\s]+/, '').trim();
}
