import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createUserStorage, getUserStorageKey } from '../../stores/userStorage';

export const UNDELIVERED_REASON = "Couldn't reach Leadlight";

/** A request does not outlive the process, so a restored message is failed until it is retried. */
function selectPersistedState({ drafts, outbox }) {
  return {
    drafts,
    outbox: outbox
      .filter((message) => message.isLocal)
      .map((message) => ({
        ...message,
        status: 'failed',
        failureReason: message.failureReason ?? UNDELIVERED_REASON,
      })),
  };
}

/**
 * Creates the device store of one user's unsent text. `drafts` maps a conversation ID to its
 * composer text. `outbox` holds each submitted message until the server's message list includes it;
 * `isLocal` marks those that the server has not acknowledged.
 */
export function createReplyStore(userId) {
  const createState = (set) => ({
    drafts: {},
    outbox: [],

    setDraft: (conversationId, text) =>
      set((state) => {
        const drafts = { ...state.drafts, [conversationId]: text };
        if (text === '') {
          delete drafts[conversationId];
        }
        return { drafts };
      }),

    putInOutbox: (message) =>
      set(({ outbox }) => ({ outbox: [...outbox.filter(({ id }) => id !== message.id), message] })),

    removeFromOutbox: (shouldRemove) =>
      set(({ outbox }) => ({ outbox: outbox.filter((message) => !shouldRemove(message)) })),
  });

  return createStore(
    persist(createState, {
      name: getUserStorageKey(userId, 'replies'),
      version: 1,
      storage: createJSONStorage(() => createUserStorage(userId)),
      partialize: selectPersistedState,
    }),
  );
}
