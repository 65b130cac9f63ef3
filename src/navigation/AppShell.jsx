import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../components/CrashScreen';
import { ToastHost } from '../components/ToastHost';
import { AccountProvider } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useLinkingOptions } from './linking';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function Navigation() {
  const theme = useTheme();
  const linking = useLinkingOptions();

  return (
    <NavigationContainer theme={buildNavigationTheme(theme)} linking={linking}>
      <RootNavigator />
    </NavigationContainer>
  );
}

export function AppShell() {
  const { queryClient } = useServices();
  const theme = useTheme();
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) hideSplashScreen();
  }, [isRestoringCache]);

  if (isRestoringCache) return null;
  return (
    <>
      <StatusBar style={theme.colors.onHeader === theme.colors.white ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {/* Cached data could crash the same screen again, so recovery refetches it. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
        <AccountProvider>
          <Navigation />
        </AccountProvider>
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
