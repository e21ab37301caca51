import type { Services } from '../../src/services';
import { getSimulatedNowMs } from './simulator/simulator';
import { createBackgroundLocationStandIn } from './standIns/backgroundLocation';
import { createPreviewDatabaseFile } from './standIns/database';
import { createBrowserDatePicker } from './standIns/datePicker';
import {
  createPreviewAppState,
  createPreviewClipboard,
  createPreviewFlags,
  createPreviewHaptics,
  createPreviewLinks,
  createPreviewShare,
} from './standIns/device';
import { createPreviewDirectories } from './standIns/directories';
import { createBrowserDocuments } from './standIns/documents';
import { createPreviewFiles } from './standIns/files';
import type { FileStorage } from './standIns/fileStorage';
import { createGlanceStandIn, createShortcutsStandIn } from './standIns/glance';
import { createPreviewLocale } from './standIns/locale';
import { createNotificationStandIn } from './standIns/notifications';
import { createPreviewPrint } from './standIns/print';
import { createSpeechStandIn } from './standIns/speech';
import { createCanvasStamper } from './standIns/stamper';
import { createPreviewSystem } from './standIns/system';
import { createWebcamCamera } from './standIns/camera';
import { createBrowserImages } from './standIns/images';
import { createTesseractRecognizer } from './standIns/recognizer';
import { createMapViewStandIn } from './standIns/mapView';
import { createLocationStandIn } from './standIns/location';
import { createOrientationStandIn } from './standIns/orientation';
import { createSampleTileSource } from './standIns/tileSource';
import { createVoiceInputStandIn } from './standIns/voiceInput';

export function createPreviewServices(storage: FileStorage): Services {
  const clock = { getNowMs: getSimulatedNowMs };
  const files = createPreviewFiles(storage);
  return {
    appState: createPreviewAppState(),
    clipboard: createPreviewClipboard(),
    clock,
    databaseFile: createPreviewDatabaseFile(storage),
    files,
    flags: createPreviewFlags(),
    haptics: createPreviewHaptics(),
    ids: { createId: () => crypto.randomUUID() },
    links: createPreviewLinks(),
    locale: createPreviewLocale(),
    share: createPreviewShare(files),
    system: createPreviewSystem(),
    camera: createWebcamCamera(),
    images: createBrowserImages(),
    recognizer: createTesseractRecognizer(),
    mapView: createMapViewStandIn(files),
    location: createLocationStandIn(),
    orientation: createOrientationStandIn(),
    tileSource: createSampleTileSource(),
    documents: createBrowserDocuments(),
    backgroundLocation: createBackgroundLocationStandIn(),
    notifications: createNotificationStandIn(),
    speech: createSpeechStandIn(),
    print: createPreviewPrint(files),
    directories: createPreviewDirectories(files),
    datePicker: createBrowserDatePicker(),
    stamper: createCanvasStamper(),
    glance: createGlanceStandIn(files),
    shortcuts: createShortcutsStandIn(),
    voiceInput: createVoiceInputStandIn(),
  };
}
