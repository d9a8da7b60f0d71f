import { useMemo } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { createQueryKey } from '../../../api/queryKeys';
import { showToast } from '../../../design-system';
import { compareOldestFirst } from '../../../realtime/listRows';
import { useLiveList } from '../../../realtime/useLiveList';
import { useOptimisticMutation } from '../../../realtime/useOptimisticMutation';
import { createSavedReply, deleteSavedReply, fetchSavedReplies, updateSavedReply } from '../api';
import { substituteFirstName } from '../savedReplies';

/** The server's limit per workspace, so one page holds them all. */
export const MAX_SAVED_REPLY_COUNT = 100;

const EVENT_NAME = 'saved_reply.updated';

export function useSavedReplies() {
  return useLiveList({
    queryKey: createQueryKey('savedReplies'),
    fetchPage: (params, signal) =>
      fetchSavedReplies({ ...params, limit: MAX_SAVED_REPLY_COUNT }, signal),
    events: [EVENT_NAME],
    compare: compareOldestFirst('createdAt'),
  });
}

/** The saved replies with the first name of `contact` substituted. */
export function useSavedRepliesFor({ name }) {
  const list = useSavedReplies();
  const data = useMemo(
    () => list.data?.map((reply) => ({ ...reply, text: substituteFirstName(reply.text, name) })),
    [list.data, name],
  );
  return { ...list, data };
}

export function useSaveSavedReply() {
  return useOptimisticMutation({
    mutationFn: ({ isNew, ...savedReply }) =>
      isNew ? createSavedReply(savedReply) : updateSavedReply(savedReply),
    getEvents: ({ id, title, text, createdAt }) => [
      { name: EVENT_NAME, item: { id, title, text, createdAt } },
    ],
  });
}

export function useDeleteSavedReply() {
  return useOptimisticMutation({
    mutationFn: deleteSavedReply,
    getEvents: (savedReplyId) => [{ name: EVENT_NAME, removedId: savedReplyId }],
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });
}
