import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, ToastHost, useTheme } from '../design-system';
import { usePreferencesStore } from '../stores/preferences';
import { ServicesContext } from './services';

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

/** The providers that do not depend on a session. */
export function AppProviders({ services, children }) {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const { systemAppearance } = services;

  useEffect(() => {
    systemAppearance.setScheme(appearance);
  }, [systemAppearance, appearance]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider scheme={appearance}>
              <ThemedStatusBar />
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
