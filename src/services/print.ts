/** In PostScript points. */
export type PageSize = { width: number; height: number };

export type PrintService = {
  /** Renders `html` without page margins. Resolves to the URI of a temporary PDF file, which the caller deletes. */
  createPdf: (html: string, pageSize: PageSize) => Promise<string>;
};
