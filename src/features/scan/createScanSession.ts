import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocatedLine } from '../../lib/photoGeometry/types';
import type { ImageService, UprightImage } from '../../services/images';
import type { Recognizer } from '../../services/recognizer';

export const CAPTURES_PER_SCAN = 3;
export const CAPTURE_TIMEOUT_MS = 20_000;
/** Leaves 10-point print on a full A4 page about 20 px high; ML Kit asks for 16. */
const MAX_PHOTO_SIDE_PX = 2560;

export type Capture = { image: UprightImage; lines: LocatedLine[] };
export type ScanFailure = 'error' | 'timeout' | 'unreadablePhoto' | 'interrupted';

export type ScanProgress = {
  /** Changes with every start and reset. */
  scanNumber: number;
  /** `failed` only without captures: a failure after the first capture completes the scan. */
  status: 'idle' | 'running' | 'complete' | 'failed';
  failure: ScanFailure | null;
  /** Whether photos remain to be taken, so that the camera must stay on. */
  isTakingPhotos: boolean;
  /** The first photo, which is available before its text. */
  firstImage: UprightImage | null;
  captures: Capture[];
};

export type ScanSession = StoreApi<
  ScanProgress & {
    /** Takes the photos back to back and recognises them in order. `takePhoto` resolves with a temporary URI. */
    start: (takePhoto: () => Promise<string>, photoCount: number) => Promise<void>;
    /** Completes a running scan with the captures that it has. With none, the scan fails with `failure`. */
    stop: (failure: ScanFailure) => void;
    /** Ends the scan and deletes its photos, including those that arrive later. */
    reset: () => void;
  }
>;

const IDLE_PROGRESS: Omit<ScanProgress, 'scanNumber'> = {
  status: 'idle',
  failure: null,
  isTakingPhotos: false,
  firstImage: null,
  captures: [],
};

export function createScanSession({
  images,
  recognizer,
}: {
  images: ImageService;
  recognizer: Recognizer;
}): ScanSession {
  const imageUris = new Set<string>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore((set, get) => {
    const isRunning = (scanNumber: number): boolean => get().scanNumber === scanNumber && get().status === 'running';

    function restartTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => get().stop('timeout'), CAPTURE_TIMEOUT_MS);
    }

    /** Deletes the file at the next reset, or now if the scan has already been reset. */
    function trackImage(uri: string, scanNumber: number): void {
      if (get().scanNumber === scanNumber) imageUris.add(uri);
      else images.deleteTemporaryImage(uri);
    }

    /** Never rejects: a failure stops the scan. */
    async function recognizePhoto(uri: string, scanNumber: number): Promise<void> {
      if (!isRunning(scanNumber)) return;
      let image: UprightImage | undefined;
      try {
        image = await images.importPhoto(uri, MAX_PHOTO_SIDE_PX);
        trackImage(image.uri, scanNumber);
        if (!isRunning(scanNumber)) return;
        set({ firstImage: get().firstImage ?? image });

        const lines = await recognizer.recognizeText(image);
        if (!isRunning(scanNumber)) return;
        restartTimeout();
        set({ captures: [...get().captures, { image, lines }] });
      } catch {
        if (isRunning(scanNumber)) get().stop(image ? 'error' : 'unreadablePhoto');
      }
    }

    return {
      ...IDLE_PROGRESS,
      scanNumber: 0,

      async start(takePhoto, photoCount) {
        get().reset();
        const { scanNumber } = get();
        set({ status: 'running', isTakingPhotos: true });
        restartTimeout();

        // The next photo does not wait for recognition, because the user lowers the phone on seeing a result.
        let recognition = Promise.resolve();
        for (let index = 0; index < photoCount && isRunning(scanNumber); index++) {
          const uri = await takePhoto().catch(() => null);
          if (uri === null) break;
          trackImage(uri, scanNumber);
          recognition = recognition.then(() => recognizePhoto(uri, scanNumber));
        }
        if (isRunning(scanNumber)) set({ isTakingPhotos: false });

        await recognition;
        if (isRunning(scanNumber)) get().stop('error');
      },

      stop(failure) {
        if (get().status !== 'running') return;
        clearTimeout(timeoutId);
        const hasCaptures = get().captures.length > 0;
        set({
          status: hasCaptures ? 'complete' : 'failed',
          failure: hasCaptures ? null : failure,
          isTakingPhotos: false,
        });
      },

      reset() {
        clearTimeout(timeoutId);
        set({ ...IDLE_PROGRESS, scanNumber: get().scanNumber + 1 });
        imageUris.forEach((uri) => images.deleteTemporaryImage(uri));
        imageUris.clear();
      },
    };
  });
}
