import { createStore } from 'zustand/vanilla';

import type { GlanceSnapshot } from '../../../src/lib/glance/snapshot';
import { createGlanceFile } from '../../../src/platform/widgets/glanceFile';
import type { FilesService } from '../../../src/services/files';
import type { GlanceService, WatchMessageHandler } from '../../../src/services/glance';
import type { Shortcut, ShortcutsService } from '../../../src/services/shortcuts';

type GlanceSurfaces = {
  snapshot: GlanceSnapshot | null;
  shortcuts: Shortcut[];
  sendFromWatch: WatchMessageHandler | null;
};

/** What the panel draws and operates in place of the home screen and the watch. */
export const glanceSurfaces = createStore<GlanceSurfaces>(() => ({
  snapshot: null,
  shortcuts: [],
  sendFromWatch: null,
}));

export function createGlanceStandIn(files: FilesService): GlanceService {
  return {
    ...createGlanceFile(files),
    surfaces: [{ updateIntervalMs: 3_000, show: async (snapshot) => glanceSurfaces.setState({ snapshot }) }],
    setSnapshotProvider: () => undefined,
    setWatchMessageHandler: (sendFromWatch) => glanceSurfaces.setState({ sendFromWatch }),
  };
}

/** The panel opens a shortcut's URL as a link. */
export function createShortcutsStandIn(): ShortcutsService {
  return {
    setShortcuts: async (shortcuts) => glanceSurfaces.setState({ shortcuts }),
    getLaunchUrl: async () => null,
    subscribe: () => () => undefined,
  };
}
