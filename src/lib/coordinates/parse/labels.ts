// The words that announce a coordinate: "MGRS:", "grid ref", "Locator".
import type { PositionFormat } from '../types';
import { joinWords, LETTERS } from './patterns';

const GRID_FORMATS: PositionFormat[] = ['mgrs', 'usng', 'utm', 'bng', 'maidenhead'];
const ANGLE_FORMATS: PositionFormat[] = ['dd', 'ddm', 'dms'];

const LABEL_GROUPS: { formats: PositionFormat[]; words: string[] }[] = [
  { formats: ['mgrs'], words: ['MGRS', 'UTMREF', 'MGRS GRID'] },
  { formats: ['usng'], words: ['USNG', 'USNG GRID'] },
  { formats: ['utm'], words: ['UTM', 'UPS'] },
  { formats: ['georef'], words: ['GEOREF', 'GEO REF'] },
  { formats: ['maidenhead'], words: ['MAIDENHEAD', 'LOCATOR', 'QTH', 'QRA'] },
  { formats: ['bng'], words: ['BNG', 'NGR', 'OSGR', 'OS', 'OS GRID', 'OS GRID REF', 'OS REF', 'BRITISH GRID'] },
  { formats: GRID_FORMATS, words: ['GR', 'GRID', 'GRID REF', 'GRID REFERENCE', 'GRID SQUARE'] },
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
const TRAILING_LABEL = new RegExp(`(?:^|[^${LETTERS}])(${LABEL_WORDS})(?: IS)?[\\s.:=#(-]{0,3}$`);

/** Longer than any label with its separator. */
const LOOK_BEHIND_LENGTH = 24;

/** Returns the formats that the label directly before `index` announces; none without a label. */
export function getLabelledFormats(text: string, index: number): PositionFormat[] {
  if (index === 0) return [];
  const match = TRAILING_LABEL.exec(text.slice(Math.max(0, index - LOOK_BEHIND_LENGTH), index));
  return (match && FORMATS_BY_LABEL.get(match[1].replace(/ /g, ''))) ?? [];
}

/** Whether the chosen format, or else a label before `index`, asks for `format` and nothing else. */
export function isOnlyFormat(
  context: { text: string; format?: PositionFormat },
  index: number,
  format: PositionFormat,
): boolean {
  const formats = context.format ? [context.format] : getLabelledFormats(context.text, index);
  return formats.length === 1 && formats[0] === format;
}
