import { useEffect, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { releaseCapture } from 'react-native-view-shot';

import { useServices } from '../../../app/services';
import { PhotoAccessDeniedError } from '../../../utils/PhotoAccessDeniedError';
import { useAbortableTask } from '../editor/useAbortableTask';
import { useLoadPhotos, useQueueExports } from '../mediaHooks';

const IDLE_STATE = { status: 'idle' };

/**
 * Renders frames as PNGs and saves or shares them. `state.status` is one of
 * idle, rendering, saving, saved, sharingNotConfigured, appMissing, accessDenied,
 * photosMissing and failed. Pass `captureRequest` to an `ExportStage`.
 */
export function useStoryExport(story) {
  const { photoLibrary, storySharing } = useServices();
  const loadPhotos = useLoadPhotos();
  const queueExports = useQueueExports();
  const task = useAbortableTask();
  const [state, setState] = useState(IDLE_STATE);
  const [captureRequest, setCaptureRequest] = useState(null);

  // A sync conflict during the export gives the open story a new ID.
  const storyIdRef = useRef(story.id);
  useEffect(() => {
    storyIdRef.current = story.id;
  }, [story.id]);

  function captureFrame(frame) {
    return new Promise((resolve, reject) =>
      setCaptureRequest({ id: uuid.v4(), frame, resolve, reject }),
    );
  }

  /** Renders `frames`, then calls `deliver(uris, updateState)`; `updateState` throws after a cancel. */
  async function runExport(frames, deliver) {
    const signal = task.start();
    const uris = [];
    let failureStatus = 'photosMissing';
    const updateState = (change) => {
      if (signal.aborted) {
        throw new Error('The export was cancelled');
      }
      setState((current) => ({ ...current, ...change }));
    };

    try {
      setState({ status: 'rendering', frameCount: frames.length, renderedCount: 0, savedCount: 0 });
      await loadPhotos(frames);
      failureStatus = 'failed';
      for (const frame of frames) {
        updateState({ renderedCount: uris.length });
        uris.push(await captureFrame(frame));
      }
      updateState({ renderedCount: uris.length });
      await deliver(uris, updateState);
    } catch (error) {
      if (!signal.aborted) {
        updateState({
          status: error instanceof PhotoAccessDeniedError ? 'accessDenied' : failureStatus,
        });
      }
    } finally {
      uris.forEach((uri) => releaseCapture(uri));
      if (!signal.aborted) {
        setCaptureRequest(null);
      }
    }
  }

  /** Saves one at a time, because the photo library orders by the time of saving. */
  async function saveToPhotos(uris, updateState) {
    updateState({ status: 'saving' });
    for (const [index, uri] of uris.entries()) {
      await photoLibrary.savePhoto(uri);
      updateState({ savedCount: index + 1 });
    }
    updateState({ status: 'saved' });
  }

  return {
    state,
    captureRequest,

    exportStory: () =>
      runExport(story.frames, async (uris, updateState) => {
        await queueExports(storyIdRef.current, uris);
        await saveToPhotos(uris, updateState);
      }),

    saveFrame: (frame) => runExport([frame], saveToPhotos),

    async shareFrame(frame, onShared) {
      if (!storySharing.isConfigured) {
        setState({ status: 'sharingNotConfigured' });
        return;
      }
      const signal = task.start();
      const isAppInstalled = await storySharing.isAppInstalled().catch(() => false);
      if (signal.aborted) {
        return;
      }
      if (!isAppInstalled) {
        setState({ status: 'appMissing' });
        return;
      }
      await runExport([frame], async ([uri], updateState) => {
        await storySharing.shareFrame(uri);
        updateState(IDLE_STATE);
        onShared();
      });
    },

    /** Cancels the export in progress and clears the last result. */
    reset() {
      task.abort();
      setCaptureRequest(null);
      setState(IDLE_STATE);
    },
  };
}
