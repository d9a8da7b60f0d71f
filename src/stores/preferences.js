import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Per-device settings. `appearance` is `system`, `light` or `dark`. */
export const usePreferencesStore = create(
  persist(() => ({ appearance: 'system' }), {
    name: 'leadlight.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function restorePreferences() {
  return usePreferencesStore.persist.rehydrate();
}

export function setAppearance(appearance) {
  usePreferencesStore.setState({ appearance });
}
