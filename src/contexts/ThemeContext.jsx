import { createContext, use, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { buildTheme } from '../styles/theme';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { brandingStore, preferencesStore, setNativeAppearance } = useServices();
  const branding = useStore(brandingStore, (state) => state.branding);
  const appearance = useStore(preferencesStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme();

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const theme = useMemo(() => buildTheme({ isDark, branding }), [isDark, branding]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
