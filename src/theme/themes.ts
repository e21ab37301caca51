import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { withOpacity } from './color';
import { DISABLED_OPACITY } from './metrics';
import { BLACK, PALETTES, type Palette, type ThemeName } from './palettes';
import { fontFamilies } from './typography';

type SharedColors = { camera: string; qrForeground: string; transparent: string };

export type ThemeColors = MD3Theme['colors'] & Palette & SharedColors;
export type ColorName = Exclude<keyof ThemeColors, 'elevation'>;
export type AppTheme = Omit<MD3Theme, 'colors'> & { name: ThemeName; isNight: boolean; colors: ThemeColors };

const SHARED_COLORS: SharedColors = {
  camera: BLACK,
  qrForeground: BLACK,
  transparent: withOpacity(BLACK, 0),
};

function createPaperColors(palette: Palette, isDark: boolean): MD3Theme['colors'] {
  const { background, surface, outline, text, primary, onPrimary, primaryContainer } = palette;
  return {
    primary,
    onPrimary,
    primaryContainer,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: primary,
    error: palette.error,
    onError: onPrimary,
    errorContainer: palette.errorContainer,
    onErrorContainer: palette.error,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: background,
    onSurfaceVariant: palette.textSecondary,
    surfaceDisabled: withOpacity(text, 0.12),
    onSurfaceDisabled: withOpacity(text, DISABLED_OPACITY),
    outline,
    outlineVariant: outline,
    // Dark themes do not invert: a bright snackbar would cost the user's night vision.
    inverseSurface: isDark ? primaryContainer : text,
    inverseOnSurface: isDark ? text : surface,
    inversePrimary: isDark ? primary : PALETTES.dark.primary,
    shadow: BLACK,
    scrim: BLACK,
    backdrop: isDark ? withOpacity(BLACK, 0.65) : withOpacity(text, 0.45),
    elevation: {
      level0: SHARED_COLORS.transparent,
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(name: ThemeName): AppTheme {
  const isDark = name !== 'light';
  const palette = PALETTES[name];
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    name,
    isNight: name === 'red' || name === 'green',
    mode: 'exact',
    fonts: configureFonts({ config: { fontFamily: fontFamilies.system } }),
    colors: { ...createPaperColors(palette, isDark), ...palette, ...SHARED_COLORS },
  };
}

export const THEMES: Record<ThemeName, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  red: createTheme('red'),
  green: createTheme('green'),
};
