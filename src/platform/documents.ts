import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentsService } from '../services/documents';

export function createDocumentsService(): DocumentsService {
  return {
    async pickDocument() {
      // Providers disagree on the MIME types of GPX and KML, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*' });
      return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
    },
  };
}
