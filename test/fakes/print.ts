import type { FilesService } from '../../src/services/files';
import type { PageSize } from '../../src/services/print';

export function createFakePrint(files: FilesService) {
  const documents: { html: string; pageSize: PageSize }[] = [];
  return {
    documents,
    createPdf: async (html: string, pageSize: PageSize) => {
      documents.push({ html, pageSize });
      const uri = files.getCacheUri(`print/${documents.length}.pdf`);
      await files.write(uri, '%PDF-1.4');
      return uri;
    },
  };
}
