import type { ReactElement } from 'react';

import { buildFormatRows } from '../../lib/conversion';
import { getFormatDatum, type FormatOptions } from '../../lib/coordinates';
import { WGS84_DATUM, type Position } from '../../lib/geodesy';
import { RowGroup } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { ConversionRowView, type ResultActions } from './ConversionRowView';

export type ResultsProps = ResultActions & { position: Position; mainOptions: FormatOptions };

export function FormatResults({ position, mainOptions, ...actions }: ResultsProps): ReactElement {
  const names = useCoordinateNames();
  // The main result names WGS 84 once. Beside any other datum, every row names its own.
  const isMainOnWgs84 = getFormatDatum(mainOptions) === WGS84_DATUM;
  return (
    <RowGroup>
      {buildFormatRows(position, mainOptions).map((row) => {
        const needsDatum = !isMainOnWgs84 || getFormatDatum(row.options) !== WGS84_DATUM;
        return (
          <ConversionRowView
            key={row.id}
            row={row}
            label={names.getFormatName(row.options)}
            caption={needsDatum ? names.describeDatum(row.options) : undefined}
            {...actions}
          />
        );
      })}
    </RowGroup>
  );
}
