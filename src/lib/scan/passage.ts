// A passage is the text of one or more rows, with a way back from its characters to the recognized lines.
import type { TextSpan } from '../coordinates/parse/types';
import type { Row } from './pageLayout';
import type { SourceRange } from './types';

/** `textStart` is the index in the recognized line that corresponds to `start`. */
type Segment = TextSpan & { lineIndex: number; textStart: number };

export type Passage = { text: string; segments: Segment[] };

/** Joins the cells of a row with spaces, and the rows with line breaks. */
export function createPassage(rows: Row[]): Passage {
  let text = '';
  const segments: Segment[] = [];
  for (const row of rows) {
    row.forEach(({ text: lineText, lineIndex, textStart = 0, textEnd, suffix = '' }, cellIndex) => {
      if (text !== '') text += cellIndex === 0 ? '\n' : ' ';
      const cellText = lineText.slice(textStart, textEnd);
      segments.push({ lineIndex, textStart, start: text.length, end: text.length + cellText.length });
      text += cellText + suffix;
    });
  }
  return { text, segments };
}

export function doSpansOverlap(first: TextSpan, second: TextSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

export function listSourceRanges({ segments }: Passage, span: TextSpan, captureIndex: number): SourceRange[] {
  return segments
    .filter((segment) => doSpansOverlap(segment, span))
    .map(({ lineIndex, textStart, start, end }) => ({
      captureIndex,
      lineIndex,
      start: Math.max(span.start, start) - start + textStart,
      end: Math.min(span.end, end) - start + textStart,
    }));
}
