import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { getServerNow, useNow } from '../../../api/serverClock';
import { useServices } from '../../../app/services';
import { showToast } from '../../../design-system';
import { useOptimisticMutation } from '../../../realtime/useOptimisticMutation';
import { useUser } from '../../../stores/session';
import { useSocialStatus } from '../../connections/hooks';
import { createMessage, retryMessage } from '../api';
import { UNDELIVERED_REASON } from '../replyStore';
import { useReplyStore } from '../ReplyStoreProvider';
import { isReplyWindowOpen } from '../replyWindow';
import { createMessagesKey } from './messages';

const FAILURE_REASONS = {
  window_closed: 'Window closed',
  automation_running: 'An automation is running',
  not_retryable: 'The automation no longer needs this message',
  not_connected: "Instagram isn't connected",
  token_expired: 'Reconnect Instagram on the web',
  network_error: UNDELIVERED_REASON,
  timeout: UNDELIVERED_REASON,
  server_error: 'Something went wrong',
};

function createLocalMessage(conversationId, text, author) {
  return {
    id: uuid.v4(),
    conversationId,
    direction: 'out',
    automated: false,
    text: text.trim(),
    attachments: [],
    authorId: author.id,
    authorName: author.name,
    isLocal: true,
  };
}

function predictEvents({ conversation, message, stopAutomation }) {
  const events = message.isLocal ? [] : [{ name: 'message.out', item: message }];
  if (message.automated) {
    return events;
  }
  const item = {
    ...conversation,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreplied: false,
    awaitingReply: false,
    automationState: stopAutomation ? 'stopped' : conversation.automationState,
  };
  return [...events, { name: 'conversation.updated', item }];
}

/**
 * Sends and retries the messages of `conversation`. While an automation is running, a manual
 * message waits for `confirmStop()` or `cancelStop()`, and `isStopPromptOpen` is true.
 */
export function useReplies(conversation) {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const user = useUser();
  const isOnline = useIsOnline();
  const socialStatus = useSocialStatus();
  const isWindowOpen = isReplyWindowOpen(conversation.lastInboundAt, useNow());
  const setDraft = useReplyStore((state) => state.setDraft);
  const putInOutbox = useReplyStore((state) => state.putInOutbox);
  const [promptedMessage, setPromptedMessage] = useState(null);

  const { mutate } = useOptimisticMutation({
    mutationFn: ({ message, stopAutomation }) =>
      message.isLocal
        ? createMessage(message, stopAutomation)
        : retryMessage(message.id, stopAutomation),
    getEvents: predictEvents,
    // Keeps consecutive replies in order.
    scope: { id: `replies.${conversation.id}` },
    onSuccess: (storedMessage) => putInOutbox(storedMessage),
    onError: (error, { message }) => {
      const failureReason = getErrorMessage(error, FAILURE_REASONS);
      const failedMessage = { ...message, status: 'failed', failureReason };
      haptics.playError();
      if (message.isLocal) {
        putInOutbox(failedMessage);
      }
      if (error.code === 'automation_running') {
        setPromptedMessage(failedMessage);
      } else if (!message.isLocal) {
        showToast({ tone: 'danger', position: 'top', message: failureReason });
      }
    },
    onSettled: () => {
      // Also after an error: the server stores a refused message, and a timeout can follow a write.
      queryClient.invalidateQueries({ queryKey: createMessagesKey(conversation.id) });
    },
  });

  function submitMessage(unsentMessage, stopAutomation) {
    const message = {
      ...unsentMessage,
      sentAt: getServerNow().toISOString(),
      status: 'sending',
      failureReason: null,
    };
    if (message.isLocal) {
      putInOutbox(message);
    }
    const isRetry = unsentMessage.status === 'failed';
    if (!isRetry) {
      setDraft(conversation.id, '');
    }
    haptics.playSelection();
    mutate({ conversation, message, stopAutomation });
  }

  function submitOrPrompt(message) {
    if (conversation.automationState === 'running' && !message.automated) {
      setPromptedMessage(message);
    } else {
      submitMessage(message, false);
    }
  }

  return {
    isWindowOpen,
    canSend: isOnline && isWindowOpen && socialStatus === 'connected',
    sendDraft: (text) => submitOrPrompt(createLocalMessage(conversation.id, text, user)),
    retryMessage: submitOrPrompt,
    isStopPromptOpen: promptedMessage !== null,
    cancelStop: () => setPromptedMessage(null),
    confirmStop() {
      setPromptedMessage(null);
      submitMessage(promptedMessage, true);
    },
  };
}
