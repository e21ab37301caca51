import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoredPrecision } from '../../lib/conversion';
import { WGS84_DATUM } from '../../lib/geodesy';
import type { WaypointDraft } from '../../lib/waypoints';
import { Button, ButtonRow, Card, Sheet } from '../../ui';
import { CoordinateInput, useCoordinateInput } from '../coordinateInput';
import { WaypointGrid } from '../waypoints/WaypointGrid';
import { WaypointRange } from '../waypoints/WaypointRange';

export type ReceivedPosition = Required<Pick<WaypointDraft, 'position' | 'precisionDigits'>>;

type ReceivedCoordinateSheetProps = {
  text: string;
  onShowOnMap: (received: ReceivedPosition) => void;
  onSave: (received: ReceivedPosition) => void;
  onClose: () => void;
};

/** Shows a scanned link or coordinate in the coordinate field, which asks about ambiguity and datum. */
export function ReceivedCoordinateSheet(props: ReceivedCoordinateSheetProps): ReactElement {
  const { text, onShowOnMap, onSave, onClose } = props;
  const { t } = useTranslation(['qr', 'waypoints', 'common']);
  const input = useCoordinateInput({ initialDatumId: WGS84_DATUM.id });
  // As `initialText`, an ambiguous coordinate would count as already confirmed.
  const enterText = useEffectEvent(input.setText);
  useEffect(() => enterText(text), [text]);
  const { reading } = input;
  const received = reading && { position: reading.position, precisionDigits: getStoredPrecision(reading) };

  const footer = (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('waypoints:showOnMap')}
        isDisabled={!received}
        onPress={() => received && onShowOnMap(received)}
      />
      <Button label={t('common:save')} isDisabled={!received} onPress={() => received && onSave(received)} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title={t('coordinateTitle')} footer={footer} onClose={onClose}>
      <CoordinateInput input={input} />
      {received && (
        <Card tone="primary">
          <WaypointGrid waypoint={received} size="medium" />
          <WaypointRange isInline position={received.position} />
        </Card>
      )}
    </Sheet>
  );
}
