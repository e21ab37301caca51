export type HapticsService = {
  /** Confirms a save, a copy or a lock. */
  playTick: () => void;
  /** Calls attention to an arrival or a warning. */
  playAlert: () => void;
};
