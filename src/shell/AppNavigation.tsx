import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { useGuidanceEffects } from '../features/guidance/useGuidanceEffects';
import { useIncomingDocuments } from '../features/interchange/useIncomingDocuments';
import { useTeamAutoSync } from '../features/team/useTeamAutoSync';
import { useAppLinks } from '../features/links/useAppLinks';
import { navigationRef } from '../navigation/navigationRef';
import { RootNavigator } from '../navigation/RootNavigator';
import { useServices } from '../services/ServicesContext';
import { useAppTheme } from '../theme';
import { UiHost } from '../ui';
import { useLayoutDirectionSync } from './useLayoutDirectionSync';

function useNavigationTheme(): Theme {
  const { dark, colors } = useAppTheme();
  return useMemo(() => {
    const { primary, background, surface, text, outline, error } = colors;
    return {
      dark,
      fonts: DefaultTheme.fonts,
      colors: { primary, background, card: surface, text, border: outline, notification: error },
    };
  }, [dark, colors]);
}

/** Runs the behaviour that belongs to no screen but needs sheets, snackbars or navigation. */
function AppEffects(): null {
  useLayoutDirectionSync();
  useAppLinks();
  useTeamAutoSync();
  useIncomingDocuments();
  useGuidanceEffects();
  return null;
}

export function AppNavigation(): ReactElement {
  const { locale } = useServices();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={locale.isRightToLeft() ? 'rtl' : 'ltr'}>
      <UiHost>
        <RootNavigator />
        <AppEffects />
      </UiHost>
    </NavigationContainer>
  );
}
