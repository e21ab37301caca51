import type { FilesService } from '../../../src/services/files';
import type { PrintService } from '../../../src/services/print';

/** A web page cannot write a PDF, so the development server renders it. */
export function createPreviewPrint(files: FilesService): PrintService {
  return {
    async createPdf(html, pageSize) {
      const response = await fetch('/preview/print', { method: 'POST', body: JSON.stringify({ html, pageSize }) });
      if (!response.ok) throw new Error(`POST /preview/print returned status ${response.status}.`);
      const uri = files.getCacheUri(`print/${crypto.randomUUID()}.pdf`);
      await files.write(uri, new Uint8Array(await response.arrayBuffer()));
      return uri;
    },
  };
}
