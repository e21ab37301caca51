import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoredPrecision } from '../../lib/conversion';
import type { Place } from '../../lib/places/place';
import { Button, Sheet } from '../../ui';
import { CoordinateInput, useCoordinateInput } from '../coordinateInput';

type PlaceCoordinateSheetProps = { title: string; onPick: (place: Place) => void; onClose: () => void };

export function PlaceCoordinateSheet({ title, onPick, onClose }: PlaceCoordinateSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const input = useCoordinateInput();
  const { reading } = input;

  function pickCoordinate(): void {
    if (!reading) return;
    onClose();
    onPick({ name: '', position: reading.position, precisionDigits: getStoredPrecision(reading) });
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} isDisabled={!reading} onPress={pickCoordinate} />}
    >
      <CoordinateInput autoFocus input={input} />
    </Sheet>
  );
}
