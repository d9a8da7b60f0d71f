import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { updateProfile, useSessionStore } from '../../src/stores/session';
import { getUserStorageKey } from '../../src/stores/userStorage';
import {
  buildUser,
  buildWorkspace,
  createErrorResponse,
  createNetworkError,
  emitRawEvent,
  mockRoute,
  setIsOnline,
  USER_ID,
} from '../support';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';

const findStoriesTab = () => screen.findByRole('tab', { name: 'Stories' });

test('restores the session while the server is unreachable', async () => {
  mockRoute('GET /me', createNetworkError);

  await renderApp();

  expect(await findStoriesTab()).toBeOnTheScreen();
});

test('updates the restored profile from the server', async () => {
  mockRoute('GET /me', { user: buildUser(), workspace: buildWorkspace({ name: 'Renamed' }) });

  await renderApp();

  await waitFor(() => expect(useSessionStore.getState().workspace.name).toBe('Renamed'));
});

test('does not rewrite the keychain when only the profile changes', async () => {
  const { services } = await renderApp();
  const setToken = jest.spyOn(services.tokenStorage, 'setToken');

  await act(async () => updateProfile({ user: buildUser(), workspace: buildWorkspace() }));

  expect(setToken).not.toHaveBeenCalled();
});

test('ignores a keychain token left by an earlier install', async () => {
  const services = createFakeServices();
  await services.tokenStorage.setToken('leftover-token');

  await renderApp({ isSignedIn: false, services });

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows one Offline banner', async () => {
  await renderApp();
  await findStoriesTab();

  await setIsOnline(false);

  expect(screen.getAllByText('Offline')).toHaveLength(1);
});

test('returns to Sign-in with a notice and the email when the session has expired', async () => {
  mockRoute('GET /me', createErrorResponse(401, 'session_expired'));

  const { services } = await renderApp();

  expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test("keeps the user's drafts but not the query cache when the session is revoked", async () => {
  const draftKey = getUserStorageKey(USER_ID, 'drafts');
  const cacheKey = getUserStorageKey(USER_ID, 'queryCache');
  await AsyncStorage.setItem(draftKey, 'Hi Nora');
  await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).not.toBeNull());

  await emitRawEvent('session.revoked');

  expect(await AsyncStorage.getItem(draftKey)).toBe('Hi Nora');
  expect(await AsyncStorage.getItem(cacheKey)).toBeNull();
});
