import type { PageAnalysis, SourceRange } from '../scan/types';
import {
  convertInvalidCandidate,
  convertMatch,
  createRow,
  getNextRowId,
  type RowContent,
  type ScanRow,
} from './scanRow';

/**
 * Updates `rows` with a newer analysis of the same page. A row keeps its id while it covers the
 * same characters. A locked row also keeps its text, and stays even if the analysis has lost it.
 */
export function mergeAnalysis(rows: ScanRow[], analysis: PageAnalysis): ScanRow[] {
  const unmatchedRows = new Set(rows);
  let nextId = getNextRowId(rows);

  const mergedRows = listInPageOrder(analysis).map((content) => {
    const row = [...unmatchedRows].find((candidate) => haveCommonSource(candidate.sources, content.sources));
    if (!row) return createRow(content, nextId++);
    unmatchedRows.delete(row);
    return row.isLocked ? refineLockedRow(row, content) : { ...row, ...content };
  });

  for (const row of unmatchedRows) {
    if (row.isLocked) mergedRows.splice(rows.indexOf(row), 0, row);
  }
  return mergedRows;
}

/** Inserts each invalid candidate before the first match that follows it in a capture that saw both. */
function listInPageOrder({ matches, invalidCandidates }: PageAnalysis): RowContent[] {
  const contents = matches.map(convertMatch);
  for (const candidate of invalidCandidates) {
    const [source] = candidate.sources;
    const nextIndex = contents.findIndex(({ sources }) => {
      const other = sources.find(({ captureIndex }) => captureIndex === source.captureIndex);
      return other !== undefined && (other.lineIndex - source.lineIndex || other.start - source.start) > 0;
    });
    contents.splice(nextIndex < 0 ? contents.length : nextIndex, 0, convertInvalidCandidate(candidate));
  }
  return contents;
}

function refineLockedRow(row: ScanRow, content: RowContent): ScanRow {
  if (row.isEdited) return row;
  if (content.text === row.text) return { ...row, ...content, label: row.label, isContradicted: false };
  if (!content.reading) return row;
  const alternatives = [content.reading, ...content.alternatives].filter(({ text }) => text !== row.text);
  return { ...row, alternatives, confidence: 'low', isContradicted: true };
}

function haveCommonSource(sources: SourceRange[], otherSources: SourceRange[]): boolean {
  return sources.some((source) =>
    otherSources.some(
      (other) =>
        source.captureIndex === other.captureIndex &&
        source.lineIndex === other.lineIndex &&
        source.start < other.end &&
        other.start < source.end,
    ),
  );
}
