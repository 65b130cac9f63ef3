import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageProvider } from './contexts/LanguageProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { AppShell } from './navigation/AppShell';
import { createServices } from './services/createServices';
import { FONT_ASSETS } from './styles/typography';

preventAutoHideAsync();

export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    services.sessionManager.restoreSession().finally(() => setIsSessionRestored(true));
  }, [services]);

  // The cache is restored after the session, which deletes it when nobody is signed in.
  const isReady = isSessionRestored && (areFontsLoaded || fontError);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider
        client={services.queryClient}
        persistOptions={services.persistOptions}
      >
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <AppShell />
                </ThemeProvider>
              </LanguageProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
