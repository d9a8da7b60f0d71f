import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ConversationPage']>} */
export function fetchConversations(params, signal) {
  return apiClient.get('/conversations', { params, signal });
}

/** @returns {Promise<Schemas['AwaitingReplySummary']>} */
export function fetchAwaitingReplySummary(signal) {
  return apiClient.get('/conversations/awaiting-reply', { signal });
}

/** @returns {Promise<Schemas['ConversationResponse']>} */
export function fetchConversation(conversationId, signal) {
  return apiClient.get(`/conversations/${conversationId}`, { signal });
}

/** @param {Schemas['ConversationUpdate']} changes */
export function updateConversation(conversationId, changes) {
  return apiClient.patch(`/conversations/${conversationId}`, changes);
}

/** @returns {Promise<Schemas['MessagePage']>} */
export function fetchMessages(conversationId, params, signal) {
  return apiClient.get(`/conversations/${conversationId}/messages`, { params, signal });
}

/**
 * Idempotent by `id`, so a request with an unknown outcome can be repeated.
 * @returns {Promise<Schemas['MessageResponse']>}
 */
export function createMessage({ conversationId, id, text }, stopAutomation) {
  return apiClient.post(`/conversations/${conversationId}/messages`, { id, text, stopAutomation });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function retryMessage(messageId, stopAutomation) {
  return apiClient.post(`/messages/${messageId}/retry`, { stopAutomation });
}

/** @returns {Promise<Schemas['SavedReplyPage']>} */
export function fetchSavedReplies(params, signal) {
  return apiClient.get('/saved-replies', { params, signal });
}

export function createSavedReply({ id, title, text }) {
  return apiClient.post('/saved-replies', { id, title, text });
}

export function updateSavedReply({ id, title, text }) {
  return apiClient.patch(`/saved-replies/${id}`, { title, text });
}

export function deleteSavedReply(savedReplyId) {
  return apiClient.delete(`/saved-replies/${savedReplyId}`);
}
