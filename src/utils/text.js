/** Counts code points, as the server does. `length` counts UTF-16 code units. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text, maxLength) {
  return Array.from(text).slice(0, maxLength).join('');
}
