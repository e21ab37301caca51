import type { DocumentsService } from '../../../src/services/documents';

/** The document picker is the browser's file chooser. */
export function createBrowserDocuments(): DocumentsService {
  return {
    pickDocument: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { uri: URL.createObjectURL(file), name: file.name } : null);
        };
        input.oncancel = () => resolve(null);
        input.click();
      }),
  };
}
