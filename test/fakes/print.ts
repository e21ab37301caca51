import type { FilesService } from '../../src/services/files';
import type { PaperSize } from '../../src/lib/routeCard';

export function createFakePrint(files: FilesService) {
  const documents: { html: string; pageSize: PaperSize }[] = [];
  return {
    documents,
    createPdf: async (html: string, pageSize: PaperSize) => {
      documents.push({ html, pageSize });
      const uri = files.getCacheUri(`print/${documents.length}.pdf`);
      await files.write(uri, '%PDF-1.4');
      return uri;
    },
  };
}
