import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '../../api/connectivity';
import { useServices } from '../../app/services';
import { requestStoryFrames } from './api';
import { createStory } from './document/factories';
import { listMediaKeys } from './document/queries';
import { useStoryLibrary } from './storyLibraryContext';
import { hasUnsyncedData, sortByLastEdit } from './sync/records';
import { getSyncStatus } from './syncStatus';
import { appendTitleSuffix } from './titles';

function useStoriesState(selector) {
  return useStore(useStoryLibrary().store.state, selector);
}

function selectLocalIds({ records }) {
  return sortByLastEdit(Object.values(records)).map((record) => record.localId);
}

/** `localIds` are in order of last edit, newest first. */
export function useStoryList() {
  const library = useStoryLibrary();
  const localIds = useStoriesState(useShallow(selectLocalIds));
  const status = useStoriesState(
    useShallow(({ isLoaded, hasLoadFailed, hasPullFailed, failedLocalIds, revision }) => ({
      isLoaded,
      hasLoadFailed,
      hasPullFailed,
      hasSyncFailed: hasPullFailed || failedLocalIds.length > 0,
      hasPulled: revision !== null,
    })),
  );
  const { mutateAsync, isPending } = useMutation({ mutationFn: () => library.refresh() });
  return { localIds, ...status, refresh: () => mutateAsync(), isRefreshing: isPending };
}

/** `story` is null once it has been deleted, here or on another device. */
export function useLocalStory(localId) {
  const library = useStoryLibrary();
  const isOnline = useIsOnline();
  const record = useStoriesState(({ records }) => records[localId]);
  const syncStatus = useStoriesState((state) => getSyncStatus(state, localId, isOnline));
  const actions = useMemo(
    () => ({
      saveFrames: (frames) => library.editStory(localId, { frames }),
      rename: (title) => library.editStory(localId, { title }),
      remove: () => library.deleteStory(localId),
    }),
    [library, localId],
  );
  return {
    story: record && !record.isDeleted ? record.story : null,
    syncStatus,
    remoteUpdateCount: record?.remoteUpdateCount ?? 0,
    ...actions,
  };
}

/** Opens a story for editing, and stays on the local copy after a conflict. */
export function useStory(storyId) {
  const { store } = useStoryLibrary();
  const isLoaded = useStoriesState((state) => state.isLoaded);
  const localId = useMemo(
    () => (isLoaded ? store.findRecord(storyId)?.localId : undefined),
    [store, storyId, isLoaded],
  );
  return { ...useLocalStory(localId), isLoading: !isLoaded };
}

/** Returns a function that adds a story with one empty frame and returns its ID. */
export function useCreateStory() {
  const library = useStoryLibrary();
  return () => {
    const story = createStory();
    library.addStory(story);
    return story.id;
  };
}

export function useDuplicateStory() {
  const library = useStoryLibrary();
  return ({ title, frames }) =>
    library.addStory({ ...createStory({ title: appendTitleSuffix(title, ' (copy)') }), frames });
}

export function useUnsyncedStoryCount() {
  return useStoriesState(({ records }) => Object.values(records).filter(hasUnsyncedData).length);
}

/** Returns a function that stops syncing and erases the user's stories from the device. */
export function useClearStories() {
  const library = useStoryLibrary();
  return () => library.clear();
}

/** Returns `pickPhotos({limit})`, which resolves with `[{mediaKey, aspectRatio}]`. */
export function usePickPhotos() {
  const { media } = useStoryLibrary();
  const { photoPicker } = useServices();
  return useCallback(
    async ({ limit }) => {
      const importedPhotos = [];
      // One at a time, because a decoded 48 MP photo takes about 200 MB.
      for (const photo of await photoPicker.pickPhotos({ limit })) {
        importedPhotos.push(await media.importPhoto(photo));
      }
      return importedPhotos;
    },
    [media, photoPicker],
  );
}

/** A failed download is retried when the connection returns and after each pull. */
export function usePhotoSource(mediaKey) {
  const { media } = useStoryLibrary();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState(null);
  const uri = media.getLoadedUri(mediaKey);
  const pullCount = useStoriesState((state) => (uri ? 0 : state.pullCount));

  useEffect(() => {
    if (uri) {
      return undefined;
    }
    let isCurrent = true;
    const reportOutcome = (isError) => isCurrent && setOutcome({ mediaKey, isError });
    media.loadUri(mediaKey).then(
      () => reportOutcome(false),
      () => reportOutcome(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [media, mediaKey, uri, isOnline, pullCount]);

  const source = useMemo(() => (uri ? { uri } : null), [uri]);
  return { source, isError: !uri && outcome?.mediaKey === mediaKey && outcome.isError };
}

/** Returns a function that resolves once every photo of `frames` is on the device. */
export function useLoadPhotos() {
  const { media } = useStoryLibrary();
  return useCallback(
    (frames) => Promise.all(listMediaKeys(frames).map((mediaKey) => media.loadUri(mediaKey))),
    [media],
  );
}

/** Returns `queueExports(storyId, pngUris)`; the next sync replaces the story's exports. */
export function useQueueExports() {
  const library = useStoryLibrary();
  return useCallback((storyId, pngUris) => library.queueExports(storyId, pngUris), [library]);
}

/** Returns `writeFrames({photos, prompt, signal})`, which resolves with one frame per photo. */
export function useWriteFrames() {
  const { media } = useStoryLibrary();
  return useCallback(
    async ({ photos, prompt, signal }) => {
      const photoKeys = await Promise.all(
        photos.map((photo) => media.uploadAiPhoto(photo.mediaKey, signal)),
      );
      const { frames } = await requestStoryFrames({ photoKeys, prompt }, signal);
      return frames.map((frame, index) => ({ ...frame, photoKey: photos[index].mediaKey }));
    },
    [media],
  );
}
