import type { Fix } from '../../../src/lib/location/fix';
import type { BackgroundLocationService } from '../../../src/services/backgroundLocation';
import { reportDeviceEvent } from '../simulator/simulator';
import { watchSimulatedFixes } from './location';

export function createBackgroundLocationStandIn(): BackgroundLocationService {
  let handleFixes: ((fixes: Fix[]) => Promise<void>) | null = null;
  let stopFixes: (() => void) | null = null;
  return {
    setFixHandler: (handler) => void (handleFixes = handler),
    start: async () => {
      if (stopFixes) return;
      stopFixes = watchSimulatedFixes((fix) => void handleFixes?.([fix]));
      reportDeviceEvent({ source: 'Background location', text: 'Started' });
    },
    stop: async () => {
      if (!stopFixes) return;
      stopFixes();
      stopFixes = null;
      reportDeviceEvent({ source: 'Background location', text: 'Stopped' });
    },
  };
}
