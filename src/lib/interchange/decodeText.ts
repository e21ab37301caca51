import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** chardet takes about 14 µs a byte without a JIT, so it gets a sample, from the first byte that is not ASCII. */
const SAMPLE_SIZE_BYTES = 8192;

export function decodeXml(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
}

export function decodeCsv(bytes: Uint8Array, encoding?: string): string {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_SIZE_BYTES / 2);
  return legacyHookDecode(bytes, encoding ?? detect(bytes.subarray(start, start + SAMPLE_SIZE_BYTES)) ?? undefined);
}
