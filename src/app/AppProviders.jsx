import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, ToastHost } from '../design-system';
import { usePreferencesStore } from '../stores/preferences';
import { ServicesContext } from './services';

function useScheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

/** The providers that do not depend on a session. */
export function AppProviders({ services, children }) {
  const scheme = useScheme();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider scheme={scheme}>
              <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
              {children}
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
