import type { ComponentType, Ref } from 'react';

/** `askable`: the system would show its prompt. `denied`: only the system settings can grant it. */
export type CameraPermission = 'granted' | 'askable' | 'denied';

export type CameraHandle = {
  /** Resolves with the URI of a temporary file, to be passed to `ImageService.importPhoto`. */
  takePhoto: () => Promise<string>;
};

export type CameraViewProps = {
  ref?: Ref<CameraHandle>;
  /** From 0 (none) to 1 (about four times). */
  zoom?: number;
  isTorchOn?: boolean;
  /** `takePhoto` rejects until this is called. */
  onReady?: () => void;
  /** The device has no back camera, or it could not be started. */
  onUnavailable: () => void;
  /** Enables QR detection. Called repeatedly while a code is in view. */
  onQrCode?: (text: string) => void;
};

export type CameraService = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** The back camera's picture, centred and cropped to fill the parent view. */
  View: ComponentType<CameraViewProps>;
  /** Whether a view drawn over `View` can blend with its pixels through `mixBlendMode`. */
  supportsBlending: boolean;
  /** Nominal angles across the uncropped, unzoomed picture. */
  fieldOfView: { longSideDeg: number; shortSideDeg: number };
};
