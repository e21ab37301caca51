// Map links and geo: URIs (RFC 5870). Their positions are on WGS 84, whatever the input datum.
import { createRefusal, type Candidate, type ReaderContext } from './candidate';
import { readLatitudeLongitude } from './latitudeLongitudeReader';
import { readMgrs } from './mgrsReader';
import { normalizeText } from './normalizeText';
import { compilePattern, getMatchEnd, matchAt } from './patterns';
import type { CoordinateReading } from './types';

export const LINK_OPENING =
  /(?:[A-Z]{2,20}:\/\/|WWW\.|GEO:|MAPS\.|(?:GOOGLE|BING|YANDEX|OPENSTREETMAP|OSM)\.[A-Z.]{2,6}\/)/.source;
const LINK = compilePattern(LINK_OPENING, /[^\s<>]+/);

const NUMBER = /([-+]?\d{1,3}(?:\.\d+)?)(?!\d)/.source;

const GEO_URI_SCHEME = 'geo:';
/** About a centimetre. */
const GEO_URI_DECIMALS = 7;

type NumberPattern = { pattern: RegExp; isLongitudeFirst?: boolean };

/** Two numbers that give a marker's position. They take precedence over the centre of the view. */
const MARKER_PATTERNS: NumberPattern[] = [
  { pattern: new RegExp(`!3D${NUMBER}!4D${NUMBER}`) },
  { pattern: new RegExp(`[?&#]MLAT=${NUMBER}&MLON=${NUMBER}`) },
  { pattern: new RegExp(`[?&#]MLON=${NUMBER}&MLAT=${NUMBER}`), isLongitudeFirst: true },
  { pattern: new RegExp(`[?&]SP=POINT\\.${NUMBER}_${NUMBER}`) },
  // The last stop of a route is its destination.
  { pattern: new RegExp(`/MAPS/DIR/(?:[^/@]{0,80}/){1,10}${NUMBER},[+ ]?${NUMBER}/?(?:@|\\?|DATA=|$)`) },
  { pattern: new RegExp(`^[^?]{0,30}2GIS\\..{0,200}?[/=]${NUMBER},${NUMBER}`), isLongitudeFirst: true },
  { pattern: new RegExp(`^[^?]{0,30}YANDEX\\..*?(?:[?&]PT|\\[POINT\\])=${NUMBER},${NUMBER}`), isLongitudeFirst: true },
  { pattern: new RegExp(`^[^?]{0,30}YANDEX\\..*?[?&]LL=${NUMBER},${NUMBER}`), isLongitudeFirst: true },
];

/** A parameter or a path segment that holds a coordinate as text. */
const PLACE_TEXT =
  /(?:[?&#](?:Q|QUERY|DESTINATION|DADDR|COORDINATE|PIN|MARKERS?|LOC|PARAMS)=(?:LOC:)?|\/(?:PLACE|SEARCH)\/)([^&/(?#]{3,80})/g;

const VIEW_PATTERNS: NumberPattern[] = [
  { pattern: new RegExp(`^GEO:(?!0,0\\?)${NUMBER}, ?${NUMBER}`) },
  { pattern: new RegExp(`(?:@|[?&#](?:LL|SLL|CENTER|CP|MAP|TO)=(?:LL\\.)?)${NUMBER}[,~] ?${NUMBER}`) },
  { pattern: new RegExp(`[?&#]LAT(?:ITUDE)?=${NUMBER}&(?:LON|LNG|LONG|LONGITUDE)=${NUMBER}`) },
  {
    pattern: new RegExp(`[?&#](?:LON|LNG|LONG|LONGITUDE|X)=${NUMBER}&(?:LAT|LATITUDE|Y)=${NUMBER}`),
    isLongitudeFirst: true,
  },
  { pattern: new RegExp(`(?:#|MAP=)\\d\\d?(?:\\.\\d+)?/${NUMBER}/${NUMBER}`) },
  { pattern: new RegExp(`[?&]LOC=\\d\\d?(?:\\.\\d+)?/${NUMBER}/${NUMBER}`), isLongitudeFirst: true },
  { pattern: /[/=](-?\d\d?\.\d{3,20}), ?(-?\d{1,3}\.\d{3,20})/ },
];

function decodeLink(link: string): string {
  try {
    return normalizeText(decodeURIComponent(link)).text;
  } catch {
    // A malformed escape elsewhere in the link does not affect its numbers.
    return link.replace(/%2C/g, ',');
  }
}

function findNumbers(link: string, patterns: NumberPattern[]): Candidate | undefined {
  for (const { pattern, isLongitudeFirst } of patterns) {
    const match = pattern.exec(link);
    if (!match) continue;
    const [latitude, longitude] = isLongitudeFirst ? [match[2], match[1]] : [match[1], match[2]];
    return readLatitudeLongitude({ text: `${latitude}, ${longitude}`, origins: [] }, 0);
  }
  return undefined;
}

function findPlaceText(link: string): Candidate | undefined {
  for (const match of link.matchAll(PLACE_TEXT)) {
    const text = match[1]
      .replace(/^(-?\d+),(?=-?\d+$)/, '$1, ')
      .replace(/[+_ ]+/g, ' ')
      .trim();
    const context = { text, origins: [] };
    const candidate = readMgrs(context, 0) ?? readLatitudeLongitude(context, 0);
    if (candidate?.end === text.length) return candidate;
  }
  return undefined;
}

function toLinkReading(reading: CoordinateReading): CoordinateReading {
  const { latitude, longitude } = reading.position;
  const numbers = [latitude, longitude].map((degrees) => degrees.toFixed(GEO_URI_DECIMALS).replace(/\.?0+$/, ''));
  return { ...reading, format: 'dd', text: GEO_URI_SCHEME + numbers.join(',') };
}

export function isLinkReading({ text }: Pick<CoordinateReading, 'text'>): boolean {
  return text.startsWith(GEO_URI_SCHEME);
}

export function readLink({ text }: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(LINK, text, start);
  if (!match) return undefined;
  const link = decodeLink(match[0]);
  const end = getMatchEnd(match);
  const candidate = findNumbers(link, MARKER_PATTERNS) ?? findPlaceText(link) ?? findNumbers(link, VIEW_PATTERNS);
  if (candidate) return { ...candidate, readings: candidate.readings.map(toLinkReading), end, evidence: 'strong' };
  // "geo:51.5, -0.12" with a space is a label and a pair.
  if (/^GEO:[-+\d.]+,$/.test(link)) return undefined;
  return createRefusal(end, 'strong', { code: 'linkWithoutCoordinates', values: {} });
}
