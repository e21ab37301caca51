import type { PrecisionDigits } from '../coordinates/types';
import { GENERIC_SYMBOL_CODE } from '../symbols/catalog';
import {
  DEFAULT_LAYER_ID,
  LAYER_COLORS,
  type Layer,
  type LayerColor,
  type Waypoint,
  type WaypointChanges,
  type WaypointDraft,
} from './types';
import { waypointSchema } from './validation';

const NAME_NUMBER_DIGITS = 3;

/** Fills in the defaults. Throws a ZodError when `draft` is invalid. */
export function buildWaypoint(draft: WaypointDraft, id: string, nowMs: number): Waypoint {
  return waypointSchema.parse({
    id,
    name: draft.name,
    symbolCode: draft.symbolCode ?? GENERIC_SYMBOL_CODE,
    position: draft.position,
    precisionDigits: draft.precisionDigits ?? 5,
    altitudeM: draft.altitudeM ?? null,
    folderId: draft.folderId ?? null,
    layerId: draft.layerId ?? DEFAULT_LAYER_ID,
    note: draft.note ?? '',
    source: draft.source ?? 'manual',
    teamId: draft.teamId ?? null,
    createdAt: nowMs,
    updatedAt: nowMs,
  });
}

/** `updatedAt` increases even when the clock was set back. Throws a ZodError when the result is invalid. */
export function applyWaypointChanges(waypoint: Waypoint, changes: WaypointChanges, nowMs: number): Waypoint {
  return waypointSchema.parse({ ...waypoint, ...changes, updatedAt: Math.max(nowMs, waypoint.updatedAt + 1) });
}

/** Returns "`prefix` 001", or the number after the highest one in use. */
export function getNextWaypointName(waypoints: readonly Pick<Waypoint, 'name'>[], prefix: string): string {
  const highestNumber = waypoints
    .filter(({ name }) => name.startsWith(prefix))
    .map(({ name }) => name.slice(prefix.length).trim())
    .filter((suffix) => /^\d{1,9}$/.test(suffix))
    .reduce((highest, suffix) => Math.max(highest, Number(suffix)), 0);
  return `${prefix} ${String(highestNumber + 1).padStart(NAME_NUMBER_DIGITS, '0')}`;
}

/** Limits `options` to the precision that `waypoint` was entered at: a six-figure grid never shows ten figures. */
export function limitPrecision<Options extends { precisionDigits: PrecisionDigits }>(
  options: Options,
  waypoint: Pick<Waypoint, 'precisionDigits'>,
): Options {
  return waypoint.precisionDigits < options.precisionDigits
    ? { ...options, precisionDigits: waypoint.precisionDigits }
    : options;
}

export function selectVisibleWaypoints(waypoints: readonly Waypoint[], layers: readonly Layer[]): Waypoint[] {
  const hiddenLayerIds = new Set(layers.filter((layer) => !layer.isVisible).map((layer) => layer.id));
  return waypoints.filter((waypoint) => !hiddenLayerIds.has(waypoint.layerId));
}

export function getNextLayerColor(layers: readonly Layer[]): LayerColor {
  const unusedColor = LAYER_COLORS.find((color) => layers.every((layer) => layer.color !== color));
  return unusedColor ?? LAYER_COLORS[layers.length % LAYER_COLORS.length];
}

/** Lists distinct symbol codes, starting with that of the waypoint saved last. */
export function listRecentSymbolCodes(waypoints: readonly Waypoint[], maximumCount: number): string[] {
  const lastUsedAtByCode = new Map<string, number>();
  for (const { symbolCode, updatedAt } of waypoints) {
    lastUsedAtByCode.set(symbolCode, Math.max(updatedAt, lastUsedAtByCode.get(symbolCode) ?? updatedAt));
  }
  return [...lastUsedAtByCode]
    .sort(([, firstUsedAt], [, secondUsedAt]) => secondUsedAt - firstUsedAt)
    .slice(0, maximumCount)
    .map(([symbolCode]) => symbolCode);
}

/** Keeps the order of `ids` and skips those of deleted waypoints. */
export function resolveWaypoints(ids: Iterable<string>, waypointsById: ReadonlyMap<string, Waypoint>): Waypoint[] {
  return [...ids].flatMap((id) => waypointsById.get(id) ?? []);
}
