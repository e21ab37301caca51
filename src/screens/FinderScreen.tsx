import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '../features/camera/CameraGate';
import { useCameraAccess } from '../features/camera/useCameraAccess';
import { FinderView } from '../features/finder/FinderView';
import { useFinderPoints } from '../features/finder/useSightings';
import { LocationStateView } from '../features/location/LocationStateView';
import { useLocationStatus } from '../features/location/useLocation';
import { useOrientationStatus } from '../features/orientation/useHeading';
import { hasPosition } from '../lib/location/locationStatus';
import { EmptyState, Screen } from '../ui';

export function FinderScreen(): ReactElement {
  const { t } = useTranslation('finder');
  const navigation = useNavigation();
  const access = useCameraAccess();
  const points = useFinderPoints();
  const hasSensor = useOrientationStatus() !== 'unavailable';
  const isLocated = hasPosition(useLocationStatus());

  /** What the finder lacks, other than the camera. */
  function renderMissingRequirement(): ReactElement | null {
    if (!hasSensor) {
      return (
        <EmptyState
          kind="error"
          icon="compass-off-outline"
          title={t('noSensor.title')}
          message={t('noSensor.message')}
        />
      );
    }
    if (points.points.length === 0 && points.target === null) {
      const action = { label: t('empty.action'), onPress: () => navigation.navigate('Waypoints') };
      return <EmptyState icon="binoculars" title={t('empty.title')} message={t('empty.message')} action={action} />;
    }
    return isLocated ? null : <LocationStateView reason={t('locationReason')} />;
  }
  const missingRequirement = renderMissingRequirement();

  return (
    <Screen title={t('title')} isScrollable={missingRequirement !== null} isPadded={false}>
      {missingRequirement ?? (
        <CameraGate access={access} reason={t('cameraReason')}>
          <FinderView access={access} points={points} />
        </CameraGate>
      )}
    </Screen>
  );
}
