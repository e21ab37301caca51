import type { GlanceSnapshot } from '../../src/lib/glance/snapshot';
import type { WatchMessageHandler } from '../../src/services/glance';

export function createFakeSurface(updateIntervalMs: number) {
  const snapshots: GlanceSnapshot[] = [];
  return { updateIntervalMs, snapshots, show: async (snapshot: GlanceSnapshot) => void snapshots.push(snapshot) };
}

export function createFakeGlance({ surfaces = [] as ReturnType<typeof createFakeSurface>[] } = {}) {
  let storedJson: string | null = null;
  let provideSnapshot: () => Promise<GlanceSnapshot>;
  let handleWatchMessage: WatchMessageHandler;
  return {
    surfaces,
    readStoredJson: async () => storedJson,
    writeStoredJson: async (json: string) => void (storedJson = json),
    setSnapshotProvider: (provider: typeof provideSnapshot) => void (provideSnapshot = provider),
    setWatchMessageHandler: (handler: WatchMessageHandler) => void (handleWatchMessage = handler),
    requestSnapshot: () => provideSnapshot(),
    sendFromWatch: (message: unknown) => handleWatchMessage(message),
  };
}
