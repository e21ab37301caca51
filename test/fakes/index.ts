import { createFakeBackgroundLocation } from './backgroundLocation';
import { createFakeCamera } from './camera';
import { createFakeDatabaseFile } from './database';
import { createFakeDatePicker } from './datePicker';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeClock,
  createFakeFlags,
  createFakeHaptics,
  createFakeIds,
  createFakeLinks,
  createFakeLocale,
  createFakeShare,
  createFakeSystem,
} from './device';
import { createFakeDirectories } from './directories';
import { createFakeDocuments } from './documents';
import { createFakeFiles } from './files';
import { createFakeGlance } from './glance';
import { createFakeShortcuts } from './shortcuts';
import { createFakeImages } from './images';
import { createFakeLocation } from './location';
import { createFakeMapView } from './mapView';
import { createFakeNotifications } from './notifications';
import { createFakeOrientation } from './orientation';
import { createFakePrint } from './print';
import { createFakeRecognizer } from './recognizer';
import { createFakeSpeech } from './speech';
import { createFakeStamper } from './stamper';
import { createFakeTileSource } from './tileSource';
import { createFakeVoiceInput } from './voiceInput';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const clock = createFakeClock();
  const files = createFakeFiles();
  return {
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    clock,
    databaseFile: createFakeDatabaseFile(),
    files,
    flags: createFakeFlags(),
    haptics: createFakeHaptics(),
    ids: createFakeIds(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    share: createFakeShare(),
    system: createFakeSystem(),
    camera: createFakeCamera(),
    images: createFakeImages(),
    recognizer: createFakeRecognizer(),
    mapView: createFakeMapView(),
    location: createFakeLocation({ clock }),
    orientation: createFakeOrientation(),
    tileSource: createFakeTileSource(),
    documents: createFakeDocuments(),
    backgroundLocation: createFakeBackgroundLocation(),
    notifications: createFakeNotifications(),
    speech: createFakeSpeech(),
    print: createFakePrint(files),
    directories: createFakeDirectories({ files }),
    datePicker: createFakeDatePicker(),
    stamper: createFakeStamper(),
    glance: createFakeGlance(),
    shortcuts: createFakeShortcuts(),
    voiceInput: createFakeVoiceInput(),
  };
}
