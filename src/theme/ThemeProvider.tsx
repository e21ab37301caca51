import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider, ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';

import type { ThemeName } from './palettes';
import { THEMES, type AppTheme } from './themes';

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <MaterialCommunityIcons name={name as GlyphName} color={color} size={size} />,
};

export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={THEMES[name]} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Renders `children` in the dark theme when the app's is light, as camera screens need. Other themes are kept. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { name } = useAppTheme();
  return <PaperThemeProvider theme={THEMES[name === 'light' ? 'dark' : name]}>{children}</PaperThemeProvider>;
}
