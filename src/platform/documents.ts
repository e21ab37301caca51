import { getDocumentAsync } from 'expo-document-picker';

import { ignoreError } from '../lib/concurrency/ignoreError';
import type { DocumentsService } from '../services/documents';
import type { FilesService } from '../services/files';

/** Where expo-document-picker copies each picked file, within the cache directory. It never deletes a copy. */
const COPY_DIRECTORY_NAME = 'DocumentPicker';

/** Also deletes the copies from earlier launches, which hold positions and can be as large as a backup. */
export function createDocumentsService(files: FilesService): DocumentsService {
  files.deleteDirectory(files.getCacheUri(COPY_DIRECTORY_NAME)).catch(ignoreError);
  return {
    async pickDocument() {
      // Providers disagree on the MIME types of GPX and KML, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
    },
  };
}
