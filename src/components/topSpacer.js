/**
 * FlashList keeps its first visible item in position. At the top that item is this spacer, so a new
 * first row comes into view instead of being inserted above the viewport.
 */
export const TOP_SPACER = { id: 'topSpacer' };

/** An empty list stays empty, so that FlashList shows its empty state. */
export function prependTopSpacer(rows) {
  return rows.length > 0 ? [TOP_SPACER, ...rows] : rows;
}
