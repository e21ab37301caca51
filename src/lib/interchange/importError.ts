import type { CsvLayout } from './types';

export const MAX_FILE_SIZE_BYTES = 50_000_000;
export const MAX_POINT_COUNT = 500_000;
export const MAX_NESTING_DEPTH = 64;

const MESSAGES = {
  emptyFile: 'The file is empty.',
  fileTooLarge: `The file or its unzipped content exceeds ${MAX_FILE_SIZE_BYTES} bytes.`,
  tooManyPoints: `The file has more than ${MAX_POINT_COUNT} points.`,
  nestingTooDeep: `The XML nesting depth exceeds ${MAX_NESTING_DEPTH}.`,
  entityDeclaration: 'The XML declares entities, which are not expanded.',
  malformedXml: 'The XML is malformed or truncated.',
  malformedArchive: 'The ZIP archive is malformed or truncated.',
  unclosedQuote: 'A quoted CSV field is not closed.',
  unsupportedFormat: 'The file is not GPX, KML, KMZ or CSV.',
  missingColumns: 'The CSV mapping has no name column or no coordinate columns.',
  noCoordinates: 'The file has no coordinates.',
  onlyLinks: 'The file has only network links, which are not fetched.',
};

export type ImportErrorCode = keyof typeof MESSAGES;

type ImportErrorDetails = { rowNumber?: number; csvLayout?: CsvLayout };

/** The reason why a whole file is refused. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
  ) {
    super(details.rowNumber ? `${MESSAGES[code]} Row: ${details.rowNumber}.` : MESSAGES[code]);
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new ImportError('fileTooLarge');
}
