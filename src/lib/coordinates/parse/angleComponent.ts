// One half of a latitude and longitude: an angle with its axis label, hemisphere and sign.
import { readAngles, type Angle } from './angle';
import { HEMISPHERE_WORDS } from './hemispheres';
import { normalizeText } from './normalizeText';
import { compilePattern, getMatchEnd, joinWords, matchAt, WORD_END } from './patterns';

export type Axis = 'latitude' | 'longitude';

/** `dash` is a hyphen that may be a minus sign or punctuation, as in "51.5 - 0.12". */
export type Sign = 'none' | 'plus' | 'minus' | 'dash';

export type AngleComponent = {
  angle: Angle;
  sign: Sign;
  /** From a label such as "Lat:". */
  axis?: Axis;
  /** The hemisphere's word or letter as written. */
  hemisphere?: string;
  /** The index of a hemisphere that follows the angle. */
  suffixStart?: number;
  end: number;
};

const LATITUDE_WORDS =
  'Latitude|Latitud|Latitudine|Lat|GPS Latitude|Breite|Breitengrad|Breedtegraad|Szerokość|Enlem|Lintang|Широта|خط العرض|अक्षांश|緯度|纬度|위도|φ|Y';
const LONGITUDE_WORDS =
  'Longitude|Longitud|Longitudine|Long|Lon|Lng|GPS Longitude|Länge|Längengrad|Lengtegraad|Długość|Boylam|Bujur|Долгота|Довгота|خط الطول|देशांतर|経度|经度|경도|λ|X';

const [LATITUDE_WORD, LONGITUDE_WORD] = [LATITUDE_WORDS, LONGITUDE_WORDS].map((words) =>
  joinWords(normalizeText(words).text.split('|')),
);
export const AXIS_WORD = `(?:(${LATITUDE_WORD})|${LONGITUDE_WORD})${WORD_END}`;

/** Fails fast where no word starts. */
const LETTER_AHEAD = /(?![\0-@]|$)/;

const AXIS_LABEL = compilePattern(AXIS_WORD, /(?: ?\((?:°?[NE]|°|DEG|DD)\))?[."']?\s?[:=]?\s?["']?/);
const TRAILING_AXIS_LABEL = compilePattern(/ (?![XY])/, AXIS_WORD);
const HEMISPHERE_PREFIX = compilePattern(/\(?/, LETTER_AHEAD, `(${HEMISPHERE_WORDS})${WORD_END}`, /\)?[.:]? ?/);
const HEMISPHERE_SUFFIX = compilePattern(' ?', LETTER_AHEAD, `(${HEMISPHERE_WORDS})${WORD_END}`);
const PARENTHESIZED_SUFFIX = compilePattern(/ ?\(([NSEW])(?=\))/);
const NMEA_SUFFIX = compilePattern(/,([NSEW])/, WORD_END);
const SIGN = compilePattern(/[-+] ?|MINUS /);
const SIGN_CONTEXT = /[,;:=(] ?$/;

function getAxis(labelMatch: RegExpExecArray): Axis {
  return labelMatch[1] === undefined ? 'longitude' : 'latitude';
}

function classifySign(match: RegExpExecArray | null): Sign {
  if (!match) return 'none';
  if (match[0][0] === '+') return 'plus';
  if (match[0][0] === 'M') return 'minus';
  const before = match.input.slice(Math.max(0, match.index - 2), match.index);
  if (match[0].length > 1) return SIGN_CONTEXT.test(before) ? 'minus' : 'dash';
  return /[A-Z]$/.test(before) ? 'dash' : 'minus';
}

/** Returns the component with each ending that can follow its angle, longest first. */
function listEndings(component: AngleComponent, text: string): AngleComponent[] {
  const endings = [component];
  if (component.hemisphere === undefined) {
    const suffix =
      matchAt(HEMISPHERE_SUFFIX, text, component.end) ??
      matchAt(PARENTHESIZED_SUFFIX, text, component.end) ??
      (component.angle.style === 'compact' ? matchAt(NMEA_SUFFIX, text, component.end) : null);
    if (suffix) {
      const end = getMatchEnd(suffix);
      endings.unshift({ ...component, hemisphere: suffix[1], suffixStart: end - suffix[1].length, end });
    }
  }
  const label = component.axis === undefined && matchAt(TRAILING_AXIS_LABEL, text, endings[0].end);
  if (label)
    endings.unshift({ ...endings[0], axis: getAxis(label), suffixStart: label.index + 1, end: getMatchEnd(label) });
  return endings;
}

/** Returns every component that starts at `start`, longest first. */
export function readAngleComponents(text: string, start: number): AngleComponent[] {
  const startsWithDigit = (text[start] >= '0' && text[start] <= '9') || text[start] === '.';
  const label = startsWithDigit ? null : matchAt(AXIS_LABEL, text, start);
  const prefixStart = label ? getMatchEnd(label) : start;
  const prefix = startsWithDigit ? null : matchAt(HEMISPHERE_PREFIX, text, prefixStart);
  const signStart = prefix ? getMatchEnd(prefix) : prefixStart;
  const signMatch = startsWithDigit ? null : matchAt(SIGN, text, signStart);

  if (!startsWithDigit && !label && !prefix && !signMatch) return [];

  const sign = classifySign(signMatch);
  const axis = label ? getAxis(label) : undefined;
  return readAngles(text, signMatch ? getMatchEnd(signMatch) : signStart).flatMap((angle) =>
    listEndings({ angle, sign, axis, hemisphere: prefix?.[1], end: angle.end }, text),
  );
}
