export const POSITION_SOURCES = ['latitudeLongitude', 'grid', 'utm'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

/** The headers of each field, best first, as `toHeaderKey` spells them. */
const HEADER_KEYS = {
  name: [
    'name',
    'waypointname',
    'pointname',
    'sitename',
    'placename',
    'title',
    'label',
    'waypoint',
    'nom',
    'nombre',
    'nome',
    'naam',
    'nazwa',
    'bezeichnung',
    'название',
    'имя',
    'назва',
    'الاسم',
    '名称',
    '名前',
    '이름',
    'ad',
    'isim',
    'ident',
    'point',
    'site',
    'station',
    'place',
    'pointid',
    'id',
  ],
  latitude: [
    'latitude',
    'lat',
    'latitud',
    'latitudine',
    'breite',
    'breitengrad',
    'szerokosc',
    'широта',
    '纬度',
    '緯度',
    '위도',
    'enlem',
    'خطالعرض',
  ],
  longitude: [
    'longitude',
    'lon',
    'long',
    'lng',
    'longitud',
    'longitudine',
    'lange',
    'langengrad',
    'długosc',
    'долгота',
    'довгота',
    '经度',
    '経度',
    '경도',
    'boylam',
    'خطالطول',
  ],
  grid: [
    'grid',
    'gridreference',
    'gridref',
    'mgrs',
    'mgrsgrid',
    'usng',
    'utm',
    'osgrid',
    'osgridref',
    'bng',
    'ngr',
    'gr',
    'georef',
    'locator',
    'maidenhead',
    'wkt',
    'coordinates',
    'coordinate',
    'coords',
    'koordinaten',
    'latlon',
    'latlong',
    'latlng',
    'position',
    'location',
  ],
  zone: ['utmzone', 'zone', 'gridzone', 'bngzone', 'square', 'gridsquare', 'zona', 'fuseau', 'huso'],
  band: ['utmch', 'utmband', 'band', 'latitudeband', 'latband', 'zoneletter', 'hemisphere'],
  easting: ['easting', 'eastings', 'utmeasting', 'utmeast', 'utme', 'utmx', 'bngeast', 'east', 'rechtswert', 'e', 'x'],
  northing: [
    'northing',
    'northings',
    'utmnorthing',
    'utmnorth',
    'utmn',
    'utmy',
    'bngnorth',
    'north',
    'hochwert',
    'n',
    'y',
  ],
  datum: ['datum', 'mapdatum', 'griddatum'],
  altitude: ['altitude', 'elevation', 'alt', 'ele', 'elev', 'height', 'hohe', 'altitud', 'высота', 'z'],
  symbol: ['symbol', 'sym', 'icon'],
  note: [
    'note',
    'notes',
    'description',
    'desc',
    'comment',
    'comments',
    'remarks',
    'beschreibung',
    'descripcion',
    'описание',
  ],
  // The remaining columns are those of Romer's own export.
  precisionDigits: ['precisiondigits'],
  record: ['record'],
  lineName: ['linename'],
  lineNumber: ['linenumber'],
  segmentNumber: ['segmentnumber'],
  time: ['time'],
};

export type CsvField = keyof typeof HEADER_KEYS;

/** `columns` holds zero-based column indices. */
export type ColumnMapping = { source: PositionSource; columns: Partial<Record<CsvField, number>> };

export const REQUIRED_FIELDS: Record<PositionSource, CsvField[]> = {
  latitudeLongitude: ['name', 'latitude', 'longitude'],
  grid: ['name', 'grid'],
  utm: ['name', 'zone', 'easting', 'northing'],
};

const QUALIFIERS =
  /\([^()]*\)|\[[^[\]]*\]|\b(?:m|ft|feet|meters|metres|dd|dms|deg|degrees|decimal|gps|wgs ?84|nad ?\d\d|ed ?50)\b/g;
const MAX_HEADER_LENGTH = 80;

/** Lower case, without units, accents, spaces or punctuation: "Höhe (m)" becomes "hohe". */
function toHeaderKey(header: string): string {
  const words = header.slice(0, MAX_HEADER_LENGTH).toLowerCase().replaceAll('_', ' ');
  return words
    .replace(QUALIFIERS, '')
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .normalize('NFC');
}

function findColumn(headerKeys: readonly string[], candidates: readonly string[]): number | undefined {
  return candidates.map((key) => headerKeys.indexOf(key)).find((index) => index !== -1);
}

export function isMappingComplete({ source, columns }: ColumnMapping): boolean {
  return REQUIRED_FIELDS[source].every((field) => columns[field] !== undefined);
}

export function suggestMapping(headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(toHeaderKey);
  const columns: ColumnMapping['columns'] = {};
  for (const [field, candidates] of Object.entries(HEADER_KEYS)) {
    const index = findColumn(headerKeys, candidates);
    if (index !== undefined) columns[field as CsvField] = index;
  }
  // GIS programs export degrees as X and Y, and write no zone.
  if (columns.zone === undefined && headerKeys.includes('x') && headerKeys.includes('y')) {
    columns.longitude ??= headerKeys.indexOf('x');
    columns.latitude ??= headerKeys.indexOf('y');
  }
  // A column called "Location" or "Position" is not the grid of a file that has UTM columns.
  const preferredSources: PositionSource[] = ['latitudeLongitude', 'utm', 'grid'];
  const source = preferredSources.find((source) => isMappingComplete({ source, columns: { ...columns, name: 0 } }));
  return { source: source ?? 'latitudeLongitude', columns };
}
