import type { DocumentKind } from '../../lib/interchange/documentKind';

/** The screen that opens each kind of file. Each takes the parameters `{ document }`. */
export const DOCUMENT_ROUTES = {
  backup: 'Restore',
  json: 'TeamDocument',
  zip: 'Import',
  xml: 'Import',
  binary: 'Import',
  other: 'Import',
} as const satisfies Record<DocumentKind, string>;
