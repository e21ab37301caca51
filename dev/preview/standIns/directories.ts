import type { DirectoriesService, ExternalDirectory } from '../../../src/services/directories';
import type { FilesService } from '../../../src/services/files';
import { createFakeDirectories } from '../../../test/fakes/directories';
import { simulator } from '../simulator/simulator';

/** The picker returns the one directory that the simulated teammate also uses. */
export function createPreviewDirectories(files: FilesService): DirectoriesService & { directory: ExternalDirectory } {
  return createFakeDirectories({ files, isAvailable: () => simulator.getState().hasCloudStorage });
}
