/**
 * Undo and redo stacks. An entry is `{frames, frameId, coalescingKey?}`: the
 * frames to restore, and the frame to show with them.
 */
export const MAX_UNDO_STEPS = 100;

export const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

/**
 * Applies `edit` to `current.frames` and returns `{history, frames}`.
 *
 * Consecutive edits with the same `coalescingKey` form one undo step: each one
 * replaces its predecessor and receives the frames from before the first.
 */
export function recordEdit(history, current, edit, coalescingKey) {
  const lastEntry = history.undoStack[history.undoStack.length - 1];
  const isCoalesced = coalescingKey !== undefined && lastEntry?.coalescingKey === coalescingKey;
  const entry = isCoalesced ? lastEntry : { ...current, coalescingKey };
  const earlierEntries = isCoalesced ? history.undoStack.slice(0, -1) : history.undoStack;

  const frames = edit(entry.frames);
  if (frames === entry.frames) {
    return { frames, history: { ...history, undoStack: earlierEntries } };
  }
  const undoStack = [...earlierEntries, entry].slice(-MAX_UNDO_STEPS);
  return { frames, history: { undoStack, redoStack: [] } };
}

function transferEntry(history, currentFrames, sourceStack, targetStack) {
  const entries = history[sourceStack];
  const { frames, frameId } = entries[entries.length - 1];
  return {
    frames,
    frameId,
    history: {
      [sourceStack]: entries.slice(0, -1),
      [targetStack]: [...history[targetStack], { frames: currentFrames, frameId }],
    },
  };
}

/** Returns `{history, frames, frameId}`. `history.undoStack` must not be empty. */
export function undoEdit(history, currentFrames) {
  return transferEntry(history, currentFrames, 'undoStack', 'redoStack');
}

/** Returns `{history, frames, frameId}`. `history.redoStack` must not be empty. */
export function redoEdit(history, currentFrames) {
  return transferEntry(history, currentFrames, 'redoStack', 'undoStack');
}
