import { apiClient, createBearerHeaders } from '../../api/client';

/** @returns {Promise<{challengeToken: string}>} */
export function submitPassword({ email, password }) {
  return apiClient.post('/auth/password', { email, password });
}

/** Resolves to WebAuthn request options. */
export function fetchPasskeyOptions(challengeToken) {
  return apiClient.post('/auth/passkey/options', undefined, {
    headers: createBearerHeaders(challengeToken),
  });
}

/** @returns {Promise<{token: string, user: object, workspace: object}>} */
export function verifyPasskey(challengeToken, credential) {
  return apiClient.post(
    '/auth/passkey/verify',
    { credential },
    { headers: createBearerHeaders(challengeToken) },
  );
}

export function revokeSession(token) {
  return apiClient.post('/auth/sign-out', undefined, {
    headers: createBearerHeaders(token),
  });
}

/** @returns {Promise<{user: object, workspace: object}>} */
export function fetchProfile(signal) {
  return apiClient.get('/me', { signal });
}
