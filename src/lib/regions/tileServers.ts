import type { TileAddress, TileKind } from '../map/types';
import type { Settings } from '../settings';

export type TileUrlTemplates = Record<TileKind, string>;

export const DEFAULT_TILE_URLS: TileUrlTemplates = {
  base: 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
  terrain: 'https://elevation-tiles-prod.s3.amazonaws.com/terrarium/{z}/{x}/{y}.png',
};

/** OpenFreeMap's terms for one download. They are applied to every server. */
export const DOWNLOAD_LIMITS = { tileCount: 3000, sizeBytes: 50_000_000, parallelRequestCount: 4 };

export const MAX_TILE_BYTES = 4_000_000;
export const MAX_TILE_URL_LENGTH = 1000;

export type TileUrlError = 'tooLong' | 'notHttps' | 'malformed' | 'placeholders' | 'forbiddenHost';

const URL_PATTERN = /^https:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(?::(\d{1,5}))?[/?][^\s#]*$/i;
const PLACEHOLDER_PATTERN = /(?:\{|%7B)([xyz])(?:\}|%7D)/gi;
/** OpenStreetMap's tile usage policy forbids offline downloads. */
const FORBIDDEN_HOST_PATTERN = /(^|\.)(openstreetmap|osm)\.org$/;
const MAX_PORT = 65535;

export function getTileUrlTemplates({ baseTileUrl, terrainTileUrl }: Settings): TileUrlTemplates {
  return { base: baseTileUrl ?? DEFAULT_TILE_URLS.base, terrain: terrainTileUrl ?? DEFAULT_TILE_URLS.terrain };
}

export function getTileHost(urlTemplate: string): string {
  return URL_PATTERN.exec(urlTemplate)?.[1].toLowerCase() ?? urlTemplate;
}

export function buildTileUrl(urlTemplate: string, tile: TileAddress): string {
  return urlTemplate.replace(/\{([xyz])\}/g, (_placeholder, name: keyof TileAddress) => String(tile[name]));
}

/**
 * Empty text selects the default provider and gives a null `urlTemplate`. Cleartext is refused: both platforms block
 * it, and a tile address reveals a position to anyone on the network.
 */
export function parseTileUrl(text: string): { urlTemplate: string | null; error?: never } | { error: TileUrlError } {
  if (text.length > MAX_TILE_URL_LENGTH) return { error: 'tooLong' };
  const trimmedText = text.trim();
  if (trimmedText === '') return { urlTemplate: null };
  if (/^(?!https:)[a-z]+:\/\//i.test(trimmedText)) return { error: 'notHttps' };

  const urlTemplate = `https://${trimmedText.replace(/^https:\/\//i, '')}`.replace(
    PLACEHOLDER_PATTERN,
    (_placeholder, name: string) => `{${name.toLowerCase()}}`,
  );
  const placeholders = [...new Set(urlTemplate.match(/\{[^}]*\}/g))].sort();
  if (placeholders.join('') !== '{x}{y}{z}') return { error: 'placeholders' };
  const match = URL_PATTERN.exec(urlTemplate);
  if (!match || Number(match[2] ?? 0) > MAX_PORT) return { error: 'malformed' };
  if (FORBIDDEN_HOST_PATTERN.test(getTileHost(urlTemplate))) return { error: 'forbiddenHost' };
  return { urlTemplate };
}
