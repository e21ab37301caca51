import type { DatumName } from '../coordinates/parse/types';
import { BUILT_IN_DATUMS, listApplicableDatums } from '../geodesy';
import type { Datum, Position } from '../geodesy/types';

/**
 * Returns the datum to propose for a page that names `datumName`: the transformation that applies
 * at `position`, or else the general one. Returns undefined if `currentDatum` already has that name.
 */
export function proposeDatum(
  datumName: DatumName | undefined,
  currentDatum: Datum,
  position: Position | undefined,
): Datum | undefined {
  if (!datumName || datumName === currentDatum.name) return undefined;
  const applicableDatums = position ? listApplicableDatums(position) : [];
  const defaultDatums = BUILT_IN_DATUMS.filter((datum) => datum.isDefault);
  return [...applicableDatums, ...defaultDatums].find((datum) => datum.name === datumName);
}
