export { toThemeColor, withOpacity } from './color';
export { createStyles } from './createStyles';
export { DISABLED_OPACITY, iconSizes, leftToRight, radii, spacing, TOUCH_TARGET } from './metrics';
export type { Palette, ThemeName } from './palettes';
export { DarkThemeScope, ThemeProvider, useAppTheme } from './ThemeProvider';
export { THEMES, type AppTheme, type ColorName, type ThemeColors } from './themes';
export {
  fontFamilies,
  inputTypography,
  isMonospaceVariant,
  MAX_FONT_SCALES,
  typography,
  type TextVariant,
} from './typography';
