import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '../../api/connectivity';
import { createStory } from './document/factories';
import { useStoriesState, useStoryLibrary } from './storyLibraryContext';
import { hasUnsyncedData, sortByLastEdit } from './sync/records';
import { getSyncStatus } from './syncStatus';
import { appendTitleSuffix } from './titles';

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
