import { createCollector, type Collector } from './collector';
import { readCsv } from './csv/readCsv';
import { decodeCsv, decodeXml } from './decodeText';
import { detectDocumentKind } from './documentKind';
import { assertFileSize, ImportError } from './importError';
import { createGpxHandler } from './readGpx';
import { convertPlacemarks, createKmlHandler, type Placemark } from './readKml';
import { readXml, type XmlHandler } from './readXml';
import { runTask, type SlicedTask, type TaskOptions } from './runTask';
import type { CsvOptions, ImportFormat, ImportResult } from './types';
import { unzipKml } from './unzipKml';

const KML_ROOT_ELEMENTS = ['kml', 'document', 'folder', 'placemark'];

type ReportProgress = (fraction: number) => void;

function* readXmlFiles(
  files: Uint8Array[],
  collector: Collector,
  onProgress: ReportProgress,
): SlicedTask<ImportFormat> {
  const placemarks: Placemark[] = [];
  let format: ImportFormat = 'kml';

  function createHandler(rootName: string): XmlHandler {
    if (KML_ROOT_ELEMENTS.includes(rootName)) return createKmlHandler(placemarks);
    if (rootName !== 'gpx') throw new ImportError('unsupportedFormat');
    format = 'gpx';
    return createGpxHandler(collector);
  }

  for (const [index, file] of files.entries()) {
    const xml = yield* decodeXml(file);
    yield* readXml(xml, createHandler, (fraction) => onProgress((index + fraction) / files.length));
  }
  yield* convertPlacemarks(placemarks, collector);
  return format;
}

function* readFile(
  bytes: Uint8Array,
  fileName: string,
  options: CsvOptions,
  onProgress: ReportProgress,
): SlicedTask<ImportResult> {
  const collector = createCollector();
  const { content, skippedRows } = collector;
  const kind = detectDocumentKind(bytes);
  if (kind === 'zip' || kind === 'xml') {
    const files = kind === 'zip' ? yield* unzipKml(bytes) : [bytes];
    const format = yield* readXmlFiles(files, collector, onProgress);
    if (Object.values(content).some((records) => records.length > 0)) return { ...content, skippedRows, format };
    if (skippedRows.some(({ reason }) => reason === 'invalidCoordinates')) return { ...content, skippedRows, format };
    throw new ImportError(skippedRows.some(({ reason }) => reason === 'linkedContent') ? 'onlyLinks' : 'noCoordinates');
  }

  if (kind !== 'other') throw new ImportError('unsupportedFormat');
  const text = yield* decodeCsv(bytes, options.encoding);
  if (text.trim() === '') throw new ImportError('emptyFile');
  if (/\.(gpx|kml)$/i.test(fileName)) throw new ImportError('malformedXml');
  if (/\.kmz$/i.test(fileName)) throw new ImportError('malformedArchive');
  const csvLayout = yield* readCsv(text, options, collector, onProgress);
  return { ...content, skippedRows, format: 'csv', csvLayout };
}

/**
 * Reads a GPX, KML, KMZ or CSV file in slices, so that the event loop keeps running. Rejects with an `ImportError`
 * when the whole file is refused, and with an AbortError when `options.signal` is aborted.
 */
export async function parseImportFile(
  bytes: Uint8Array,
  fileName: string,
  options: CsvOptions & TaskOptions = {},
): Promise<ImportResult> {
  assertFileSize(bytes.length);
  return runTask(
    readFile(bytes, fileName, options, (fraction) => options.onProgress?.(fraction)),
    options.signal,
  );
}
