import decodeQrCode from 'jsqr';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraPermission, CameraService, CameraViewProps } from '../../../src/services/camera';
import { requestPermission, type SimulatedPermission, simulator } from '../simulator/simulator';
import { createCanvas, saveTemporaryImage } from './images';

const MAX_MAGNIFICATION = 4;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1920 } };
const QR_INTERVAL_MS = 300;
const PERMISSIONS: Record<SimulatedPermission, CameraPermission> = {
  granted: 'granted',
  undetermined: 'askable',
  denied: 'askable',
  blocked: 'denied',
};

/** The webcam, behind the simulator's permission. It has no torch, and zooms by cropping. */
export function createWebcamCamera(): CameraService {
  return {
    getPermission: async () => PERMISSIONS[simulator.getState().cameraPermission],
    requestPermission: async () => PERMISSIONS[requestPermission('cameraPermission')],
    View: WebcamView,
    supportsBlending: true,
    fieldOfView: { longSideDeg: 67, shortSideDeg: 53 },
  };
}

function WebcamView({ ref, zoom = 0, onReady, onUnavailable, onQrCode }: CameraViewProps): ReactElement {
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

  const detectQrCode = useEffectEvent(() => {
    const text = onQrCode && readQrCode(videoRef.current!);
    if (text) onQrCode(text);
  });
  useEffect(() => {
    const intervalId = setInterval(() => detectQrCode(), QR_INTERVAL_MS);
    return () => clearInterval(intervalId);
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

function readQrCode(video: HTMLVideoElement): string | undefined {
  if (video.videoWidth === 0) return undefined;
  const frame = drawVideoFrame(video, 1);
  const { data, width, height } = frame.getContext('2d')!.getImageData(0, 0, frame.width, frame.height);
  return decodeQrCode(data, width, height)?.data;
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
