import { keepIfSameRows } from '../../realtime/listRows';

/** How a list applies changes. */
export const UPDATE_MODES = {
  /** Everything shows at once. */
  LIVE: 'live',
  /** New leads are held back; removals, edits and further pages show. */
  HOLD_ARRIVALS: 'holdArrivals',
  /** Nothing changes. */
  FROZEN: 'frozen',
};

export const EMPTY_VIEW = { rows: [], heldCount: 0, seenIds: new Set() };

const getId = (lead) => lead.id;

/**
 * Returns the next view of `leads`: the `rows` to render and the `heldCount` of arrivals. An arrival
 * is an unseen lead above a seen one, so a further page and an undone move are not arrivals.
 */
export function updateView(view, leads, mode) {
  if (mode === UPDATE_MODES.LIVE || view.rows.length === 0) {
    return { rows: leads, heldCount: 0, seenIds: new Set(leads.map(getId)) };
  }
  const isSeen = (lead) => view.seenIds.has(lead.id);
  const lastSeenIndex = leads.map(isSeen).lastIndexOf(true);
  const rows = leads.filter((lead, index) => isSeen(lead) || index > lastSeenIndex);
  const heldCount = leads.length - rows.length;

  if (mode === UPDATE_MODES.FROZEN) {
    return { ...view, heldCount };
  }
  return {
    rows: keepIfSameRows(view.rows, rows),
    heldCount,
    seenIds: new Set([...view.seenIds, ...rows.map(getId)]),
  };
}
