import { useEffect, useState } from 'react';
import { type ExtractState, useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { createScanSession, type ScanSession } from './createScanSession';

/** A scan session that stops when the app goes to the background and deletes its photos when the screen closes. */
export function useScanSession(): ExtractState<ScanSession> {
  const services = useServices();
  const [session] = useState(() => createScanSession(services));

  useEffect(
    () =>
      services.appState.subscribe((isInForeground) => {
        if (!isInForeground) session.getState().stop('interrupted');
      }),
    [services, session],
  );
  useEffect(() => () => session.getState().reset(), [session]);

  return useStore(session);
}
