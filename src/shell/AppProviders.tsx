import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../services/ServicesContext';
import { StoresContext } from '../store/StoresContext';
import { AppThemeProvider } from './AppThemeProvider';
import type { Runtime } from './runtime';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <StoresContext value={runtime.stores}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>{children}</AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
