/** Resets the app's module-level state before each test and answers the requests of any screen. */
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { setApiUrl } from '../../src/api/client';
import { recordServerTime } from '../../src/api/serverClock';
import { usePreferencesStore } from '../../src/stores/preferences';
import { useSessionStore } from '../../src/stores/session';
import { API_URL, mockRoute } from './api';
import { buildConnections, buildPage } from './builders';

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  setApiUrl(API_URL);
  recordServerTime(Date.now());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());

  mockRoute('GET /me', () => {
    const { user, workspace } = useSessionStore.getState();
    return { user, workspace };
  });
  mockRoute('GET /connections', buildConnections());
  mockRoute('GET /stories', buildPage([]));
});

export async function setIsOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
