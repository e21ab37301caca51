import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, CameraService, CameraViewProps } from '../services/camera';

/** expo-camera does not report the lens. These are the angles of a 26 mm equivalent lens on a 4:3 sensor. */
const MAIN_CAMERA_FIELD_OF_VIEW = { longSideDeg: 67, shortSideDeg: 53 };
const PHOTO_QUALITY = 0.95;

export function createCameraService(): CameraService {
  return {
    getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    View: BackCameraView,
    // Android draws the picture on a SurfaceView, outside the window in which views blend.
    supportsBlending: Platform.OS !== 'android',
    fieldOfView: MAIN_CAMERA_FIELD_OF_VIEW,
  };
}

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/**
 * expo-camera's zoom is relative to a maximum that it does not report. Android magnifies by
 * `max(1, value * maximum)`, with a maximum near 8; iOS by `maximum ** value`, with a maximum near 120.
 */
function convertZoom(zoom: number): number {
  if (zoom === 0) return 0;
  return Platform.OS === 'android' ? 0.125 + zoom * 0.375 : zoom * 0.3;
}

function BackCameraView({ ref, zoom = 0, isTorchOn, onReady, onUnavailable, onQrCode }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: PHOTO_QUALITY,
        shutterSound: false,
        // Spares Android a decode and encode: importPhoto applies the orientation.
        skipProcessing: true,
      });
      if (!picture) throw new Error('takePhoto was called while the camera view is not mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // The shutter animation is a white flash on Android, which would defeat night mode.
      animateShutter={false}
      zoom={convertZoom(zoom)}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCode && (({ data, raw }) => onQrCode(raw ?? data))}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}
