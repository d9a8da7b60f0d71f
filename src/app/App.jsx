import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { clearPersistedCache } from '../api/cachePersistence';
import { setApiUrl } from '../api/client';
import { subscribeToDeviceState } from '../api/connectivity';
import { OfflineBanner } from '../components/OfflineBanner';
import { hideToast, SheetUnderlay } from '../design-system';
import { useProfileSync } from '../features/auth/hooks';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { RootStack } from '../navigation/RootStack';
import { restorePreferences } from '../stores/preferences';
import { useUser } from '../stores/session';
import { restoreSession, subscribeSessionStorage } from '../stores/sessionStorage';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionProviders } from './SessionProviders';

/** Restores the session and preferences from the device. Returns true once that is done. */
function useStartup(apiUrl, { tokenStorage, splashScreen }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useEffect(subscribeToDeviceState, []);

  useEffect(() => {
    Promise.all([restoreSession(tokenStorage), restorePreferences()]).then(() =>
      setIsRestored(true),
    );
    return subscribeSessionStorage(tokenStorage);
  }, [tokenStorage]);

  useEffect(() => {
    if (isRestored) {
      splashScreen.hide();
    }
  }, [isRestored, splashScreen]);

  return isRestored;
}

function SignedInApp() {
  useProfileSync();
  // An Undo toast must not outlive its session.
  useEffect(() => hideToast, []);

  return (
    <SheetUnderlay style={styles.signedInApp}>
      <OfflineBanner />
      <RootStack />
    </SheetUnderlay>
  );
}

function SessionSwitch() {
  const userId = useUser()?.id;

  // The reset discards the stored cache, since cached data may have caused the error.
  return (
    <ErrorBoundary onReset={() => clearPersistedCache(userId)}>
      {userId ? (
        <SessionProviders key={userId} userId={userId}>
          <SignedInApp />
        </SessionProviders>
      ) : (
        <SignInScreen />
      )}
    </ErrorBoundary>
  );
}

/** `services` holds one adapter per native capability; see `src/native/services.js`. */
export function App({ apiUrl, services }) {
  const isRestored = useStartup(apiUrl, services);

  return <AppProviders services={services}>{isRestored && <SessionSwitch />}</AppProviders>;
}

// `zIndex` starts a stacking context, which keeps the banner below the sheets.
const styles = StyleSheet.create({ signedInApp: { flex: 1, zIndex: 0 } });
