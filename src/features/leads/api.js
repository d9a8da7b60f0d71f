import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']['LeadPage']} LeadPage */

/** @returns {Promise<LeadPage>} */
export function fetchLeads(params, signal) {
  return apiClient.get('/leads', { params, signal });
}

/**
 * `stageChangedAt` optionally maps lead IDs to the times to restore; the default is now.
 *
 * @returns {Promise<LeadPage>}
 */
export function moveLeads({ leadIds, stageId, stageChangedAt }) {
  return apiClient.patch('/leads', { leadIds, stageId, stageChangedAt });
}

/** Resolves to a page of `{name, contactCount}` that contain `query`, the most used first. */
export function fetchTags(query, signal) {
  return apiClient.get('/tags', { params: { query }, signal });
}
