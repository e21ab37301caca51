import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { strFromU8 } from 'fflate';
import type { FeatureCollection, Polygon } from 'geojson';

import { unpackMapAssets } from '../../../src/lib/mapStyle/assets';
import { buildBaseStyle } from '../../../src/lib/mapStyle/baseStyle';
import { MAP_FONTS } from '../../../src/lib/mapStyle/fonts';
import * as overlays from '../../../src/lib/mapStyle/overlayLayers';
import type { MapPalette } from '../../../src/lib/mapStyle/palette';
import { MAP_PALETTES } from '../../../src/theme/mapPalettes';

/** The base style with the layers of every overlay. */
function buildFullStyle(palette: MapPalette, tileRevision = 0): StyleSpecification {
  const getDataUri = (path: string) => `file:///data/${path}`;
  const style = buildBaseStyle({
    palette,
    getDataUri,
    tileRevision,
    language: 'de',
    elevationUnit: 'm',
    maxTileZoom: 14,
    hasHillshade: true,
  });
  const overlayLayers = [
    ...overlays.createContourLayers(palette),
    ...overlays.createGridLayers(palette),
    ...(['primary', 'track', 'dashed'] as const).flatMap((variant) =>
      overlays.createLineLayers(variant, variant, palette),
    ),
    ...overlays.createMarkerLayers('pin', palette),
    ...overlays.createWaypointLayers(0.3, palette),
    ...overlays.createOwnPositionLayers(palette),
    ...overlays.createHeadingLayers(palette),
  ];
  return { ...style, layers: [...style.layers, ...overlayLayers.map((layer) => ({ ...layer, source: 'world' }))] };
}

describe('the style', () => {
  it.each(Object.entries(MAP_PALETTES))('passes the validator in the %s theme', (_name, palette) => {
    expect(validateStyleMin(buildFullStyle(palette))).toEqual([]);
  });

  it('refers only to local files', () => {
    expect(JSON.stringify(buildFullStyle(MAP_PALETTES.light)).match(/[^"]*\/\/[^"]*/g)).toEqual([
      'file:///data/map/glyphs/{fontstack}/{range}.pbf',
      'file:///data/map/world.geojson',
      'file:///data/tiles/base/{z}/{x}/{y}.pbf',
      'file:///data/tiles/terrain/{z}/{x}/{y}.png',
    ]);
  });

  it.each([
    ['red', /^rgb\(\d+, 0, 0\)$/],
    ['green', /^rgb\(0, \d+, 0\)$/],
  ] as const)('uses only the %s channel at night', (name, pattern) => {
    const colors = JSON.stringify(buildFullStyle(MAP_PALETTES[name])).match(/#[0-9a-f]{3,8}|rgba?\([^)]*\)/g) ?? [];
    expect(colors.length).toBeGreaterThan(0);
    expect(colors.filter((color) => !pattern.test(color))).toEqual([]);
  });

  it('renames its tile sources for a new tile revision', () => {
    expect(Object.keys(buildFullStyle(MAP_PALETTES.light, 7).sources)).toEqual(['world', 'base-7', 'terrain-7']);
  });

  it('gives every label a bundled font', () => {
    const fonts = buildFullStyle(MAP_PALETTES.light).layers.flatMap((layer) =>
      layer.type === 'symbol' ? [layer.layout?.['text-font']] : [],
    );
    expect(new Set(fonts)).toEqual(new Set(Object.values(MAP_FONTS)));
  });
});

describe('the bundled assets', () => {
  const assets = unpackMapAssets();

  it.each(Object.values(MAP_FONTS))('hold a file for every glyph range of the %s font', (font) => {
    const paths = Array.from({ length: 256 }, (_, index) => `glyphs/${font}/${index * 256}-${index * 256 + 255}.pbf`);
    expect(paths.filter((path) => !assets[path]?.length)).toEqual([]);
  });

  // MapLibre replaces Arabic letters by their presentation forms, and draws Japanese and Korean with the system font.
  it.each([
    ['Latin', 'é'],
    ['Polish and Turkish', 'ł'],
    ['Cyrillic', 'ї'],
    ['Arabic', 'ع'],
    ['joined Arabic', '\ufecb'],
  ])('hold %s glyphs', (_script, letter) => {
    const start = Math.floor(letter.charCodeAt(0) / 256) * 256;
    expect(assets[`glyphs/bold/${start}-${start + 255}.pbf`].length).toBeGreaterThan(20_000);
  });

  it('hold a world outline whose coasts do not jump across the antimeridian', () => {
    const world: FeatureCollection<Polygon> = JSON.parse(strFromU8(assets['world.geojson']));
    const rings = world.features
      .filter(({ properties }) => properties?.kind === 'land')
      .flatMap(({ geometry }) => geometry.coordinates);
    const hasJump = (ring: number[][]) =>
      ring.some(
        ([longitude, latitude], index) => index > 0 && latitude > -90 && Math.abs(longitude - ring[index - 1][0]) > 180,
      );
    expect(rings.length).toBeGreaterThan(1000);
    expect(rings.filter(hasJump)).toHaveLength(0);
  });
});
