import Papa from 'papaparse';

import { ImportError, MAX_POINT_COUNT } from '../importError';
import { isMappingComplete, suggestMapping } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;
/** Leaves room for an empty row after each point. */
const MAX_ROW_COUNT = 2 * MAX_POINT_COUNT + HEADER_SEARCH_ROW_COUNT;
/** One recognized word is as likely to be a title or a waypoint name. */
const MIN_HEADER_FIELD_COUNT = 2;

/** `headerIndex` is -1 when no row is recognized as a header. */
export type CsvTable = { rows: string[][]; headerIndex: number };

/** Papa Parse guesses from column counts, which a title row or decimal commas mislead. The header decides instead. */
function findHeader(text: string): { delimiter: string; rowIndex: number } | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, mapping: suggestMapping(cells) }),
    ),
  );
  return (
    candidates.find(({ mapping }) => isMappingComplete(mapping)) ??
    candidates.find(({ mapping }) => Object.keys(mapping.columns).length >= MIN_HEADER_FIELD_COUNT)
  );
}

export function readTable(source: string): CsvTable {
  const text = source.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: header?.delimiter,
    newline: '\n',
    preview: MAX_ROW_COUNT,
    // Fast mode splits the whole text into lines before it applies `preview`.
    fastMode: false,
  });
  if (meta.truncated) throw new ImportError('tooManyPoints');
  // A stray quote merges the following rows into one cell, which would lose them without a report.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new ImportError('unclosedQuote', { rowNumber: (quoteError.row ?? 0) + 1 });
  return { rows: data, headerIndex: header?.rowIndex ?? -1 };
}
