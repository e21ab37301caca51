import type { StyleSheet } from 'react-native';

import type { ThemeName } from './palettes';
import { useAppTheme } from './ThemeProvider';
import type { AppTheme } from './themes';

/** Returns a hook that gives the styles for the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<ThemeName, Styles>();

  function getStyles(theme: AppTheme): Styles {
    const styles = stylesByTheme.get(theme.name) ?? buildStyles(theme);
    stylesByTheme.set(theme.name, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useAppTheme());
  };
}
