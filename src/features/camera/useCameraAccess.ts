import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { useIsCameraActive } from './useIsCameraActive';

export type CameraStatus = CameraPermission | 'checking' | 'unavailable';

export type CameraAccess = {
  status: CameraStatus;
  requestPermission: () => void;
  reportUnavailable: () => void;
  retry: () => void;
};

/** Never prompts by itself. Reads the permission again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const isActive = useIsCameraActive();
  const [status, setStatus] = useState<CameraStatus>('checking');

  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);
  const retry = useCallback(() => {
    camera.getPermission().then(setStatus, reportUnavailable);
  }, [camera, reportUnavailable]);

  useEffect(() => {
    if (isActive) retry();
  }, [isActive, retry]);

  function requestPermission(): void {
    camera
      .requestPermission()
      .then((permission) => setStatus(permission === 'granted' ? 'granted' : 'denied'), reportUnavailable);
  }

  return { status, requestPermission, reportUnavailable, retry };
}
