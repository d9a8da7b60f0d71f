import AsyncStorage from '@react-native-async-storage/async-storage';

import { endSession, startSession, useSessionStore } from './session';

export const PROFILE_STORAGE_KEY = 'leadlight.profile';

/**
 * Restores the session without a request. The iOS keychain outlives an
 * uninstall, so a token counts only together with the stored profile.
 */
export async function restoreSession(tokenStorage) {
  try {
    const [token, profileJson] = await Promise.all([
      tokenStorage.getToken(),
      AsyncStorage.getItem(PROFILE_STORAGE_KEY),
    ]);
    if (token && profileJson) {
      startSession({ token, ...JSON.parse(profileJson) });
      return;
    }
  } catch (error) {
    console.warn('Reading the stored session failed.', error);
  }
  endSession();
}

/** The iOS keychain replaces a token by deleting it first, so an unchanged one is not written. */
function writeSession(tokenStorage, { token, user, workspace }, previousToken) {
  return token
    ? Promise.all([
        token !== previousToken && tokenStorage.setToken(token),
        AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify({ user, workspace })),
      ])
    : Promise.all([tokenStorage.clearToken(), AsyncStorage.removeItem(PROFILE_STORAGE_KEY)]);
}

/** Writes each session change to the device. Returns an unsubscribe function. */
export function subscribeSessionStorage(tokenStorage) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.status !== 'restoring') {
      writeSession(tokenStorage, session, previousSession.token).catch((error) =>
        console.warn('Writing the session failed.', error),
      );
    }
  });
}
