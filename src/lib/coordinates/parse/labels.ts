// The words that announce a coordinate: "MGRS:", "grid ref", "Locator".
import type { PositionFormat } from '../types';
import type { ReaderContext } from './candidate';
import { compilePattern, joinWords, LETTERS, matchAt } from './patterns';

const GRID_FORMATS: PositionFormat[] = ['mgrs', 'usng', 'utm', 'bng', 'maidenhead'];
export const ANGLE_FORMATS: PositionFormat[] = ['dd', 'ddm', 'dms'];

const LABEL_GROUPS: { formats: PositionFormat[]; words: string[] }[] = [
  { formats: ['mgrs'], words: ['MGRS', 'UTMREF', 'MGRS GRID'] },
  { formats: ['usng'], words: ['USNG', 'USNG GRID'] },
  { formats: ['utm'], words: ['UTM', 'UPS'] },
  { formats: ['georef'], words: ['GEOREF', 'GEO REF'] },
  { formats: ['maidenhead'], words: ['MAIDENHEAD', 'LOCATOR', 'QTH', 'QRA'] },
  { formats: ['bng'], words: ['BNG', 'NGR', 'OSGR', 'OS', 'OS GRID', 'OS GRID REF', 'OS REF', 'BRITISH GRID'] },
  {
    formats: GRID_FORMATS,
    words: ['GR', 'G.R', 'GRID', 'GRID NO', 'GRID NUMBER', 'GRID REF', 'GRID REFERENCE', 'GRID SQUARE'],
  },
  {
    formats: ANGLE_FORMATS,
    words: [
      'GPS',
      'DD',
      'DDM',
      'DMS',
      'LATLON',
      'LATLNG',
      'LAT/LON',
      'LAT/LONG',
      'LAT/LNG',
      'LON/LAT',
      'LONG/LAT',
      'LNG/LAT',
    ],
  },
  {
    formats: [...GRID_FORMATS, ...ANGLE_FORMATS, 'local'],
    words: ['LOCATION', 'LOC', 'POSITION', 'POS', 'POSN', 'COORDINATES', 'COORDINATE', 'COORDS', 'KOORDINATEN', 'VIC'],
  },
];

const FORMATS_BY_LABEL = new Map(
  LABEL_GROUPS.flatMap(({ formats, words }) => words.map((word) => [word.replace(/ /g, ''), formats])),
);

const LABEL_WORDS = joinWords(LABEL_GROUPS.flatMap(({ words }) => words));
const LABEL_BEFORE = compilePattern(`(?<=(?<![${LETTERS}])(${LABEL_WORDS})(?: IS)?[\\s.:=#(-]{0,3})`);
const CONTENT_AHEAD = compilePattern(`[^0-9${LETTERS}]*[0-9${LETTERS}]`);

/** Returns the formats that the label directly before `index` announces; none without a label. */
export function getLabelledFormats(text: string, index: number): PositionFormat[] {
  const match = index > 0 && matchAt(LABEL_BEFORE, text, index);
  return (match && FORMATS_BY_LABEL.get(match[1].replace(/ /g, ''))) || [];
}

/** Whether the span is known to be one of `formats`: by the chosen format, by a label, or by filling the input. */
export function isAnnounced(context: ReaderContext, start: number, end: number, formats: PositionFormat[]): boolean {
  if (context.format !== undefined) return true;
  if (start === context.contentStart && !matchAt(CONTENT_AHEAD, context.text, end)) return true;
  return getLabelledFormats(context.text, start).some((format) => formats.includes(format));
}

/** Whether the chosen format, or else a label before `index`, asks for `format` and nothing else. */
export function isOnlyFormat(context: ReaderContext, index: number, format: PositionFormat): boolean {
  const formats = context.format ? [context.format] : getLabelledFormats(context.text, index);
  return formats.length === 1 && formats[0] === format;
}
