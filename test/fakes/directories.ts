import type { DirectoriesService } from '../../src/services/directories';
import type { FilesService } from '../../src/services/files';

type FakeDirectoriesOptions = { files: FilesService; isAvailable?: () => boolean };

/** One cloud directory inside `files`. Devices that share `files` share the directory. */
export function createFakeDirectories({ files, isAvailable = () => true }: FakeDirectoriesOptions) {
  const directory = { uri: files.getDataUri('cloud'), name: 'Rescue team' };

  function assertAvailable(uri: string) {
    if (!isAvailable()) throw new Error(`Access to ${uri} is denied.`);
  }

  async function overwriteFile(fileUri: string, text: string) {
    assertAvailable(fileUri);
    await files.write(fileUri, text);
  }

  const service: DirectoriesService = {
    pickDirectory: async () => (isAvailable() ? directory : null),
    listFiles: async (directoryUri) => {
      assertAvailable(directoryUri);
      const names = await files.listFileNames(directoryUri);
      return names.map((name) => ({ uri: `${directoryUri}/${name}`, name, mimeType: null }));
    },
    createFile: async (directoryUri, name) => {
      await overwriteFile(`${directoryUri}/${name}`, '');
      return `${directoryUri}/${name}`;
    },
    overwriteFile,
  };
  return { ...service, directory };
}
