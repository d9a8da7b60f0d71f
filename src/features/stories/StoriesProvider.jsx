import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../app/services';
import { showToast } from '../../design-system';
import { useRealtimeEvent, useRealtimeGap } from '../../realtime/useRealtimeEvent';
import { useUser, useWorkspace } from '../../stores/session';
import { StoryLibraryContext } from './storyLibraryContext';
import { StoryLibrary } from './sync/StoryLibrary';

function showConflictToast({ kind, title }) {
  const outcome = kind === 'edit' ? 'Both versions were kept.' : "It wasn't deleted.";
  showToast({ tone: 'info', message: `“${title}” changed on another device. ${outcome}` });
}

/** Loads and syncs the signed-in user's stories. Each sign-in mounts it anew. */
export function StoriesProvider({ children }) {
  const services = useServices();
  const userId = useUser().id;
  const workspaceId = useWorkspace().id;
  const [library] = useState(
    () => new StoryLibrary({ userId, workspaceId, services, onConflict: showConflictToast }),
  );

  useEffect(() => {
    const refresh = () => library.refresh();
    library.queue.start();
    refresh();
    const unsubscribeFromNetwork = onlineManager.subscribe(refresh);
    // Leaving the foreground also syncs, before the system suspends the debounce timer.
    const unsubscribeFromFocus = focusManager.subscribe(refresh);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      library.queue.stop();
    };
  }, [library]);

  useRealtimeEvent('story.updated', (event) => library.queue.handleRemoteEvent(event));
  useRealtimeGap(() => library.refresh());

  return <StoryLibraryContext value={library}>{children}</StoryLibraryContext>;
}
