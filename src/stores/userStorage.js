import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Returns the AsyncStorage key for one user's data on this device. Such keys
 * survive an expired session and are removed at sign-out.
 */
export function getUserStorageKey(userId, name) {
  return `leadlight.user.${userId}.${name}`;
}

export async function clearUserStorage(userId) {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter((key) => key.startsWith(prefix)));
}
