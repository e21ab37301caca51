import type { ReactElement } from 'react';

import { ErrorBoundary } from './src/features/errors/ErrorBoundary';
import type { Services } from './src/services';
import { AppNavigation } from './src/shell/AppNavigation';
import { AppProviders } from './src/shell/AppProviders';
import { getRuntime } from './src/shell/runtime';
import { StartupGate } from './src/shell/StartupGate';

export function App({ services }: { services: Services }): ReactElement {
  const runtime = getRuntime(services);
  return (
    <AppProviders runtime={runtime}>
      <StartupGate runtime={runtime}>
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
