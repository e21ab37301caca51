import type { ExternalDocument } from '../../src/services/documents';

/** The picker returns the document of the last `selectDocument` call; before that, the user cancels. */
export function createFakeDocuments() {
  let selectedDocument: ExternalDocument | null = null;
  return {
    pickDocument: async () => selectedDocument,
    selectDocument: (document: ExternalDocument | null) => void (selectedDocument = document),
  };
}
