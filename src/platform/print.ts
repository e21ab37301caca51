import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../services/print';

export function createPrintService(): PrintService {
  return { createPdf: async (html, pageSize) => (await printToFileAsync({ html, ...pageSize })).uri };
}
