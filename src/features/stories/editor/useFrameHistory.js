import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { showToast } from '../../../design-system';
import { findLimitViolation } from '../document/limits';
import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit } from './history';

/**
 * Saves every edit of `frames` through `saveFrames`, with undo and redo, and
 * tracks the frame on the canvas. A change of `remoteUpdateCount` clears the
 * history, because undo would discard the other device's work.
 */
export function useFrameHistory({ frames, saveFrames, remoteUpdateCount }) {
  const [activeFrameId, selectFrame] = useState(frames[0].id);
  const [stored, setStored] = useState({ history: EMPTY_HISTORY, remoteUpdateCount });
  const history = stored.remoteUpdateCount === remoteUpdateCount ? stored.history : EMPTY_HISTORY;
  const activeFrame = frames.find((frame) => frame.id === activeFrameId) ?? frames[0];

  // Gestures, the picker and requests call back later and must edit the current frames.
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { frames, frameId: activeFrame.id, history, saveFrames, remoteUpdateCount };
  });

  const commitResult = useCallback((result) => {
    const latest = latestRef.current;
    latestRef.current = { ...latest, ...result };
    setStored({ history: result.history, remoteUpdateCount: latest.remoteUpdateCount });
    if (result.frames !== latest.frames) {
      latest.saveFrames(result.frames);
    }
  }, []);

  /** Applies `edit(frames, activeFrameId)`. Returns false if a limit rejects the result. */
  const editFrames = useCallback(
    (edit, coalescingKey) => {
      const latest = latestRef.current;
      const result = recordEdit(
        latest.history,
        { frames: latest.frames, frameId: latest.frameId },
        (currentFrames) => edit(currentFrames, latest.frameId),
        coalescingKey,
      );
      const violation = findLimitViolation(result.frames);
      if (violation) {
        showToast({ message: violation, tone: 'warning' });
        return false;
      }
      commitResult(result);
      return true;
    },
    [commitResult],
  );

  function restoreEntry(transferEntry) {
    const result = transferEntry(latestRef.current.history, latestRef.current.frames);
    commitResult(result);
    selectFrame(result.frameId);
  }

  return {
    activeFrame,
    selectFrame,
    editFrames,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    undo: () => restoreEntry(undoEdit),
    redo: () => restoreEntry(redoEdit),
  };
}
