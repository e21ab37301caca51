import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ignoreError } from '../lib/concurrency/ignoreError';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { Runtime } from './runtime';
import { StartupFailure } from './StartupFailure';

type StartupState = { phase: 'loading' | 'welcome' | 'ready' } | { phase: 'failed'; error: unknown };

async function startApp({ services, start }: Runtime): Promise<StartupState> {
  try {
    const [hasSeenWelcome] = await Promise.all([
      services.flags.isSet('hasSeenWelcome').catch(() => false),
      services.system.loadFonts(),
      start(),
    ]);
    return { phase: hasSeenWelcome ? 'ready' : 'welcome' };
  } catch (error) {
    return { phase: 'failed', error };
  }
}

/** Holds the splash screen until the data has loaded, then shows the welcome page once, then `children`. */
export function StartupGate({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const { flags, system, images } = runtime.services;
  const [state, setState] = useState<StartupState>({ phase: 'loading' });
  const runStartup = useCallback(() => void startApp(runtime).then(setState), [runtime]);

  useEffect(runStartup, [runStartup]);

  useEffect(() => {
    if (state.phase !== 'loading') system.hideSplashScreen();
  }, [state.phase, system]);

  // A process that was killed during a scan leaves its photos behind.
  useEffect(() => images.deleteAllTemporaryImages(), [images]);

  function leaveWelcome(): void {
    // If the flag cannot be written, the next launch shows the welcome page again.
    flags.set('hasSeenWelcome').catch(ignoreError);
    setState({ phase: 'ready' });
  }

  switch (state.phase) {
    case 'loading':
      return null;
    case 'failed':
      return <StartupFailure error={state.error} onRetry={runStartup} />;
    case 'welcome':
      return <WelcomeScreen onStart={leaveWelcome} />;
    case 'ready':
      return children;
  }
}
