import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createQueryKey } from '../../../api/queryKeys';
import { compareNewestFirst } from '../../../realtime/listRows';
import { useLiveList } from '../../../realtime/useLiveList';
import { fetchMessages } from '../api';
import { useReplyStore } from '../ReplyStoreProvider';

export const createMessagesKey = (conversationId) => createQueryKey('messages', conversationId);

/**
 * Returns the live list of a conversation's messages, newest first, and `outboxMessages`: those
 * submitted on this device that the list does not include yet.
 */
export function useMessages(conversationId) {
  const list = useLiveList({
    queryKey: createMessagesKey(conversationId),
    fetchPage: (params, signal) => fetchMessages(conversationId, params, signal),
    events: ['message.in', 'message.out', 'message.updated'],
    matches: (message) => message.conversationId === conversationId,
    compare: compareNewestFirst('sentAt'),
  });
  const removeFromOutbox = useReplyStore((state) => state.removeFromOutbox);
  const outbox = useReplyStore(
    useShallow((state) =>
      state.outbox.filter((message) => message.conversationId === conversationId),
    ),
  );
  const listedIds = useMemo(() => new Set(list.data?.map(({ id }) => id)), [list.data]);
  const outboxMessages = useMemo(
    () => outbox.filter(({ id }) => !listedIds.has(id)),
    [outbox, listedIds],
  );

  useEffect(() => {
    if (outboxMessages.length < outbox.length) {
      removeFromOutbox(({ id }) => listedIds.has(id));
    }
  }, [outbox, outboxMessages, listedIds, removeFromOutbox]);

  return { ...list, outboxMessages };
}
