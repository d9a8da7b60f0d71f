import { useState } from 'react';

import { useAbortableTask } from '../editor/useAbortableTask';
import { useWriteFrames } from '../mediaHooks';
import { layoutWrittenFrames } from './layoutFrames';

/** Passes the laid-out frames to `onWritten`, unless the request was cancelled first. */
export function useFrameWriter(onWritten) {
  const requestFrames = useWriteFrames();
  const task = useAbortableTask();
  const [state, setState] = useState({ isWriting: false, error: null });

  async function writeFrames({ photos, prompt }) {
    const signal = task.start();
    setState({ isWriting: true, error: null });
    try {
      const writtenFrames = await requestFrames({ photos, prompt, signal });
      if (!signal.aborted) {
        onWritten(layoutWrittenFrames(writtenFrames, photos));
        setState({ isWriting: false, error: null });
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({ isWriting: false, error });
      }
    }
  }

  function cancel() {
    task.abort();
    setState({ isWriting: false, error: null });
  }

  return { ...state, writeFrames, cancel };
}
