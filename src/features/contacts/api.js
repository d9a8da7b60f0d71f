import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ContactPage']>} */
export function searchContacts(params, signal) {
  return apiClient.get('/contacts', { params, signal });
}

/** @returns {Promise<Schemas['ContactResponse']>} */
export function fetchContact(contactId, signal) {
  return apiClient.get(`/contacts/${contactId}`, { signal });
}

/** @returns {Promise<Schemas['ContactResponse']>} */
export function updateContact(contactId, changes) {
  return apiClient.patch(`/contacts/${contactId}`, changes);
}

/** @returns {Promise<Schemas['ContactResponse']>} The remaining contact. */
export function mergeContact(contactId, email) {
  return apiClient.post(`/contacts/${contactId}/merge`, { email });
}

export function deleteContact(contactId) {
  return apiClient.delete(`/contacts/${contactId}`);
}

/** @returns {Promise<Schemas['TimelinePage']>} */
export function fetchTimeline(contactId, params, signal) {
  return apiClient.get(`/contacts/${contactId}/timeline`, { params, signal });
}

/** @returns {Promise<Schemas['ContactResponse']>} */
export function addTag(contactId, name) {
  return apiClient.post(`/contacts/${contactId}/tags`, { name });
}

/** @returns {Promise<Schemas['ContactResponse']>} */
export function removeTag(contactId, name) {
  return apiClient.delete(`/contacts/${contactId}/tags`, { params: { name } });
}

/** @returns {Promise<Schemas['NotePage']>} */
export function fetchNotes(contactId, params, signal) {
  return apiClient.get(`/contacts/${contactId}/notes`, { params, signal });
}

/** @returns {Promise<Schemas['NoteResponse']>} */
export function createNote(contactId, { id, body }) {
  return apiClient.post(`/contacts/${contactId}/notes`, { id, body });
}

/** @returns {Promise<Schemas['NoteResponse']>} */
export function updateNote(contactId, { id, body }) {
  return apiClient.patch(`/contacts/${contactId}/notes/${id}`, { body });
}

export function deleteNote(contactId, noteId) {
  return apiClient.delete(`/contacts/${contactId}/notes/${noteId}`);
}
