import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LoadingState } from './components/ui/LoadingState';
import { ToastHost } from './components/ui/ToastHost';
import { StoresContext } from './context/StoresContext';
import { ThemeContext } from './context/ThemeContext';
import { useStores } from './hooks/useStores';
import { useTheme } from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { StartupErrorScreen } from './screens/StartupErrorScreen';
import type { Services } from './services/Services';
import { getAppStores } from './stores/appStores';
import { FONT_ASSETS } from './theme/typography';

export function App({ services }: { services: Services }): ReactNode {
  const stores = getAppStores(services);
  const themeMode = useStore(stores.profile, (profile) => profile.themeMode);
  useEffect(() => services.device.setThemeMode(themeMode), [services, themeMode]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <QueryClientProvider client={stores.queryClient}>
            <ThemeContext value={themeMode}>
              <AppContent />
            </ThemeContext>
          </QueryClientProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  const { startup } = useStores();
  const { colors, isDark } = useTheme();
  const { status } = useStore(startup);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = status === 'idle' || status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => void startup.startApp(), [startup]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.screen), [colors.screen]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <LoadingState />;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        {status === 'ready' ? <RootNavigator /> : <StartupErrorScreen onRetry={startup.startApp} />}
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
