import type { ReactElement, ReactNode } from 'react';

import type { CoordinateReading } from '../../lib/coordinates';
import type { Datum } from '../../lib/geodesy';
import { Button, Sheet } from '../../ui';
import { CoordinateInput, useCoordinateInput } from '../coordinateInput';
import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';

type CoordinateSheetProps = {
  title: string;
  submitLabel: string;
  initialText?: string;
  datum: Datum;
  /** False when the coordinate belongs to a page, which has one datum. */
  hasDatumChip?: boolean;
  /** Stays directly above the input. */
  photo?: ReactNode;
  onSubmit: (reading: CoordinateReading, datum: Datum) => void;
  onClose: () => void;
};

/** Types or corrects one coordinate. Open while mounted. */
export function CoordinateSheet({
  title,
  submitLabel,
  initialText,
  datum,
  hasDatumChip = false,
  photo,
  onSubmit,
  onClose,
}: CoordinateSheetProps): ReactElement {
  const input = useCoordinateInput({ initialText, initialDatumId: datum.id });
  const confirmDiscard = useConfirmDiscard();

  function submitReading(): void {
    if (!input.reading) return;
    onClose();
    onSubmit(input.reading, input.datum);
  }

  async function requestClose(): Promise<void> {
    if (!input.isEdited || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={requestClose}
      footer={<Button icon="check" label={submitLabel} isDisabled={!input.reading} onPress={submitReading} />}
    >
      {photo}
      <CoordinateInput input={input} hasDatumChip={hasDatumChip} />
    </Sheet>
  );
}
