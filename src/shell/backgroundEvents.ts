import type { Services } from '../services';
import type { BackgroundStore } from '../store/backgroundStore';

type EventTarget = {
  services: Pick<Services, 'backgroundLocation' | 'notifications'>;
  stores: { background: BackgroundStore };
  start: () => Promise<void>;
};

/** Registers the handlers that the system calls with or without a screen. Each loads the stored data first. */
export function connectBackgroundEvents({ services, stores, start }: EventTarget): void {
  services.backgroundLocation.setFixHandler(async (fixes) => {
    await start();
    await stores.background.getState().handleFixes(fixes);
  });
  services.notifications.setActionHandler(async (action) => {
    await start();
    await stores.background.getState().handleAction(action);
  });
}
