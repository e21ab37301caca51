import type { IconName } from '../../ui';

// The statements that the terrain tiles' sources require (tilezen/joerd, docs/attribution.md).
const TERRAIN_NOTICES = [
  'Mapzen Terrain Tiles.',
  '3DEP, SRTM and GMTED2010 data courtesy of the U.S. Geological Survey.',
  'ETOPO1: U.S. National Oceanic and Atmospheric Administration.',
  'Produced using Copernicus data and information funded by the European Union - EU-DEM layers.',
  '© Environment Agency copyright and/or database right 2015.',
  '© offene Daten Österreichs – Digitales Geländemodell (DGM) Österreich.',
  '© Kartverket.',
  'Copyright 2011 Crown copyright (c) Land Information New Zealand and the New Zealand Government.',
  'Contains information licensed under the Open Government Licence – Canada.',
  'Source: INEGI, Continental relief, 2016.',
  'ArcticDEM was created from DigitalGlobe, Inc., imagery and funded under National Science Foundation awards 1043681, 1559691, and 1542736.',
];

/** `notice` is the source's own wording, so it is not translated. */
export const CREDITS = [
  { key: 'map', icon: 'map-outline', notice: '© OpenStreetMap contributors (ODbL)\n© OpenMapTiles\nOpenFreeMap' },
  { key: 'world', icon: 'earth', notice: 'Natural Earth' },
  { key: 'datums', icon: 'grid', notice: 'EPSG Geodetic Parameter Dataset, © IOGP' },
  { key: 'magnetic', icon: 'compass-outline', notice: 'WMM2025, NOAA NCEI, British Geological Survey' },
  { key: 'geoid', icon: 'waves', notice: 'EGM96, NGA, NASA' },
  { key: 'textRecognition', icon: 'line-scan', notice: 'Google ML Kit' },
  { key: 'fonts', icon: 'format-font', notice: 'JetBrains Mono, Noto Sans, Material Design Icons' },
  { key: 'terrain', icon: 'terrain', notice: TERRAIN_NOTICES.join(' ') },
] as const satisfies { key: string; icon: IconName; notice: string }[];
