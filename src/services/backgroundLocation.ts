import type { Fix } from '../lib/location/fix';

export type BackgroundLocationService = {
  /**
   * Call it once, before React starts: the system can launch the app without any screen to deliver fixes.
   * The process is kept alive until `handleFixes` resolves.
   */
  setFixHandler: (handleFixes: (fixes: Fix[]) => Promise<void>) => void;
  /** Keeps fixes coming with the screen off. Call it in the foreground. Android shows `notice` meanwhile. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  /** Also ends updates that an earlier process started. */
  stop: () => Promise<void>;
};
