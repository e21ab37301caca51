import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_USABLE_ACCURACY_M } from '../../lib/location/fix';
import { useAppStore } from '../../store/StoresContext';
import { Banner } from '../../ui';
import { BackgroundNotice } from '../guidance/BackgroundNotice';
import { LocationNotice } from '../location/LocationNotice';

/** Everything that keeps a running recording from storing points. */
export function RecordingNotices(): ReactElement {
  const { t } = useTranslation('tracks');
  const hasUnsavedFixes = useAppStore('tracks', (state) => state.hasUnsavedFixes);
  const isInaccurate = useAppStore(
    'location',
    ({ access, fix }) => access === 'precise' && fix !== null && fix.accuracyM > MAX_USABLE_ACCURACY_M,
  );
  return (
    <>
      {hasUnsavedFixes && <Banner tone="error" message={t('unsaved')} />}
      <LocationNotice />
      {isInaccurate && <Banner tone="warning" icon="crosshairs-question" message={t('poorAccuracy')} />}
      <BackgroundNotice />
    </>
  );
}
