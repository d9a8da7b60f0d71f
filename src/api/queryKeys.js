import { useSessionStore } from '../stores/session';

/**
 * Returns a query key scoped to the current workspace. Each feature builds its
 * keys from this in its own `hooks.js`, with the entity name as the first part.
 */
export function createQueryKey(...parts) {
  return [useSessionStore.getState().workspace?.id, ...parts];
}
