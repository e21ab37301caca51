import type { ReactElement } from 'react';

import { getFormatDatum, hasFixedDatum } from '../../lib/coordinates';
import type { Position } from '../../lib/geodesy';
import { ChipRow, OptionChip } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { DatumChip } from './DatumChip';
import { useFormatList } from './optionLists';
import { PrecisionChip } from './PrecisionChip';
import { useFormatOptions } from './useFormatOptions';

/** The format, precision and datum settings as chips. A format that defines its own datum has no datum chip. */
export function FormatChips({ position }: { position: Position | null }): ReactElement {
  const options = useFormatOptions();
  const updateSettings = useUpdateSettings();
  return (
    <ChipRow>
      <OptionChip
        {...useFormatList(options, position)}
        onChange={({ format, localGrid }) => updateSettings({ format, localGridId: localGrid?.id ?? null })}
      />
      <PrecisionChip
        value={options.precisionDigits}
        onChange={(precisionDigits) => updateSettings({ precisionDigits })}
      />
      {!hasFixedDatum(options.format) && (
        <DatumChip
          value={getFormatDatum(options)}
          position={position}
          onChange={(datum) => updateSettings({ datumId: datum.id })}
        />
      )}
    </ChipRow>
  );
}
