import { keepIfSameRows } from '../realtime/listRows';

/** How a list applies changes. */
export const UPDATE_MODES = {
  /** Everything shows at once. */
  LIVE: 'live',
  /** New rows are held back; removals, edits and further pages show. */
  HOLD_ARRIVALS: 'holdArrivals',
  /** Nothing changes. */
  FROZEN: 'frozen',
};

export const EMPTY_VIEW = { rows: [], heldCount: 0, seenIds: new Set() };

const getId = (row) => row.id;

/**
 * Returns the next view of `liveRows`: the `rows` to render and the `heldCount` of arrivals. An
 * arrival is an unseen row above a seen one, so a further page and an undone removal are not.
 */
export function updateView(view, liveRows, mode) {
  if (mode === UPDATE_MODES.LIVE || view.rows.length === 0) {
    return { rows: liveRows, heldCount: 0, seenIds: new Set(liveRows.map(getId)) };
  }
  const isSeen = (row) => view.seenIds.has(row.id);
  const lastSeenIndex = liveRows.map(isSeen).lastIndexOf(true);
  const rows = liveRows.filter((row, index) => isSeen(row) || index > lastSeenIndex);
  const heldCount = liveRows.length - rows.length;

  if (mode === UPDATE_MODES.FROZEN) {
    return { ...view, heldCount };
  }
  return {
    rows: keepIfSameRows(view.rows, rows),
    heldCount,
    seenIds: new Set([...view.seenIds, ...rows.map(getId)]),
  };
}
