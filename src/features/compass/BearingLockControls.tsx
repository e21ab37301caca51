import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLockedBearing, type LockedBearing } from '../../lib/compass/bearingLock';
import { useAppStore, useStores } from '../../store/StoresContext';
import { ButtonPair } from '../position/ButtonPair';
import { BearingEntrySheet } from './BearingEntrySheet';
import { LockedBearingCard } from './LockedBearingCard';
import type { BearingLock } from './useBearingLock';
import { type CompassFrame, toDisplayHeading } from './useCompassFrame';

export function BearingLockControls({ frame, lock }: { frame: CompassFrame; lock: BearingLock }): ReactElement {
  const { t } = useTranslation('compass');
  const { orientation } = useStores();
  const hasHeading = useAppStore('orientation', (state) => state.magneticHeadingDeg !== null);
  const [isEntering, setIsEntering] = useState(false);

  function lockHeading(): void {
    const { magneticHeadingDeg } = orientation.getState();
    if (magneticHeadingDeg === null) return;
    void lock.setLockedBearing(createLockedBearing(toDisplayHeading(magneticHeadingDeg, frame)));
  }

  async function lockEnteredBearing(lockedBearing: LockedBearing): Promise<void> {
    if (await lock.setLockedBearing(lockedBearing)) setIsEntering(false);
  }

  if (lock.lockedBearing) {
    return (
      <LockedBearingCard
        frame={frame}
        lockedBearing={lock.lockedBearing}
        isUsable={lock.trueBearingDeg !== null}
        onUnlock={() => void lock.setLockedBearing(null)}
      />
    );
  }
  return (
    <>
      <ButtonPair
        secondary={{ icon: 'dialpad', label: t('lock.enter'), onPress: () => setIsEntering(true) }}
        primary={{ icon: 'lock-outline', label: t('lock.lock'), isDisabled: !hasHeading, onPress: lockHeading }}
      />
      {isEntering && (
        <BearingEntrySheet frame={frame} onLock={lockEnteredBearing} onClose={() => setIsEntering(false)} />
      )}
    </>
  );
}
