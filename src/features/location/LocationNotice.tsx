import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';
import { LOCATION_ICONS } from './locationAppearance';
import { useLocationStatus } from './useLocation';
import { useLocationAction } from './useLocationAction';

/** A banner for every location status but a fresh fix. */
export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation('position');
  const status = useLocationStatus();
  const action = useLocationAction();
  if (status === 'fresh') return null;

  return (
    <Banner
      tone={status === 'notAsked' || status === 'searching' ? 'primary' : 'warning'}
      icon={LOCATION_ICONS[status]}
      title={t(`location.title.${status}`)}
      message={t(`location.message.${status}`)}
      action={action ? { label: action.label, onPress: action.run } : undefined}
    />
  );
}
