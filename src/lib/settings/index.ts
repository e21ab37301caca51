import type { PositionFormat, PrecisionDigits } from '../coordinates/types';
import type { Language } from './languages';

export * from './languages';

export type UnitSystem = 'metric' | 'imperial' | 'nautical';
export type NorthReference = 'true' | 'magnetic' | 'grid';
export type AngleUnit = 'deg' | 'mil';
export type NightMode = 'off' | 'red' | 'green';

/** The property names are stored in the database: renaming one needs a migration. */
export type Settings = {
  format: PositionFormat;
  precisionDigits: PrecisionDigits;
  datumId: string;
  /** The grid of the `local` format. */
  localGridId: string | null;
  unitSystem: UnitSystem;
  northReference: NorthReference;
  angleUnit: AngleUnit;
  nightMode: NightMode;
  isVoiceEnabled: boolean;
  language: Language | 'system';
  paceCountPer100m: number;
  waypointSortOrder: 'distance' | 'name' | 'date';
  lockedBearing: { bearingDeg: number; north: NorthReference } | null;
  isKeypadPreferred: boolean;
  isMapGridVisible: boolean;
  isMapContoursVisible: boolean;
  isMapHillshadeVisible: boolean;
  /** URL templates of another tile server; null is the default provider. */
  baseTileUrl: string | null;
  terrainTileUrl: string | null;
  isLockScreenAllowed: boolean;
  isScreenKeptAwake: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  format: 'mgrs',
  precisionDigits: 5,
  datumId: 'WGS84',
  localGridId: null,
  unitSystem: 'metric',
  northReference: 'grid',
  angleUnit: 'deg',
  nightMode: 'off',
  isVoiceEnabled: false,
  language: 'system',
  paceCountPer100m: 65,
  waypointSortOrder: 'distance',
  lockedBearing: null,
  isKeypadPreferred: false,
  isMapGridVisible: true,
  isMapContoursVisible: true,
  isMapHillshadeVisible: true,
  baseTileUrl: null,
  terrainTileUrl: null,
  isLockScreenAllowed: false,
  isScreenKeptAwake: false,
};
