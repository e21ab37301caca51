/**
 * Builds assets/map/archive.json, a base64 ZIP archive of the map's glyphs and world outline.
 *
 * The inputs are not dependencies of the app, because fontnik is a native module. Install them in any directory:
 *
 *   npm install --prefix DIRECTORY fontnik@0.7.7 world-atlas@2.0.2 topojson-client@3.1.0 \
 *     @expo-google-fonts/noto-sans@0.4.2 @expo-google-fonts/noto-sans-arabic@0.4.3 @expo-google-fonts/noto-sans-hebrew@0.4.1
 *   node dev/map/buildMapAssets.js DIRECTORY
 */
const { Buffer } = require('node:buffer');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');
const { promisify } = require('node:util');
const { strToU8, zipSync } = require('fflate');

const requireInput = createRequire(path.resolve(process.argv[2], 'index.js'));
const fontnik = requireInput('fontnik');
const topojson = requireInput('topojson-client');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');
const FONT_WEIGHTS = { regular: '400Regular', bold: '700Bold' };
const FONT_FAMILIES = {
  'noto-sans': 'NotoSans',
  'noto-sans-arabic': 'NotoSansArabic',
  'noto-sans-hebrew': 'NotoSansHebrew',
};
const RANGE_SIZE = 256;
const RANGE_COUNT = 256;
/** First code points of the ranges with glyphs: Latin, Greek, Cyrillic, Hebrew, Arabic and punctuation. */
const DRAWN_RANGE_STARTS = [0x0, 0x100, 0x200, 0x300, 0x400, 0x500, 0x600, 0x1e00, 0x2000, 0x2100, 0xfb00, 0xfe00];
/** The Hebrew font has no glyphs in this range, so it yields a valid file without glyphs. */
const EMPTY_RANGE = { start: 0x4e00, end: 0x4eff };

function readFont(packageName, weight) {
  const fileName = `${FONT_FAMILIES[packageName]}_${weight}.ttf`;
  return fs.readFileSync(requireInput.resolve(`@expo-google-fonts/${packageName}/${weight}/${fileName}`));
}

/** MapLibre Native fails a tile whose glyph range is missing, so every range gets a file. */
async function buildGlyphFiles(fontName, weight) {
  const renderRange = promisify(fontnik.range);
  const fonts = Object.keys(FONT_FAMILIES).map((packageName) => readFont(packageName, weight));
  const emptyRange = await renderRange({ font: readFont('noto-sans-hebrew', weight), ...EMPTY_RANGE });
  const files = {};
  for (let start = 0; start < RANGE_COUNT * RANGE_SIZE; start += RANGE_SIZE) {
    const end = start + RANGE_SIZE - 1;
    const drawnFonts = DRAWN_RANGE_STARTS.includes(start) ? fonts : [];
    const ranges = await Promise.all(drawnFonts.map((font) => renderRange({ font, start, end })));
    files[`glyphs/${fontName}/${start}-${end}.pbf`] =
      ranges.length > 0 ? await promisify(fontnik.composite)(ranges) : emptyRange;
  }
  return files;
}

/** world-atlas is spherical. A planar renderer needs longitudes that continue past the antimeridian. */
function unwrapLine(line) {
  let previousLongitude = line[0][0];
  return line.map(([longitude, latitude]) => {
    previousLongitude = longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [Number(previousLongitude.toFixed(2)), Number(latitude.toFixed(2))];
  });
}

/** Antarctica's coast circles the pole, so its unwrapped ring is closed through the pole. */
function closeRing(ring) {
  const [first, last] = [ring[0], ring.at(-1)];
  return first[0] === last[0] ? ring : [...ring, [last[0], -90], [first[0], -90], first];
}

function buildWorldOutline() {
  const topology = requireInput('world-atlas/countries-50m.json');
  const isInMercator = (ring) => ring.some(([, latitude]) => latitude > -85);
  const polygons = topojson
    .feature(topology, topology.objects.land)
    .features[0].geometry.coordinates.map((rings) => rings.filter(isInMercator).map(unwrapLine).map(closeRing));
  const borders = topojson.mesh(topology, topology.objects.countries, (first, second) => first !== second);
  const createFeature = (kind, type, coordinates) => ({
    type: 'Feature',
    properties: { kind },
    geometry: { type, coordinates },
  });
  return {
    type: 'FeatureCollection',
    features: [
      ...polygons.map((rings) => createFeature('land', 'Polygon', rings)),
      createFeature('border', 'MultiLineString', borders.coordinates.map(unwrapLine)),
    ],
  };
}

async function writeArchive() {
  const files = { 'world.geojson': strToU8(JSON.stringify(buildWorldOutline())) };
  for (const [fontName, weight] of Object.entries(FONT_WEIGHTS)) {
    Object.assign(files, await buildGlyphFiles(fontName, weight));
  }
  const base64 = Buffer.from(zipSync(files, { level: 9, mtime: '2000-01-01T12:00' })).toString('base64');
  const version = createHash('sha256').update(base64).digest('hex').slice(0, 12);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'archive.json'), `${JSON.stringify({ version, base64 }, null, 2)}\n`);
  fs.copyFileSync(
    requireInput.resolve('@expo-google-fonts/noto-sans/LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
  );
}

writeArchive();
