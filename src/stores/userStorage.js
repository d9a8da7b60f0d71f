import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from './session';

/**
 * Returns the AsyncStorage key for one user's data on this device. Such keys
 * survive an expired session and are removed at sign-out.
 */
export function getUserStorageKey(userId, name) {
  return `leadlight.user.${userId}.${name}`;
}

/** Drops a write that is due after the session of `userId` has ended and its keys were removed. */
export function createUserStorage(userId) {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      if (useSessionStore.getState().user?.id === userId) {
        await AsyncStorage.setItem(key, value);
      }
    },
  };
}

export async function clearUserStorage(userId) {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter((key) => key.startsWith(prefix)));
}
