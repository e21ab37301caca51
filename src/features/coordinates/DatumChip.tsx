import type { ReactElement } from 'react';

import { isOutsideDatumArea, type Datum, type Position } from '../../lib/geodesy';
import { OptionChip } from '../../ui';
import { useDatumList } from './optionLists';

type DatumChipProps = {
  value: Datum;
  onChange: (datum: Datum) => void;
  /** Orders the regions, and flags `value` when it is outside its area. */
  position: Position | null;
};

export function DatumChip({ value, onChange, position }: DatumChipProps): ReactElement {
  const isOutsideArea = position !== null && isOutsideDatumArea(position, value);
  return (
    <OptionChip
      {...useDatumList(position)}
      icon={isOutsideArea ? 'alert-outline' : undefined}
      value={value}
      onChange={onChange}
    />
  );
}
