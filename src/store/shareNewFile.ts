import type { StoreDependencies } from './dependencies';

const EXPORT_DIRECTORY = 'exports';

export type NewFile = { name: string; mimeType: string; write: (uri: string) => Promise<void> };

/** Writes a file to the cache and opens the share sheet. The file stays until the next one, because the receiving app reads it later. */
export async function shareNewFile(
  { files, share }: Pick<StoreDependencies, 'files' | 'share'>,
  { name, mimeType, write }: NewFile,
): Promise<void> {
  await files.deleteDirectory(files.getCacheUri(EXPORT_DIRECTORY));
  const uri = files.getCacheUri(`${EXPORT_DIRECTORY}/${name}`);
  try {
    await write(uri);
  } catch (error) {
    await files.deleteFile(uri);
    throw error;
  }
  await share.shareFile(uri, mimeType);
}
