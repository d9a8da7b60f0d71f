import { useMutation } from '@tanstack/react-query';

import { updateProfile, useUser } from '../../stores/session';
import { signOut } from '../auth/hooks';
import { useClearStories } from '../stories/hooks';
import { renameWorkspace } from './api';

export function useRenameWorkspace() {
  const user = useUser();

  return useMutation({
    mutationFn: (name) => renameWorkspace(name),
    onSuccess: (workspace) => updateProfile({ user, workspace }),
  });
}

/** Removes the user's stories and other data from the device and ends the session. */
export function useSignOut() {
  const clearStories = useClearStories();

  return useMutation({ mutationFn: () => clearStories().finally(signOut) });
}
