import { extractDatumName } from './datumNames';
import { findCandidates, type LocatedCandidate } from './findCandidates';
import { readStandardMgrs } from './mgrsReader';
import { normalizeText, type NormalizedText } from './normalizeText';
import type { CoordinateMatch, ParseError, ParseOptions, ParseResult, Rejection, TextSpan } from './types';

export const MAX_TEXT_LENGTH = 20_000;

function getSourceSpan({ start, end }: LocatedCandidate, { sourceIndices }: NormalizedText): TextSpan {
  return sourceIndices ? { start: sourceIndices[start], end: sourceIndices[end] } : { start, end };
}

/** Explains an input without any candidate. With a chosen format, the cause may be that it has another one. */
function explainNoCandidates(text: string, options: ParseOptions): ParseError {
  const otherCandidates = options.format ? findCandidates(text, { ...options, format: undefined }) : [];
  const [otherReading] = otherCandidates.flatMap(({ readings }) => readings);
  if (otherReading) return { code: 'otherFormat', values: { format: otherReading.format } };
  return { code: 'noCoordinates', values: {} };
}

/** Finds every coordinate in typed, pasted or recognized text, in time proportional to its length. */
export function parseCoordinates(source: string, options: ParseOptions = {}): ParseResult {
  if (source.length > MAX_TEXT_LENGTH) {
    return { matches: [], rejections: [], error: { code: 'textTooLong', values: { maximum: MAX_TEXT_LENGTH } } };
  }
  if (options.format === 'mgrs' || options.format === 'usng') {
    const match = readStandardMgrs(source, options.format, options.datum);
    if (match) return { matches: [match], rejections: [] };
  }

  const normalized = normalizeText(source);
  const { text, datumName } = extractDatumName(normalized.text);
  const matches: CoordinateMatch[] = [];
  const rejections: Rejection[] = [];
  for (const candidate of findCandidates(text, options)) {
    const span = getSourceSpan(candidate, normalized);
    if (candidate.error) rejections.push({ span, error: candidate.error });
    else matches.push({ ...candidate.readings[0], span, alternatives: candidate.readings.slice(1) });
  }
  if (matches.length > 0 || text.trim() === '') return { matches, rejections, datumName };
  return { matches, rejections, datumName, error: rejections[0]?.error ?? explainNoCandidates(text, options) };
}
