import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { SlicedTask } from './runTask';

const CHUNK_SIZE_BYTES = 65_536;
/** chardet takes about 14 µs a byte without a JIT, so it gets a sample around the first byte that is not ASCII. */
const SAMPLE_SIZE_BYTES = 4096;
/** Covers the XML declaration. Beyond it, the sniffer would obey a `meta` tag in the HTML of a description. */
const DECLARATION_SIZE_BYTES = 100;
/** chardet's confidence in a sample that has no valid multi-byte sequence. */
const NO_UTF8_EVIDENCE_CONFIDENCE = 10;

function getXmlEncoding(bytes: Uint8Array): string {
  return getEncoding(bytes, { defaultEncoding: 'utf-8', maxBytes: DECLARATION_SIZE_BYTES });
}

function* takeSample(bytes: Uint8Array): SlicedTask<Uint8Array> {
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const index = bytes.subarray(start, start + CHUNK_SIZE_BYTES).findIndex((byte) => byte > 0x7f);
    if (index !== -1)
      return bytes.subarray(Math.max(0, start + index - SAMPLE_SIZE_BYTES / 2)).subarray(0, SAMPLE_SIZE_BYTES);
    yield;
  }
  return new Uint8Array();
}

/** chardet can rank a code page above valid UTF-8, which text in a code page practically never is. */
function* guessEncoding(bytes: Uint8Array): SlicedTask<string> {
  const matches = analyse(yield* takeSample(bytes));
  const utf8 = matches.find(({ name, confidence }) => name === 'UTF-8' && confidence > NO_UTF8_EVIDENCE_CONFIDENCE);
  return (utf8 ?? matches[0])?.name ?? 'UTF-8';
}

/** Converts every line ending to a line feed. */
function* decodeText(bytes: Uint8Array, encoding: string): SlicedTask<string> {
  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  let previousPart = '';
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const end = start + CHUNK_SIZE_BYTES;
    const part = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    const splitsLineEnding = previousPart.endsWith('\r') && part.startsWith('\n');
    parts.push((splitsLineEnding ? part.slice(1) : part).replace(/\r\n?/g, '\n'));
    previousPart = part;
    yield;
  }
  return parts.join('');
}

/** Decodes the first few bytes of a file of any kind. */
export function decodeSignature(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, getXmlEncoding(bytes));
}

export function decodeXml(bytes: Uint8Array): SlicedTask<string> {
  return decodeText(bytes, getXmlEncoding(bytes));
}

export function* decodeCsv(bytes: Uint8Array, encoding?: string): SlicedTask<string> {
  return yield* decodeText(bytes, getBOMEncoding(bytes) ?? encoding ?? (yield* guessEncoding(bytes)));
}
