import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground state to TanStack Query. */
export function subscribeToDeviceState() {
  // NetInfo's default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
