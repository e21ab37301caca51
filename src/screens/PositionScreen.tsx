import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatChips } from '../features/coordinates';
import { useMarkRequest } from '../features/links/useMarkRequest';
import { useLocationStatus, useReferencePosition } from '../features/location/useLocation';
import { ButtonPair } from '../features/position/ButtonPair';
import { DateTimeCard } from '../features/position/DateTimeCard';
import { OwnPosition } from '../features/position/OwnPosition';
import { useSaveOwnPosition } from '../features/position/useSaveOwnPosition';
import { useSharePosition } from '../features/position/useSharePosition';
import { hasPosition } from '../lib/location/locationStatus';
import { useStores } from '../store/StoresContext';
import { Screen } from '../ui';

export function PositionScreen(): ReactElement {
  const { t } = useTranslation('position');
  const navigation = useNavigation();
  const { location } = useStores();
  const status = useLocationStatus();
  const referencePosition = useReferencePosition();
  const { shareFix } = useSharePosition();
  const { saveOwnPosition, newWaypointSheet } = useSaveOwnPosition();
  useMarkRequest(saveOwnPosition);

  function shareCurrentFix(): void {
    const { fix } = location.getState();
    if (fix) shareFix(fix);
  }

  const buttons = (
    <ButtonPair
      secondary={{
        icon: 'crosshairs',
        label: t('averaging.open'),
        isDisabled: status === 'approximate',
        onPress: () => navigation.navigate('Averaging'),
      }}
      primary={{ icon: 'map-marker-plus-outline', label: t('saveWaypoint'), onPress: saveOwnPosition }}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={
        hasPosition(status) ? [{ icon: 'share-variant-outline', label: t('share'), onPress: shareCurrentFix }] : []
      }
      footer={hasPosition(status) && buttons}
    >
      <FormatChips position={referencePosition} />
      <OwnPosition />
      <DateTimeCard />
      {newWaypointSheet}
    </Screen>
  );
}
