export type Publication = {
  /** Identifies everything in a snapshot but the figures that change with each fix. */
  stateKey: string;
  timeMs: number;
};

/** A change of state is published at once, and new figures once per `intervalMs`. */
export function isPublicationDue(previous: Publication | null, next: Publication, intervalMs: number): boolean {
  if (previous === null || previous.stateKey !== next.stateKey) return true;
  // The difference is negative after the clock was set back.
  return Math.abs(next.timeMs - previous.timeMs) >= intervalMs;
}
