import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { SystemBarsStyle } from '../services/system';
import { useSetting } from '../store/StoresContext';
import { ThemeProvider, THEMES, type ThemeName } from '../theme';

/** System bars cannot be recoloured, so the night modes hide them. */
const BARS_STYLES: Record<ThemeName, SystemBarsStyle> = {
  light: 'dark-content',
  dark: 'light-content',
  red: 'hidden',
  green: 'hidden',
};

/** Applies the night mode, or else the system's light or dark scheme. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const nightMode = useSetting('nightMode');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = nightMode === 'off' ? systemThemeName : nightMode;

  useEffect(() => {
    system.setAppearance(BARS_STYLES[themeName], THEMES[themeName].colors.background);
  }, [system, themeName]);

  return <ThemeProvider name={themeName}>{children}</ThemeProvider>;
}
