import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { useLocationAction } from '../location/useLocationAction';
import { useMagneticField, useOrientationStatus } from '../orientation/useHeading';

/** Everything that makes the heading less than it seems. */
export function CompassNotices(): ReactElement {
  const { t } = useTranslation('compass');
  const status = useOrientationStatus();
  const field = useMagneticField();
  const locationAction = useLocationAction();

  return (
    <>
      {status === 'calibrate' && (
        <Banner tone="warning" icon="infinity" title={t('calibrate.title')} message={t('calibrate.message')} />
      )}
      {field === null && status !== 'unavailable' && (
        <Banner
          icon="magnet"
          title={t('noPosition.title')}
          message={t('noPosition.message')}
          action={locationAction ? { label: locationAction.label, onPress: locationAction.run } : undefined}
        />
      )}
      {field && field.compassZone !== 'normal' && (
        <Banner
          tone={field.compassZone === 'blackout' ? 'error' : 'warning'}
          message={t(`zone.${field.compassZone}`)}
        />
      )}
      {field?.isModelExpired && <Banner tone="warning" icon="calendar-alert" message={t('modelExpired')} />}
    </>
  );
}
