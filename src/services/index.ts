import type { AppStateService } from './appState';
import type { CameraService } from './camera';
import type { ClipboardService } from './clipboard';
import type { ClockService } from './clock';
import type { DatabaseFileService } from './database';
import type { FilesService } from './files';
import type { FlagsService } from './flags';
import type { HapticsService } from './haptics';
import type { IdsService } from './ids';
import type { ImageService } from './images';
import type { LinksService } from './links';
import type { LocaleService } from './locale';
import type { Recognizer } from './recognizer';
import type { ShareService } from './share';
import type { SystemService } from './system';

/** Everything that touches the device. */
export type Services = {
  appState: AppStateService;
  clipboard: ClipboardService;
  clock: ClockService;
  databaseFile: DatabaseFileService;
  files: FilesService;
  flags: FlagsService;
  haptics: HapticsService;
  ids: IdsService;
  links: LinksService;
  locale: LocaleService;
  share: ShareService;
  system: SystemService;
  camera: CameraService;
  images: ImageService;
  recognizer: Recognizer;
};
