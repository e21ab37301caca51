import type { GlanceSnapshot } from '../lib/glance/snapshot';
import type { MarkAcknowledgement } from '../lib/glance/watchMessages';

/** The widgets, the Live Activity or the watch. */
export type GlanceSurface = {
  /** The shortest time between two updates of the figures, from the platform's budget. */
  updateIntervalMs: number;
  show: (snapshot: GlanceSnapshot) => Promise<void>;
};

/** Resolves to null when the watch must keep the mark and send it again. */
export type WatchMessageHandler = (message: unknown) => Promise<MarkAcknowledgement | null>;

/** The surfaces outside the app that show the grid and the target. */
export type GlanceService = {
  surfaces: GlanceSurface[];
  /** Returns the JSON of a StoredGlance, or null before the first write. */
  readStoredJson: () => Promise<string | null>;
  writeStoredJson: (json: string) => Promise<void>;
  /** Android asks for a snapshot when it draws a widget, with or without a screen. */
  setSnapshotProvider: (getSnapshot: () => Promise<GlanceSnapshot>) => void;
  setWatchMessageHandler: (handleMessage: WatchMessageHandler) => void;
};
