import { apiClient } from '../../api/client';

const TOP_POST_COUNT = 20;

/** @returns {Promise<import('../../api/schema').components['schemas']['AudienceResponse']>} */
export function fetchAudience(signal) {
  return apiClient.get('/audience', { signal });
}

/** @returns {Promise<import('../../api/schema').components['schemas']['PostPage']['items']>} */
export async function fetchTopPosts(sort, signal) {
  const page = await apiClient.get('/posts', { params: { sort, limit: TOP_POST_COUNT }, signal });
  return page.items;
}
