import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createBackgroundLocationService } from './backgroundLocation';
import { createCameraService } from './camera';
import { createDatabaseFileService } from './database';
import { createAppStateService } from './appState';
import { createClipboardService } from './clipboard';
import { createDatePickerService } from './datePicker';
import { createDirectoriesService } from './directories';
import { createDocumentsService } from './documents';
import { createFilesService } from './files';
import { createFlagsService } from './flags';
import { createGlanceService } from './glance';
import { createHapticsService } from './haptics';
import { createImageService } from './images';
import { createLinksService } from './links';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { createMapViewService } from './mapView';
import { createNotificationService } from './notifications';
import { createOrientationService } from './orientation';
import { createPrintService } from './print';
import { createRecognizer } from './recognizer';
import { createShareService } from './share';
import { createShortcutsService } from './shortcuts';
import { createSpeechService } from './speech';
import { createStamperService } from './stamper';
import { createSystemService } from './system';
import { createTileSource } from './tileSource';
import { createVoiceInputService } from './voiceInput';

export function createPlatformServices(): Services {
  const files = createFilesService();
  const system = createSystemService();
  return {
    clock: { getNowMs: Date.now },
    databaseFile: createDatabaseFileService(),
    ids: { createId: randomUUID },
    appState: createAppStateService(),
    clipboard: createClipboardService(),
    files,
    flags: createFlagsService(),
    haptics: createHapticsService(),
    links: createLinksService(),
    locale: createLocaleService(),
    share: createShareService(),
    system,
    camera: createCameraService(),
    images: createImageService(),
    recognizer: createRecognizer(),
    mapView: createMapViewService(files),
    location: createLocationService(),
    orientation: createOrientationService(),
    tileSource: createTileSource({ appVersion: system.appVersion }),
    documents: createDocumentsService(files),
    backgroundLocation: createBackgroundLocationService(),
    notifications: createNotificationService(),
    speech: createSpeechService(),
    print: createPrintService(),
    directories: createDirectoriesService(),
    datePicker: createDatePickerService(),
    stamper: createStamperService(),
    glance: createGlanceService(files),
    shortcuts: createShortcutsService(),
    voiceInput: createVoiceInputService(),
  };
}
