import {
  getIsWatchAppInstalled,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { MESSAGE_KEYS } from '../../lib/glance/watchMessages';
import type { GlanceSurface, WatchMessageHandler } from '../../services/glance';

const WATCH_INTERVAL_MS = 3_000;

/** The application context keeps only the latest snapshot while the watch is out of reach. */
export function createWatchSurface(): GlanceSurface {
  return {
    updateIntervalMs: WATCH_INTERVAL_MS,
    async show(snapshot) {
      // Without this check, the library logs the context, and so the position, with its error.
      if (await getIsWatchAppInstalled())
        updateApplicationContext({ [MESSAGE_KEYS.snapshot]: JSON.stringify(snapshot) });
    },
  };
}

/** A mark is a message while the phone is reachable, and queued user info otherwise. */
export function setWatchMessageHandler(handleMessage: WatchMessageHandler): void {
  async function acknowledgeMessage(message: unknown, send: (reply: Record<string, string>) => void): Promise<void> {
    const acknowledgement = await handleMessage(message).catch(() => null);
    if (acknowledgement) send({ [MESSAGE_KEYS.acknowledgement]: JSON.stringify(acknowledgement) });
  }

  watchEvents.addListener('message', (message, reply) => void acknowledgeMessage(message, reply ?? transferUserInfo));
  watchEvents.addListener('user-info', (messages) => {
    for (const message of messages) void acknowledgeMessage(message, transferUserInfo);
  });
}
