import { BACKUP_SIGNATURE } from '../backup/format';
import { decodeXml } from './decodeText';

/** The number of leading bytes that `detectDocumentKind` examines. */
export const SIGNATURE_SIZE_BYTES = 512;

export type DocumentKind = 'backup' | 'json' | 'zip' | 'xml' | 'other';

/** Goes by content, because an Android content URI often has no file name and mail apps rename attachments. */
export function detectDocumentKind(bytes: Uint8Array): DocumentKind {
  const start = decodeXml(bytes.subarray(0, SIGNATURE_SIZE_BYTES)).trimStart();
  if (start.startsWith(BACKUP_SIGNATURE)) return 'backup';
  if (start.startsWith('{')) return 'json';
  if (start.startsWith('PK\u0003\u0004')) return 'zip';
  return start.startsWith('<') ? 'xml' : 'other';
}
