import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlmanacCards } from '../features/astronomy/AlmanacCards';
import { DateBar } from '../features/astronomy/DateBar';
import { useAlmanac } from '../features/astronomy/useAlmanac';
import { ZoneChip } from '../features/astronomy/ZoneChip';
import { LocationNotice } from '../features/location/LocationNotice';
import { useReferencePosition } from '../features/location/useLocation';
import { PlaceGrid } from '../features/places/PlaceGrid';
import { PlaceSourceButtons } from '../features/places/PlaceSourceButtons';
import { usePlacePicker } from '../features/places/usePlacePicker';
import type { Place } from '../lib/places/place';
import { Chip, EmptyState, Row, Screen } from '../ui';

export function SunAndMoonScreen(): ReactElement {
  const { t } = useTranslation(['astronomy', 'tools', 'common']);
  // Null follows the user's position.
  const [place, setPlace] = useState<Place | null>(null);
  const ownPosition = useReferencePosition({ isWatching: place === null });
  const position = place?.position ?? ownPosition;
  const { almanac, isToday, setDay, setZoneSource } = useAlmanac(position);

  function changePlace(newPlace: Place | null): void {
    setPlace(newPlace);
    setZoneSource(null);
  }
  const { sourceActions, openPicker, pickerSheets } = usePlacePicker({
    title: t('place'),
    onPick: changePlace,
    onPickHere: place || ownPosition ? () => changePlace(null) : undefined,
  });
  const placeName = place ? place.name || t('tools:place.unnamed') : t('tools:place.here');

  return (
    <Screen
      title={t('title')}
      actions={isToday ? [] : [{ icon: 'calendar-today', label: t('date.today'), onPress: () => setDay(null) }]}
    >
      {almanac && position ? (
        <>
          <Row isWrapping>
            <Chip
              isDropdown
              icon={place ? 'map-marker-outline' : 'crosshairs-gps'}
              label={placeName}
              accessibilityLabel={t('common:labelledValue', { label: t('place'), value: placeName })}
              onPress={openPicker}
            />
            <ZoneChip almanac={almanac} position={position} onChange={setZoneSource} />
          </Row>
          {place && <PlaceGrid place={place} />}
          <DateBar day={almanac.day} onChange={setDay} />
          <AlmanacCards almanac={almanac} />
        </>
      ) : (
        <>
          <LocationNotice />
          <EmptyState icon="theme-light-dark" title={t('noPlace.title')} message={t('noPlace.message')}>
            <PlaceSourceButtons actions={sourceActions} />
          </EmptyState>
        </>
      )}
      {pickerSheets}
    </Screen>
  );
}
