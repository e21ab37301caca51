import type { PaperSize } from '../lib/routeCard';

export type PrintService = {
  /** Renders `html` without page margins. Resolves to the URI of a temporary PDF file, which the caller deletes. */
  createPdf: (html: string, pageSize: PaperSize) => Promise<string>;
};
