import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapController } from '../features/map/mapController';
import { useStartCamera } from '../features/map/useStartCamera';
import { PICKER_ZOOM, PickerMap } from '../features/regions/PickerMap';
import { PickerPanel } from '../features/regions/PickerPanel';
import { useRegionSelection } from '../features/regions/useRegionSelection';
import { useRegionText } from '../features/regions/useRegionText';
import { MAX_AREA_NAME_LENGTH, useSaveSelection } from '../features/regions/useSaveSelection';
import { formatPosition } from '../lib/coordinates';
import { getBoundsCenter } from '../lib/regions/selectionFrame';
import { useRouteParams } from '../navigation/useRouteParams';
import { useStores } from '../store/StoresContext';
import { Button, NamePromptSheet, Screen, TextScaleLimit } from '../ui';

/** Larger text would leave no room for the rectangle. */
const MAX_TEXT_SCALE = 1.3;

export function RegionPickerScreen(): ReactElement {
  const { t } = useTranslation('regions');
  const { camera } = useRouteParams<'RegionPicker'>();
  const { location } = useStores();
  const waypointCamera = useStartCamera();
  const center = camera?.center ?? location.getState().fix?.position ?? waypointCamera?.center;
  const controller = useMapController(center && { center, zoom: Math.min(camera?.zoom ?? PICKER_ZOOM, PICKER_ZOOM) });
  const selection = useRegionSelection(controller);
  const { formatExtent } = useRegionText();
  const saveSelection = useSaveSelection();
  // Held while the name is typed, because the keyboard resizes the map and with it the selection.
  const [chosenSelection, setChosenSelection] = useState<typeof selection | null>(null);

  const { area, plan } = chosenSelection ?? selection;
  const partCount = plan.parts.length;
  const submitLabel = partCount > 1 ? t('picker.saveParts', { count: partCount }) : t('picker.submit');
  const square = formatPosition(getBoundsCenter(area.bounds), { format: 'mgrs', precisionDigits: 2 });

  return (
    <Screen
      title={t('picker.title')}
      isScrollable={false}
      isPadded={false}
      footer={
        <Button
          icon={partCount > 1 ? 'view-grid-outline' : 'download'}
          label={submitLabel}
          isDisabled={selection.obstacle !== null}
          onPress={() => setChosenSelection(selection)}
        />
      }
    >
      <TextScaleLimit max={MAX_TEXT_SCALE}>
        <PickerMap controller={controller} selection={selection} />
        <PickerPanel controller={controller} selection={selection} />
      </TextScaleLimit>
      <NamePromptSheet
        isVisible={chosenSelection !== null}
        title={formatExtent(area.bounds)}
        initialName={t('defaultName', { square })}
        maxLength={MAX_AREA_NAME_LENGTH}
        submitLabel={submitLabel}
        onClose={() => setChosenSelection(null)}
        onSubmit={(name) => saveSelection(name, plan.parts)}
      />
    </Screen>
  );
}
