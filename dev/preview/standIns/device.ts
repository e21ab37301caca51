import { createStore } from 'zustand/vanilla';

import type { AppStateService } from '../../../src/services/appState';
import type { ClipboardService } from '../../../src/services/clipboard';
import type { FilesService } from '../../../src/services/files';
import type { FlagsService } from '../../../src/services/flags';
import type { HapticsService } from '../../../src/services/haptics';
import type { LinksService } from '../../../src/services/links';
import type { ShareService } from '../../../src/services/share';
import { reportDeviceEvent, simulator } from '../simulator/simulator';

const incomingLink = createStore<{ url: string }>(() => ({ url: '' }));

/** Delivers `url` to the running app, as a tapped link or a file opened from another app would be. */
export function openLink(url: string): void {
  incomingLink.setState({ url });
}

export function createPreviewLinks(): LinksService {
  return {
    getLaunchUrl: async () => null,
    subscribe: (listener) => incomingLink.subscribe(({ url }) => listener(url)),
  };
}

export function createPreviewAppState(): AppStateService {
  return {
    isInForeground: () => simulator.getState().isInForeground,
    subscribe: (listener) =>
      simulator.subscribe((state, previous) => {
        if (state.isInForeground !== previous.isInForeground) listener(state.isInForeground);
      }),
  };
}

export function createPreviewClipboard(): ClipboardService {
  return {
    getText: () => navigator.clipboard.readText(),
    setText: (text) => navigator.clipboard.writeText(text),
  };
}

export function createPreviewFlags(): FlagsService {
  return {
    isSet: async (name) => localStorage.getItem(name) !== null,
    set: async (name) => localStorage.setItem(name, 'true'),
  };
}

export function createPreviewHaptics(): HapticsService {
  return {
    playTick: () => reportDeviceEvent({ source: 'Haptics', text: 'Tick' }),
    playAlert: () => reportDeviceEvent({ source: 'Haptics', text: 'Alert' }),
  };
}

export function createPreviewShare(files: FilesService): ShareService {
  return {
    shareText: async (text) => reportDeviceEvent({ source: 'Share', text }),
    shareFile: async (uri, mimeType) => {
      const blob = new Blob([new Uint8Array(await files.readBytes(uri))], { type: mimeType });
      const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      reportDeviceEvent({ source: 'Share', text: fileName, fileName, downloadUrl: URL.createObjectURL(blob) });
    },
  };
}
