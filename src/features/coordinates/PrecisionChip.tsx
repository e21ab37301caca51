import type { ReactElement } from 'react';

import type { PrecisionDigits } from '../../lib/coordinates';
import { OptionChip } from '../../ui';
import { usePrecisionList } from './optionLists';

type PrecisionChipProps = { value: PrecisionDigits; onChange: (precisionDigits: PrecisionDigits) => void };

export function PrecisionChip({ value, onChange }: PrecisionChipProps): ReactElement {
  return <OptionChip {...usePrecisionList()} value={value} onChange={onChange} />;
}
