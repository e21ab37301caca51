import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPosition } from '../../lib/location/locationStatus';
import { EmptyState } from '../../ui';
import { LOCATION_ICONS } from './locationAppearance';
import { useLocationStatus } from './useLocation';
import { useLocationAction } from './useLocationAction';

/** Replaces content that needs a position. `reason` says why, before permission is requested. */
export function LocationStateView({ reason }: { reason?: string }): ReactElement | null {
  const { t } = useTranslation('position');
  const status = useLocationStatus();
  const action = useLocationAction();
  if (hasPosition(status)) return null;

  return (
    <EmptyState
      kind={status === 'denied' || status === 'servicesOff' ? 'denied' : 'empty'}
      icon={LOCATION_ICONS[status]}
      title={t(`location.title.${status}`)}
      message={status === 'notAsked' && reason ? reason : t(`location.message.${status}`)}
      action={action ? { label: action.label, onPress: action.run } : undefined}
    />
  );
}
