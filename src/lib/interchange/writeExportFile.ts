import type { FormatOptions } from '../coordinates';
import { listVertices, MIN_STOP_COUNT, resolveStops, type Route } from '../routes';
import type { Track } from '../tracks/types';
import type { Waypoint } from '../waypoints';
import { writeCsv } from './csv/writeCsv';
import { buildFilePoint } from './fields';
import { runTask } from './runTask';
import type { FileContent } from './types';
import { writeGpx } from './writeGpx';
import { writeKml } from './writeKml';

export const EXPORT_FORMATS = ['gpx', 'kml', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  csv: 'text/csv',
};

export type ExportSelection = { waypoints?: readonly Waypoint[]; routes?: readonly Route[]; tracks?: readonly Track[] };

/** `formatOptions` sets the grid column of a CSV file. */
export type ExportOptions = { format: ExportFormat; title: string; formatOptions: FormatOptions; signal?: AbortSignal };

/** Adds the stops of the selected routes to the waypoints, and omits a route that has lost all but one stop. */
export function collectWaypointsAndRoutes(
  { waypoints = [], routes = [] }: ExportSelection,
  waypointsById: ReadonlyMap<string, Waypoint>,
): Omit<FileContent, 'tracks'> {
  const resolvedRoutes = routes.map((route) => ({ name: route.name, stops: resolveStops(route, waypointsById) }));
  const allWaypoints = [...waypoints, ...resolvedRoutes.flatMap(({ stops }) => stops.map((stop) => stop.waypoint))];
  return {
    waypoints: [...new Map(allWaypoints.map((waypoint) => [waypoint.id, waypoint])).values()],
    routes: resolvedRoutes
      .filter(({ stops }) => stops.length >= MIN_STOP_COUNT)
      .map(({ name, stops }) => ({
        name,
        points: listVertices(stops).map(({ position, waypoint }) => waypoint ?? buildFilePoint(position)),
      })),
  };
}

export function writeExportFile(
  content: FileContent,
  { format, title, formatOptions, signal }: ExportOptions,
): Promise<string> {
  if (format === 'csv') return runTask(writeCsv(content, formatOptions), signal);
  return runTask(format === 'gpx' ? writeGpx(content, title) : writeKml(content, title), signal);
}
