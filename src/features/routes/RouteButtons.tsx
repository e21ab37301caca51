import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Route, RouteMeasurement } from '../../lib/routes';
import { Button, ButtonRow } from '../../ui';
import { useRouteCard } from './useRouteCard';

/** `measurement` is null while the terrain is being read. */
type RouteButtonsProps = { route: Route; measurement: RouteMeasurement | null };

export function RouteButtons({ route, measurement }: RouteButtonsProps): ReactElement {
  const { t } = useTranslation('routes');
  const { isCreating, shareRouteCard } = useRouteCard();
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        icon="file-pdf-box"
        label={t('card.title')}
        isDisabled={!measurement}
        isLoading={isCreating}
        onPress={() => measurement && shareRouteCard(route, measurement)}
      />
    </ButtonRow>
  );
}
