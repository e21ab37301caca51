import Papa from 'papaparse';

import { ImportError, MAX_POINT_COUNT } from '../importError';
import type { SlicedTask } from '../runTask';
import { isMappingComplete, suggestMapping } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 65_536;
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

function* parseRows(text: string, delimiter: string | undefined): SlicedTask<string[][]> {
  const rows: string[][] = [];
  let pausedParser: Papa.Parser | undefined;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
    // A stray quote merges the following rows into one cell, which would lose them without a report. The unfinished
    // last row of a chunk is not in `data`, and is parsed again with the next chunk.
    const quoteError = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (quoteError) throw new ImportError('unclosedQuote', { rowNumber: rows.length + (quoteError.row ?? 0) + 1 });
    for (const cells of data) rows.push(cells);
    if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyPoints');
    parser.pause();
    pausedParser = parser;
  }

  Papa.parse<string[]>(text, { delimiter, newline: '\n', chunkSize: CHUNK_LENGTH, chunk: handleChunk, complete() {} });
  while (pausedParser) {
    yield;
    const parser = pausedParser;
    pausedParser = undefined;
    parser.resume();
  }
  return rows;
}

/** `text` has line feeds as its line endings. */
export function* readTable(text: string): SlicedTask<CsvTable> {
  const header = findHeader(text);
  return { rows: yield* parseRows(text, header?.delimiter), headerIndex: header?.rowIndex ?? -1 };
}
