import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';

import { ErrorBoundary } from '../components/errors/ErrorBoundary';
import { OverlayHost } from '../components/Overlay';
import { SnackbarProvider } from '../components/Snackbar';
import { useSession } from '../hooks/useSession';
import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';

export function RootNavigator({ children }) {
  const theme = useTheme();
  const session = useSession();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ErrorBoundary>
      <NavigationContainer theme={theme.navigation}>
        <SnackbarProvider>
          <OverlayHost>
            <RootStack role={session?.user.role} />
            {session && <SessionEffects />}
            {children}
          </OverlayHost>
        </SnackbarProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
