import { cloneFrame, createFrame } from '../document/factories';
import { insertFrames, moveFrame, removeFrame } from '../document/operations';

/** Returns the edits that add, remove and reorder whole frames. */
export function useFrameActions(frames, { activeFrame, selectFrame, editFrames }) {
  function insertAndSelect(newFrames, index) {
    if (editFrames((currentFrames) => insertFrames(currentFrames, newFrames, index))) {
      selectFrame(newFrames[0].id);
    }
  }

  return {
    addFrame: () => insertAndSelect([createFrame({ background: activeFrame.background })]),
    appendFrames: (newFrames) => insertAndSelect(newFrames),
    duplicateFrame: () => insertAndSelect([cloneFrame(activeFrame)], activeFrame.position + 1),
    moveFrame: (frameId, toIndex) =>
      editFrames((currentFrames) => moveFrame(currentFrames, frameId, toIndex)),

    /** A story always has a frame, so an empty one replaces the last. */
    deleteFrame() {
      const successor =
        frames[activeFrame.position + 1] ?? frames[activeFrame.position - 1] ?? createFrame();
      editFrames((currentFrames) =>
        currentFrames.length > 1 ? removeFrame(currentFrames, activeFrame.id) : [successor],
      );
      selectFrame(successor.id);
    },
  };
}
