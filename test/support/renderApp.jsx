import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { PROFILE_STORAGE_KEY } from '../../src/stores/sessionStorage';
import { API_URL, createPendingResponse, mockRoute } from './api';
import { buildUser, buildWorkspace } from './builders';
import { createFakeServices } from './fakeServices';
import { SESSION_TOKEN } from './render';

jest.mock('socket.io-client', () => require('./fakeSocket'));

// The first tab and the tab bar request these as soon as the user is signed in.
beforeEach(() => {
  mockRoute('GET /home', createPendingResponse);
  mockRoute('GET /stages', createPendingResponse);
  mockRoute('GET /conversations*', createPendingResponse);
});

/** Starts the whole app, with a stored session if `isSignedIn`. */
export async function renderApp({ isSignedIn = true, services = createFakeServices() } = {}) {
  if (isSignedIn) {
    const profile = { user: buildUser(), workspace: buildWorkspace() };
    await services.tokenStorage.setToken(SESSION_TOKEN);
    await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
  }
  render(<App apiUrl={API_URL} services={services} />);
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
  return { services };
}
