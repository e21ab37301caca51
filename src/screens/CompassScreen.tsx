import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BearingLockControls } from '../features/compass/BearingLockControls';
import { CompassControls } from '../features/compass/CompassControls';
import { CompassDial } from '../features/compass/CompassDial';
import { CompassNotices } from '../features/compass/CompassNotices';
import { NorthAngles } from '../features/compass/NorthAngles';
import { useBearingLock } from '../features/compass/useBearingLock';
import { useCompassFrame } from '../features/compass/useCompassFrame';
import { LocationNotice } from '../features/location/LocationNotice';
import { useOrientationStatus } from '../features/orientation/useHeading';
import { EmptyState, Screen } from '../ui';

export function CompassScreen(): ReactElement {
  const { t } = useTranslation('compass');
  const frame = useCompassFrame();
  const lock = useBearingLock(frame);
  const hasSensor = useOrientationStatus() !== 'unavailable';

  return (
    <Screen title={t('title')}>
      <CompassControls frame={frame} />
      <CompassNotices />
      {hasSensor ? (
        <>
          <CompassDial frame={frame} lockedTrueBearingDeg={lock.trueBearingDeg} />
          <BearingLockControls frame={frame} lock={lock} />
        </>
      ) : (
        <EmptyState icon="compass-off-outline" title={t('noSensor.title')} message={t('noSensor.message')} />
      )}
      {frame.hasPosition && <NorthAngles offsets={frame} />}
      {!frame.hasPosition && !hasSensor && <LocationNotice />}
    </Screen>
  );
}
