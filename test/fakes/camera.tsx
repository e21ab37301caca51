import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraService, CameraViewProps } from '../../src/services/camera';

export type FakeCameraOptions = {
  permission?: CameraPermission;
  /** The user's answer to the system prompt. */
  requestedPermission?: CameraPermission;
  isAvailable?: boolean;
  takePhoto?: () => Promise<string>;
};

export type FakeCamera = CameraService & {
  /** The props of the mounted view, or undefined while the camera is off. */
  getViewProps: () => CameraViewProps | undefined;
  setPermission: (permission: CameraPermission) => void;
  showQrCode: (text: string) => void;
};

export function createFakeCamera(options: FakeCameraOptions = {}): FakeCamera {
  const { requestedPermission = 'granted', isAvailable = true } = options;
  let permission = options.permission ?? 'granted';
  let photoCount = 0;
  const takePhoto = options.takePhoto ?? (async () => `file:///cache/Camera/${++photoCount}.jpg`);
  const mountedProps = new Set<CameraViewProps>();
  const getViewProps = (): CameraViewProps | undefined => [...mountedProps].at(-1);

  function FakeCameraView(props: CameraViewProps): ReactElement {
    const { ref, onReady, onUnavailable } = props;
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => (isAvailable ? onReady?.() : onUnavailable()), [onReady, onUnavailable]);
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    });
    return <View />;
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = requestedPermission),
    View: FakeCameraView,
    supportsBlending: true,
    fieldOfView: { longSideDeg: 67, shortSideDeg: 53 },
    getViewProps,
    setPermission: (nextPermission) => void (permission = nextPermission),
    showQrCode: (text) => getViewProps()?.onQrCode?.(text),
  };
}
