import { apiClient } from '../../api/client';

/** @returns {Promise<import('../../api/schema').components['schemas']['HomeResponse']>} */
export function fetchHome(signal) {
  return apiClient.get('/home', { signal });
}
