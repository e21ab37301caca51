import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../ui';
import { CoordinateInput, useCoordinateInput } from '../coordinateInput';
import type { MapPin } from './useMapFocus';

type GoToSheetProps = { onClose: () => void; onSubmit: (pin: MapPin) => void };

/** Render it only while it is open, so that it starts empty. */
export function GoToSheet({ onClose, onSubmit }: GoToSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const input = useCoordinateInput();
  const { reading } = input;

  function submitReading(): void {
    if (!reading) return;
    onSubmit({ position: reading.position, precisionDigits: reading.precisionDigits });
    onClose();
  }

  const footer = (
    <Button icon="map-marker-outline" label={t('goTo.submit')} isDisabled={!reading} onPress={submitReading} />
  );
  return (
    <Sheet isVisible onClose={onClose} title={t('goTo.title')} footer={footer}>
      <CoordinateInput input={input} hasScanButton autoFocus />
    </Sheet>
  );
}
