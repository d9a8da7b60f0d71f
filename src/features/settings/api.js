import { apiClient } from '../../api/client';

/** Resolves to the updated workspace. */
export function renameWorkspace(name) {
  return apiClient.patch('/workspace', { name });
}
