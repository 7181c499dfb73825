import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppThemeProvider } from './components/AppThemeProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionProvider';
import { StoresContext } from './contexts/StoresContext';
import { usePreferredTheme } from './hooks/usePreferredTheme';
import { useSignOutRetries } from './hooks/useSignOut';
import { useStartup } from './hooks/useStartup';
import { useSystemEvents } from './hooks/useSystemEvents';
import { RootNavigator } from './navigation/RootNavigator';
import { createConnectionStore } from './stores/connectionStore';
import { createPreferencesStore } from './stores/preferencesStore';
import { createSessionStore } from './stores/sessionStore';

// RootNavigator hides it once the first screen can be drawn in the right theme with its cached data.
SplashScreen.preventAutoHideAsync();

/** The whole app. `children` are rendered beside the navigator, inside every provider. */
export function App({ services, children }) {
  const [stores] = useState(() => ({
    sessionStore: createSessionStore(services),
    preferencesStore: createPreferencesStore(services),
    connectionStore: createConnectionStore(),
  }));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppContent>{children}</AppContent>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}

function AppContent({ children }) {
  const hasStarted = useStartup();
  const theme = usePreferredTheme();
  useSystemEvents();
  useSignOutRetries();

  if (!hasStarted) {
    return null;
  }
  return (
    <AppThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <SessionProvider>
        <RootNavigator>{children}</RootNavigator>
      </SessionProvider>
    </AppThemeProvider>
  );
}
