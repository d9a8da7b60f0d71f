import { apiClient } from '../../api/client';

/** @returns {Promise<import('../../api/schema').components['schemas']['IncomeResponse']>} */
export function fetchIncome(period, signal) {
  return apiClient.get('/income', { params: { period }, signal });
}

/** @returns {Promise<import('../../api/schema').components['schemas']['AttributionResponse']>} */
export function fetchAttribution(period, signal) {
  return apiClient.get('/income/attribution', { params: { period }, signal });
}

/** @returns {Promise<import('../../api/schema').components['schemas']['OrderPage']>} */
export function fetchOrders(params, signal) {
  return apiClient.get('/orders', { params, signal });
}
