import type { ReactElement } from 'react';

import { ReckoningView } from '../features/deadReckoning/ReckoningView';
import { StartView } from '../features/deadReckoning/StartView';
import { useLocationWatch } from '../features/location/useLocation';
import { useAppStore } from '../store/StoresContext';

export function DeadReckoningScreen(): ReactElement {
  const reckoning = useAppStore('reckoning', (state) => state.reckoning);
  // Only so that "My position" is ready as a start. The estimate never uses a fix.
  useLocationWatch();
  return reckoning ? <ReckoningView reckoning={reckoning} /> : <StartView />;
}
