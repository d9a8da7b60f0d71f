import { apiClient, createBearerHeaders, getApiUrl } from '../../api/client';
import { useSessionStore } from '../../stores/session';

/** @typedef {import('./document/format').Story} Story */

const UPLOAD_TIMEOUT_MS = 120_000;
/** Longer than the server's 90 s limit on the model, so that its error arrives first. */
const AI_TIMEOUT_MS = 100_000;
/** A row holds a whole document of up to 1 MB. */
const PAGE_SIZE = 20;

/** @returns {Promise<{items: Story[], nextCursor: ?string, revision: number, removedIds: string[]}>} */
export function fetchStories({ cursor, since }, signal) {
  return apiClient.get('/stories', { params: { cursor, since, limit: PAGE_SIZE }, signal });
}

/** @returns {Promise<Story>} */
export function fetchStory(storyId, signal) {
  return apiClient.get(`/stories/${storyId}`, { signal });
}

/** @returns {Promise<Story & {missingMediaKeys: string[]}>} */
export function putStory({ id, title, version, schemaVersion, frames }, write, signal) {
  return apiClient.put(
    `/stories/${id}`,
    { title, version, schemaVersion, frames, writeId: write.id, writeSequence: write.sequence },
    { signal },
  );
}

export function deleteStory({ id, version }, write, signal) {
  return apiClient.delete(`/stories/${id}`, { params: { version, writeId: write.id }, signal });
}

export function putExports(storyId, mediaKeys, signal) {
  return apiClient.put(`/stories/${storyId}/exports`, { mediaKeys }, { signal });
}

export function uploadMedia({ key, file }, signal) {
  const form = new FormData();
  form.append('key', key);
  form.append('file', file);
  return apiClient.post('/media', form, {
    // Without this header, axios sends the form as URL-encoded on Android.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

/** Describes a download that runs natively, so the bytes never enter JavaScript. */
export function createMediaRequest(mediaKey) {
  return {
    url: `${getApiUrl()}/media/${mediaKey}`,
    headers: createBearerHeaders(useSessionStore.getState().token),
  };
}

/**
 * @returns {Promise<{frames: {photoKey: string, headline: string, body: string,
 *   callToAction: string, textPosition: 'top' | 'center' | 'bottom'}[]}>}
 */
export function requestStoryFrames({ photoKeys, prompt }, signal) {
  return apiClient.post(
    '/ai/story-frames',
    { photoKeys, prompt },
    { timeout: AI_TIMEOUT_MS, signal },
  );
}
