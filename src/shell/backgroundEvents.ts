import type { Services } from '../services';
import type { Stores } from '../store/createStores';

type EventTarget = { services: Services; stores: Stores; start: () => Promise<void> };

/** Registers the handlers that the system calls with or without a screen. Each loads the stored data first. */
export function connectBackgroundEvents({ services, stores, start }: EventTarget): void {
  services.backgroundLocation.setFixHandler(async (fixes) => {
    await start();
    await stores.background.getState().handleFixes(fixes);
    await stores.glance.getState().publish();
  });
  services.notifications.setActionHandler(async (action) => {
    await start();
    await stores.background.getState().handleAction(action);
  });
  services.glance.setSnapshotProvider(async () => {
    await start();
    return stores.glance.getState().getSnapshot();
  });
  services.glance.setWatchMessageHandler(async (message) => {
    await start();
    return stores.glance.getState().handleWatchMessage(message);
  });
}
