import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../services/print';

/** Android's WebView otherwise follows the system's font size, and larger text would overflow the pages. */
const TEXT_ZOOM_PERCENT = 100;

export function createPrintService(): PrintService {
  return {
    createPdf: async (html, pageSize) =>
      (await printToFileAsync({ html, ...pageSize, textZoom: TEXT_ZOOM_PERCENT })).uri,
  };
}
