import type { PrecisionDigits } from '../coordinates/types';
import type { Position } from '../geodesy/types';

export const WAYPOINT_SOURCES = ['manual', 'averaged', 'assistant', 'import', 'team', 'watch', 'scan'] as const;
export type WaypointSource = (typeof WAYPOINT_SOURCES)[number];

/** Times are UTC milliseconds since the Unix epoch. Photos refer to their waypoint through `Photo.waypointId`. */
export type Waypoint = {
  id: string;
  name: string;
  symbolCode: string;
  position: Position;
  /** The precision that `position` was entered at, and the finest that it is displayed at. */
  precisionDigits: PrecisionDigits;
  /** Above mean sea level. */
  altitudeM: number | null;
  folderId: string | null;
  layerId: string;
  note: string;
  source: WaypointSource;
  teamId: string | null;
  createdAt: number;
  updatedAt: number;
};

export type WaypointChanges = Partial<Omit<Waypoint, 'id' | 'createdAt' | 'updatedAt'>>;

export type WaypointDraft = WaypointChanges & Pick<Waypoint, 'name' | 'position'>;

export type Folder = { id: string; name: string; parentId: string | null; isExpanded: boolean };

export const LAYER_COLORS = ['blue', 'amber', 'green', 'red', 'purple', 'teal', 'pink', 'grey'] as const;
export type LayerColor = (typeof LAYER_COLORS)[number];

/** The layer that always exists. Its `name` is empty until the user renames it, so that it can be translated. */
export const DEFAULT_LAYER_ID = 'default';

export type Layer = { id: string; name: string; color: LayerColor; isVisible: boolean };

export type Photo = {
  id: string;
  waypointId: string | null;
  /** Relative to the app's data directory. */
  filePath: string;
  /** Where the photo was taken; null for one from the library. */
  position: Position | null;
  /** From true north. */
  headingDeg: number | null;
  takenAt: number;
};
