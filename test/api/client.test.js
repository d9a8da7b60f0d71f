import { AxiosError } from 'axios';
import { HttpResponse } from 'msw';

import { convertAxiosError } from '../../src/api/ApiError';
import { apiClient } from '../../src/api/client';
import { getServerNow } from '../../src/api/serverClock';
import { startSession, useSessionStore } from '../../src/stores/session';
import {
  buildUser,
  buildWorkspace,
  createErrorResponse,
  createNetworkError,
  mockRoute,
} from '../support';

function signIn(token) {
  startSession({ token, user: buildUser(), workspace: buildWorkspace() });
}

beforeEach(() => signIn('first-token'));

test('sends the session token and resolves with the body', async () => {
  const requests = mockRoute('GET /home', { newLeadCount: 3 });

  expect(await apiClient.get('/home')).toEqual({ newLeadCount: 3 });
  expect(requests[0].headers.authorization).toBe('Bearer first-token');
});

test.each([
  [
    createErrorResponse(422, 'validation_failed', { name: 'Too long' }),
    { code: 'validation_failed', status: 422, fields: { name: 'Too long' } },
  ],
  [HttpResponse.html('Bad gateway', { status: 502 }), { code: 'server_error', fields: {} }],
  [createNetworkError, { code: 'network_error', status: null }],
])('converts failure %# to an ApiError', async (response, expectedError) => {
  mockRoute('GET /home', response);

  await expect(apiClient.get('/home')).rejects.toMatchObject(expectedError);
});

test('converts an axios timeout to the code timeout', () => {
  const axiosError = new AxiosError('timeout of 15000ms exceeded', AxiosError.ECONNABORTED);

  expect(convertAxiosError(axiosError).code).toBe('timeout');
});

test('converts a network error after 15 s to the code timeout', async () => {
  mockRoute('GET /home', createNetworkError);

  const request = apiClient.get('/home');
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
  dateNow.mockRestore();
});

test('expires the session on session_expired', async () => {
  mockRoute('GET /home', createErrorResponse(401, 'session_expired'));

  await expect(apiClient.get('/home')).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ status: 'expired', token: null });
});

test("keeps a new session when an earlier session's request is rejected", async () => {
  mockRoute('GET /home', createErrorResponse(401, 'session_expired'));

  const request = apiClient.get('/home');
  signIn('second-token');
  await expect(request).rejects.toThrow();

  expect(useSessionStore.getState().status).toBe('signedIn');
});

test("adopts the server's clock", async () => {
  const headers = { 'X-Server-Time': String(Date.parse('2040-05-05T12:00:00Z')) };
  mockRoute('GET /home', HttpResponse.json({}, { headers }));

  await apiClient.get('/home');

  expect(getServerNow().toISOString()).toMatch(/^2040-05-05T12/);
});
