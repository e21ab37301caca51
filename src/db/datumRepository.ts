import type { Datum, DatumConvention } from '../lib/geodesy';
import { buildCustomDatum, type DatumDraft } from '../lib/referenceSystems';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type DatumRow = {
  id: string;
  name: string;
  semi_major_axis_m: number;
  inverse_flattening: number;
  convention: DatumConvention;
  parameters_json: string;
  accuracy_m: number | null;
};

export async function readCustomDatums(executor: SqlExecutor): Promise<Datum[]> {
  const rows = await executor.getRows<DatumRow>('SELECT * FROM custom_datums ORDER BY rowid');
  return rows.map((row) => {
    const draft = {
      name: row.name,
      ellipsoid: { semiMajorAxisM: row.semi_major_axis_m, inverseFlattening: row.inverse_flattening },
      convention: row.convention,
      parameters: JSON.parse(row.parameters_json),
      accuracyM: row.accuracy_m,
    };
    return buildCustomDatum(draft, row.id);
  });
}

export function writeCustomDatum(transaction: SqlExecutor, id: string, draft: DatumDraft): Promise<void> {
  return upsertRows<DatumRow>(transaction, 'custom_datums', [
    {
      id,
      name: draft.name,
      semi_major_axis_m: draft.ellipsoid.semiMajorAxisM,
      inverse_flattening: draft.ellipsoid.inverseFlattening,
      convention: draft.convention,
      parameters_json: JSON.stringify(draft.parameters),
      accuracy_m: draft.accuracyM,
    },
  ]);
}

/** Also deletes the local grids that are defined on the datum. */
export async function deleteCustomDatum(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.run('DELETE FROM local_grids WHERE datum_id = ?', [id]);
  await transaction.run('DELETE FROM custom_datums WHERE id = ?', [id]);
}
