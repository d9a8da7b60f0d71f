import {
  EMPTY_HISTORY,
  MAX_UNDO_STEPS,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../../../src/features/stories/editor/history';

const INITIAL_STATE = { history: EMPTY_HISTORY, frames: [] };

function appendItem({ history, frames }, item, coalescingKey) {
  return recordEdit(
    history,
    { frames, frameId: `frame of ${item}` },
    (items) => [...items, item],
    coalescingKey,
  );
}

const undo = ({ history, frames }) => undoEdit(history, frames);
const redo = ({ history, frames }) => redoEdit(history, frames);

test('undo restores the previous frames and names the frame that was edited', () => {
  const state = appendItem(appendItem(INITIAL_STATE, 'a'), 'b');

  expect(undo(state)).toMatchObject({ frames: ['a'], frameId: 'frame of b' });
});

test('redo restores what undo removed', () => {
  expect(redo(undo(appendItem(INITIAL_STATE, 'a'))).frames).toEqual(['a']);
});

test('a new edit clears the redo stack', () => {
  const state = appendItem(undo(appendItem(INITIAL_STATE, 'a')), 'b');

  expect(state.history.redoStack).toEqual([]);
});

test('an edit with no effect adds no undo step', () => {
  const { history } = recordEdit(EMPTY_HISTORY, { frames: [] }, (frames) => frames);

  expect(history).toEqual(EMPTY_HISTORY);
});

test('edits with one coalescing key replace each other in one undo step', () => {
  const state = appendItem(appendItem(INITIAL_STATE, 'H', 'key'), 'Hi', 'key');

  expect(state.frames).toEqual(['Hi']);
  expect(state.history.undoStack).toHaveLength(1);
});

test('a coalesced edit that reverts its predecessor removes the undo step', () => {
  const { history, frames } = appendItem(INITIAL_STATE, 'H', 'key');

  expect(recordEdit(history, { frames }, (items) => items, 'key')).toEqual(INITIAL_STATE);
});

test('the oldest step is dropped beyond the maximum', () => {
  const items = Array.from({ length: MAX_UNDO_STEPS + 1 }, (_, index) => index);

  const { history } = items.reduce((state, item) => appendItem(state, item), INITIAL_STATE);

  expect(history.undoStack).toHaveLength(MAX_UNDO_STEPS);
  expect(history.undoStack[0].frames).toEqual([0]);
});
