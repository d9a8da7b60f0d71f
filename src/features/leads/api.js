import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']['LeadPage']} LeadPage */

/** @returns {Promise<LeadPage>} */
export function fetchLeads(params, signal) {
  return apiClient.get('/leads', { params, signal });
}

/** @returns {Promise<LeadPage>} */
export function moveLeads(leadIds, stageId) {
  return apiClient.patch('/leads', { leadIds, stageId });
}
