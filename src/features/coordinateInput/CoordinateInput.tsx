import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { useScanner } from '../scan/useScanner';
import { CoordinateField, type CoordinateFieldProps } from './CoordinateField';
import { InputChips } from './InputChips';
import { InputNotices } from './InputNotices';
import { ReadingChoices } from './ReadingChoices';

type CoordinateInputProps = CoordinateFieldProps & {
  /** Adds a Scan button that fills the field from the scanner. `onScan` replaces that action. */
  hasScanButton?: boolean;
  /** False where the caller fixes the datum. */
  hasDatumChip?: boolean;
  extraChips?: ReactNode;
};

/** The coordinate field of every screen. Its state comes from useCoordinateInput. */
export function CoordinateInput({
  hasScanButton = false,
  hasDatumChip = true,
  extraChips,
  ...fieldProps
}: CoordinateInputProps): ReactElement {
  const { input } = fieldProps;
  const { scanCoordinate } = useScanner();

  async function fillFromScanner(): Promise<void> {
    const scanned = await scanCoordinate({ datumId: input.datum.id });
    if (scanned) input.setCoordinate({ text: scanned.text, datumId: scanned.datumId });
  }

  return (
    <View style={{ gap: spacing.md }}>
      <CoordinateField onScan={hasScanButton ? fillFromScanner : undefined} {...fieldProps} />
      <InputChips input={input} hasDatumChip={hasDatumChip}>
        {extraChips}
      </InputChips>
      {input.readings.length > 1 && !input.conflictingDatumName && <ReadingChoices input={input} />}
      <InputNotices input={input} />
    </View>
  );
}
