import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import { useRealtimeEvent } from '../../realtime/useRealtimeEvent';
import { createReplyStore } from './replyStore';

const ReplyStoreContext = createContext(null);

/** Provides the drafts and outbox of `userId`, and erases those of a deleted conversation. */
export function ReplyStoreProvider({ userId, children }) {
  const [store] = useState(() => createReplyStore(userId));

  useRealtimeEvent('conversation.updated', ({ removedId }) => {
    if (removedId) {
      const { setDraft, removeFromOutbox } = store.getState();
      setDraft(removedId, '');
      removeFromOutbox((message) => message.conversationId === removedId);
    }
  });

  return <ReplyStoreContext value={store}>{children}</ReplyStoreContext>;
}

export function useReplyStore(selector) {
  return useStore(useContext(ReplyStoreContext), selector);
}
