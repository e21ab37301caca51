import type { Datum, LocalGrid } from '../lib/geodesy';
import { findDatum, type LocalGridDraft } from '../lib/referenceSystems';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type LocalGridRow = {
  id: string;
  name: string;
  datum_id: string;
  central_meridian_deg: number;
  origin_latitude_deg: number;
  scale: number;
  false_easting_m: number;
  false_northing_m: number;
};

/** Omits a grid whose datum is neither built in nor in `customDatums`: on any other datum it would be wrong. */
export async function readLocalGrids(executor: SqlExecutor, customDatums: readonly Datum[]): Promise<LocalGrid[]> {
  const rows = await executor.getRows<LocalGridRow>('SELECT * FROM local_grids ORDER BY rowid');
  return rows.flatMap((row) => {
    const datum = findDatum(row.datum_id, customDatums);
    if (!datum) return [];
    return {
      id: row.id,
      name: row.name,
      datum,
      centralMeridianDeg: row.central_meridian_deg,
      originLatitudeDeg: row.origin_latitude_deg,
      scale: row.scale,
      falseEastingM: row.false_easting_m,
      falseNorthingM: row.false_northing_m,
    };
  });
}

export function writeLocalGrid(transaction: SqlExecutor, id: string, draft: LocalGridDraft): Promise<void> {
  return upsertRows<LocalGridRow>(transaction, 'local_grids', [
    {
      id,
      name: draft.name,
      datum_id: draft.datumId,
      central_meridian_deg: draft.centralMeridianDeg,
      origin_latitude_deg: draft.originLatitudeDeg,
      scale: draft.scale,
      false_easting_m: draft.falseEastingM,
      false_northing_m: draft.falseNorthingM,
    },
  ]);
}

export async function deleteLocalGrid(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM local_grids WHERE id = ?', [id]);
}
