import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BearingLockControls } from '../features/compass/BearingLockControls';
import { CompassControls } from '../features/compass/CompassControls';
import { CompassNotices } from '../features/compass/CompassNotices';
import { NorthAngles } from '../features/compass/NorthAngles';
import { useBearingLock } from '../features/compass/useBearingLock';
import { useCompassFrame } from '../features/compass/useCompassFrame';
import { GuidanceCard } from '../features/guidance/GuidanceCard';
import { GuidedCompassDial } from '../features/guidance/GuidedCompassDial';
import { useIsCompact } from '../features/guidance/useIsCompact';
import { LocationNotice } from '../features/location/LocationNotice';
import { useOrientationStatus } from '../features/orientation/useHeading';
import { EmptyState, Screen } from '../ui';

export function CompassScreen(): ReactElement {
  const { t } = useTranslation(['compass', 'finder']);
  const navigation = useNavigation();
  const frame = useCompassFrame();
  const lock = useBearingLock(frame);
  const hasSensor = useOrientationStatus() !== 'unavailable';
  // Where both do not fit, the card comes first: it has its own arrow, and warns of an old position.
  const isGuidanceFirst = useIsCompact();
  const dial = hasSensor && <GuidedCompassDial frame={frame} lockedTrueBearingDeg={lock.trueBearingDeg} />;

  return (
    <Screen
      title={t('title')}
      actions={[{ icon: 'camera-outline', label: t('finder:title'), onPress: () => navigation.navigate('Finder') }]}
    >
      <CompassControls frame={frame} />
      <CompassNotices />
      {!isGuidanceFirst && dial}
      <GuidanceCard />
      {isGuidanceFirst && dial}
      {hasSensor ? (
        <BearingLockControls frame={frame} lock={lock} />
      ) : (
        <EmptyState icon="compass-off-outline" title={t('noSensor.title')} message={t('noSensor.message')} />
      )}
      {frame.hasPosition && <NorthAngles offsets={frame} />}
      {!frame.hasPosition && !hasSensor && <LocationNotice />}
    </Screen>
  );
}
