import { createFakeDatabaseFile } from './database';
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
import { createFakeFiles } from './files';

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
  };
}
