import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPermission, CameraService, CameraViewProps } from '../../../src/services/camera';
import { createCanvas, saveTemporaryImage } from './images';

const MAX_MAGNIFICATION = 4;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1920 } };
const PERMISSIONS: Record<PermissionState, CameraPermission> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'denied',
};

/** The webcam. It has no torch, and zooms by cropping. */
export function createWebcamCamera(): CameraService {
  let isGranted = false;
  return {
    async getPermission() {
      return isGranted ? 'granted' : PERMISSIONS[(await navigator.permissions.query({ name: 'camera' })).state];
    },
    async requestPermission() {
      try {
        stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      } catch (error) {
        // Any other error means that there is no camera, which the view reports.
        if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      }
      isGranted = true;
      return 'granted';
    },
    View: WebcamView,
    supportsBlending: true,
    fieldOfView: { longSideDeg: 67, shortSideDeg: 53 },
  };
}

function WebcamView({ ref, zoom = 0, onReady, onUnavailable }: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const magnification = 1 + zoom * (MAX_MAGNIFICATION - 1);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = videoRef.current!;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
    streamPromise.then(
      (stream) => (video.srcObject = stream),
      () => reportUnavailable(),
    );
    return () => void streamPromise.then(stopStream, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => saveTemporaryImage(drawVideoFrame(videoRef.current!, magnification)),
  }));

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onPlaying={onReady}
        style={{ width: '100%', height: '100%', objectFit: 'cover', transform: `scale(${magnification})` }}
      />
    </div>
  );
}

function drawVideoFrame(video: HTMLVideoElement, magnification: number): OffscreenCanvas {
  const { videoWidth, videoHeight } = video;
  const { canvas, context } = createCanvas(videoWidth / magnification, videoHeight / magnification);
  context.drawImage(video, (canvas.width - videoWidth) / 2, (canvas.height - videoHeight) / 2);
  return canvas;
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
