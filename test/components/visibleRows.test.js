import { EMPTY_VIEW, UPDATE_MODES, updateView } from '../../src/components/visibleRows';

const { LIVE, HOLD_ARRIVALS, FROZEN } = UPDATE_MODES;

const buildRows = (ids) => ids.map((id) => ({ id }));

/** Starts from a view of `initialIds` and applies each of `updates` in `mode`. */
function applyUpdates(mode, initialIds, ...updates) {
  const { rows, heldCount } = updates.reduce(
    (view, ids) => updateView(view, buildRows(ids), mode),
    updateView(EMPTY_VIEW, buildRows(initialIds), LIVE),
  );
  return { ids: rows.map((row) => row.id), heldCount };
}

test('live mode shows arrivals', () => {
  expect(applyUpdates(LIVE, [1], [2, 1])).toEqual({ ids: [2, 1], heldCount: 0 });
});

test('frozen mode applies neither arrivals nor removals', () => {
  expect(applyUpdates(FROZEN, [2, 1], [3, 1])).toEqual({ ids: [2, 1], heldCount: 1 });
});

test('an empty list shows its first rows even when frozen', () => {
  expect(applyUpdates(FROZEN, [], [1])).toEqual({ ids: [1], heldCount: 0 });
});

describe('while arrivals are held', () => {
  test('arrivals are counted and removals apply', () => {
    expect(applyUpdates(HOLD_ARRIVALS, [2, 1], [4, 3, 1])).toEqual({ ids: [1], heldCount: 2 });
  });

  test('a further page shows', () => {
    expect(applyUpdates(HOLD_ARRIVALS, [3], [3, 2, 1])).toEqual({ ids: [3, 2, 1], heldCount: 0 });
  });

  test('an undone move shows', () => {
    expect(applyUpdates(HOLD_ARRIVALS, [2, 1], [1], [2, 1])).toEqual({ ids: [2, 1], heldCount: 0 });
  });
});
