import axios from 'axios';

import { expireSession, useSessionStore } from '../stores/session';
import { convertAxiosError } from './ApiError';
import { recordServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with the response body and rejects with an `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

export function getApiUrl() {
  return apiClient.defaults.baseURL;
}

export function createBearerHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

function readServerTime(response) {
  const serverTime = response?.headers['x-server-time'];
  if (serverTime) {
    recordServerTime(Number(serverTime));
  }
}

apiClient.interceptors.request.use(
  (config) => {
    config.sentAt = Date.now();
    const { token } = useSessionStore.getState();
    if (token && !config.headers.has('Authorization')) {
      config.headers.set(createBearerHeaders(token));
      config.sessionToken = token;
    }
    return config;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    readServerTime(response);
    return response.data;
  },
  (axiosError) => {
    readServerTime(axiosError.response);
    const error = convertAxiosError(axiosError);
    if (error.code === 'session_expired') {
      expireSession(axiosError.config.sessionToken);
    }
    throw error;
  },
);
