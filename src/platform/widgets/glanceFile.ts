import type { FilesService } from '../../services/files';
import type { GlanceService } from '../../services/glance';

/** targets/app-intents/MyGridIntent.swift reads this file. System backups exclude its directory. */
export const GLANCE_FILE_NAME = 'glance.json';

export function createGlanceFile(files: FilesService): Pick<GlanceService, 'readStoredJson' | 'writeStoredJson'> {
  const uri = files.getDataUri(GLANCE_FILE_NAME);
  return {
    readStoredJson: async () =>
      (await files.getSizeBytes(uri)) === null ? null : new TextDecoder().decode(await files.readBytes(uri)),
    writeStoredJson: (json) => files.write(uri, json),
  };
}
