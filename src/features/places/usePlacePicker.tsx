import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../lib/places/place';
import { type Action, ActionSheet } from '../../ui';
import { WaypointPickerSheet } from '../waypoints/WaypointPickerSheet';
import { PlaceCoordinateSheet } from './PlaceCoordinateSheet';

type PlacePickerOptions = {
  title: string;
  onPick: (place: Place) => void;
  /** Adds "My position" to the sources. */
  onPickHere?: () => void;
};

export type PlacePicker = {
  /** One action for each source of a place, for a screen that lists them itself. */
  sourceActions: Action[];
  openPicker: () => void;
  pickerSheets: ReactElement;
};

export function usePlacePicker({ title, onPick, onPickHere }: PlacePickerOptions): PlacePicker {
  const { t } = useTranslation('tools');
  const [openSheet, setOpenSheet] = useState<'sources' | 'waypoint' | 'coordinate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const sourceActions: Action[] = [
    { label: t('place.waypoint'), icon: 'map-marker-outline', onPress: () => setOpenSheet('waypoint') },
    { label: t('place.coordinate'), icon: 'keyboard-outline', onPress: () => setOpenSheet('coordinate') },
  ];
  if (onPickHere) sourceActions.unshift({ label: t('place.here'), icon: 'crosshairs-gps', onPress: onPickHere });

  const pickerSheets = (
    <>
      <ActionSheet isVisible={openSheet === 'sources'} title={title} actions={sourceActions} onClose={closeSheet} />
      <WaypointPickerSheet
        isVisible={openSheet === 'waypoint'}
        title={title}
        onPick={([{ name, position, precisionDigits }]) => onPick({ name, position, precisionDigits })}
        onClose={closeSheet}
      />
      {openSheet === 'coordinate' && <PlaceCoordinateSheet title={title} onPick={onPick} onClose={closeSheet} />}
    </>
  );
  return { sourceActions, openPicker: () => setOpenSheet('sources'), pickerSheets };
}
