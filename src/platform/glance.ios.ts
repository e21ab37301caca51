import type { FilesService } from '../services/files';
import type { GlanceService } from '../services/glance';
import { createLiveActivitySurface, createWidgetSurface } from './widgets/appleSurfaces';
import { createWatchSurface, setWatchMessageHandler } from './widgets/appleWatch';
import { createGlanceFile } from './widgets/glanceFile';

export function createGlanceService(files: FilesService): GlanceService {
  return {
    ...createGlanceFile(files),
    surfaces: [createWidgetSurface(), createLiveActivitySurface(), createWatchSurface()],
    // An iOS widget draws from its stored timeline and never asks the app.
    setSnapshotProvider: () => undefined,
    setWatchMessageHandler,
  };
}
