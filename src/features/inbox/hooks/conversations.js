import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { createQueryKey } from '../../../api/queryKeys';
import { getServerNow, useNow } from '../../../api/serverClock';
import { useServices } from '../../../app/services';
import { showToast } from '../../../design-system';
import { EMBEDDED_CONTACT } from '../../../realtime/embeddedContact';
import { useLiveList } from '../../../realtime/useLiveList';
import { mergeEventIntoRow, useLiveRow } from '../../../realtime/useLiveRow';
import { useOptimisticMutation } from '../../../realtime/useOptimisticMutation';
import { getContactDisplayName } from '../../../utils/names';
import {
  fetchAwaitingReplySummary,
  fetchConversation,
  fetchConversations,
  updateConversation,
} from '../api';
import { CONVERSATION_FILTERS } from '../conversationFilters';

const MIN_SUMMARY_REFETCH_INTERVAL_MS = 5_000;

/** `filterName` is a key of `CONVERSATION_FILTERS`. */
export function useConversations(filterName) {
  const { params: filterParams, matches, compare } = CONVERSATION_FILTERS[filterName];
  const now = useNow();
  const list = useLiveList({
    queryKey: createQueryKey('conversations', filterName),
    fetchPage: (params, signal) => fetchConversations({ ...filterParams, ...params }, signal),
    events: ['conversation.updated'],
    matches: (conversation) => matches(conversation, getServerNow()),
    compare,
    embedded: [EMBEDDED_CONTACT],
    subscribed: useIsFocused(),
  });
  // A row stops awaiting a reply when its window closes, which causes no event.
  const data = useMemo(
    () => list.data?.filter((conversation) => matches(conversation, now)),
    [list.data, matches, now],
  );

  return { ...list, data };
}

export function useAwaitingReplyCount() {
  const { data } = useQuery({
    queryKey: createQueryKey('awaitingReplySummary'),
    queryFn: ({ signal }) => fetchAwaitingReplySummary(signal),
    meta: { invalidateOn: ['conversation.updated'] },
    refetchInterval: ({ state }) =>
      Boolean(state.data?.nextWindowClosesAt) &&
      Math.max(
        Date.parse(state.data.nextWindowClosesAt) - getServerNow(),
        MIN_SUMMARY_REFETCH_INTERVAL_MS,
      ),
  });
  return data?.count ?? 0;
}

/** Returns the other conversation awaiting a reply whose window closes first, if any. */
export function useNextAwaitingConversation(currentConversationId) {
  return useConversations('awaitingReply').data?.find(({ id }) => id !== currentConversationId);
}

/** Uses the row of a cached inbox list until the request completes. */
export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  const findListedRow = useCallback(() => {
    const row = queryClient
      .getQueriesData({ queryKey: createQueryKey('conversations') })
      .flatMap(([, list]) => list?.value ?? [])
      .find(({ id }) => id === conversationId);
    return row && { value: row };
  }, [queryClient, conversationId]);

  return useLiveRow({
    queryKey: createQueryKey('conversation', conversationId),
    fetchRow: (signal) => fetchConversation(conversationId, signal),
    placeholderData: findListedRow,
    on: {
      'conversation.updated': mergeEventIntoRow,
      [EMBEDDED_CONTACT.event]: (row, { item }) =>
        item?.id === row.contactId ? EMBEDDED_CONTACT.merge(row, item) : row,
    },
  });
}

/** Returns stable functions that change a conversation optimistically. */
export function useConversationActions() {
  const { haptics } = useServices();
  const { mutate } = useOptimisticMutation({
    mutationFn: ({ conversation, changes }) => updateConversation(conversation.id, changes),
    getEvents: ({ conversation, changes }) => [
      { name: 'conversation.updated', item: { ...conversation, ...changes } },
    ],
    // Keeps a change and its Undo in order.
    scope: { id: 'conversations' },
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });

  return useMemo(() => {
    function applyChanges(conversation, changes) {
      haptics.playImpact();
      mutate({ conversation, changes });
    }

    function createUndoAction(conversation, changes) {
      return { label: 'Undo', onPress: () => applyChanges(conversation, changes) };
    }

    return {
      toggleArchived(conversation) {
        const { archived, contact } = conversation;
        applyChanges(conversation, { archived: !archived });
        showToast({
          message: `${getContactDisplayName(contact)} ${archived ? 'moved to Open' : 'archived'}`,
          action: createUndoAction(conversation, { archived }),
        });
      },
      markNoReplyNeeded(conversation) {
        applyChanges(conversation, { awaitingReply: false });
        showToast({
          message: 'Removed from Awaiting reply',
          position: 'top',
          action: createUndoAction(conversation, { awaitingReply: true }),
        });
      },
      stopAutomation: (conversation) => applyChanges(conversation, { automationState: 'stopped' }),
    };
  }, [haptics, mutate]);
}
