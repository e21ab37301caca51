import { BACKUP_SIGNATURE } from '../backup/format';
import { decodeSignature } from './decodeText';

/** The number of leading bytes that `detectDocumentKind` examines. */
export const SIGNATURE_SIZE_BYTES = 512;

/** Control characters that no text file contains. */
const BINARY_CHARACTER = /[\u0000-\u0008]/;

export type DocumentKind = 'backup' | 'json' | 'zip' | 'xml' | 'binary' | 'other';

/** Goes by content, because an Android content URI often has no file name and mail apps rename attachments. */
export function detectDocumentKind(bytes: Uint8Array): DocumentKind {
  const start = decodeSignature(bytes.subarray(0, SIGNATURE_SIZE_BYTES)).trimStart();
  if (start.startsWith(BACKUP_SIGNATURE)) return 'backup';
  if (start.startsWith('{')) return 'json';
  if (start.startsWith('PK\u0003\u0004')) return 'zip';
  if (start.startsWith('<')) return 'xml';
  return BINARY_CHARACTER.test(start) ? 'binary' : 'other';
}
