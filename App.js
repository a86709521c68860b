import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ui';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SystemChrome } from './src/navigation/SystemChrome';
import { useResetLink } from './src/navigation/useResetLink';
import { AppProviders } from './src/store/AppProviders';

// SystemChrome hides it, once the preferences, the session and its cache are restored.
SplashScreen.preventAutoHideAsync();

/** The app. Its entry point supplies the phone features and the address of the API. */
export function App({ adapters, apiUrl }) {
  // Held above the session, so that a link is neither lost nor reopened when the session changes.
  const { resetLink, clearResetLink } = useResetLink();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders adapters={adapters} apiUrl={apiUrl}>
          <SystemChrome />
          <ErrorBoundary>
            <RootNavigator resetLink={resetLink} onResetLinkClosed={clearResetLink} />
          </ErrorBoundary>
          <ToastHost />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
