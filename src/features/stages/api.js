import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']['StageResponse']} Stage */

/** @returns {Promise<{items: Stage[]}>} Each `leadCount` follows `filter`: `{source?, tag?}`. */
export function fetchStages(filter, signal) {
  return apiClient.get('/stages', { params: filter, signal });
}

/** @returns {Promise<Stage>} */
export function createStage(name) {
  return apiClient.post('/stages', { name });
}

/** @returns {Promise<Stage>} */
export function renameStage(stageId, name) {
  return apiClient.patch(`/stages/${stageId}`, { name });
}

export function reorderStages(stageIds) {
  return apiClient.put('/stages/order', { stageIds });
}

export function deleteStage(stageId, moveToStageId) {
  return apiClient.delete(`/stages/${stageId}`, { params: { moveToStageId } });
}
