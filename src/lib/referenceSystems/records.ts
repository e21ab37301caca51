import type { FormatOptions } from '../coordinates/types';
import { findBuiltInDatum, WGS84_DATUM, type Datum, type LocalGrid } from '../geodesy';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { DatumDraft } from './schemas';

/** The datums and grids that the user has added. */
export type ReferenceSystems = { customDatums: readonly Datum[]; localGrids: readonly LocalGrid[] };

export type FormatSettings = Pick<Settings, 'format' | 'precisionDigits' | 'datumId' | 'localGridId'>;

export function buildCustomDatum(draft: DatumDraft, id: string): Datum {
  return { ...draft, id, area: null, region: null, isBuiltIn: false, isDefault: true };
}

export function findDatum(id: string, customDatums: readonly Datum[]): Datum | undefined {
  return findBuiltInDatum(id) ?? customDatums.find((datum) => datum.id === id);
}

/** A datum or local grid that no longer exists gives the default datum or format. */
export function buildFormatOptions(settings: FormatSettings, systems: ReferenceSystems): FormatOptions {
  const { format, precisionDigits, datumId, localGridId } = settings;
  const datum = findDatum(datumId, systems.customDatums) ?? WGS84_DATUM;
  if (format !== 'local') return { format, precisionDigits, datum };
  const localGrid = systems.localGrids.find((grid) => grid.id === localGridId);
  return { format: localGrid ? format : DEFAULT_SETTINGS.format, precisionDigits, datum, localGrid };
}

/** Returns the changes that stop `settings` from naming any of the deleted datums and local grids. */
export function getSettingsAfterDeletion(settings: FormatSettings, deletedIds: string[]): Partial<FormatSettings> {
  const changes: Partial<FormatSettings> = {};
  if (deletedIds.includes(settings.datumId)) changes.datumId = DEFAULT_SETTINGS.datumId;
  if (settings.localGridId !== null && deletedIds.includes(settings.localGridId)) {
    changes.localGridId = null;
    if (settings.format === 'local') changes.format = DEFAULT_SETTINGS.format;
  }
  return changes;
}
