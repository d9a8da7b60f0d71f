import { apiClient } from '../../api/client';

/** @returns {Promise<{social: object, shop: object, consoleUrl: string}>} */
export function fetchConnections(signal) {
  return apiClient.get('/connections', { signal });
}
