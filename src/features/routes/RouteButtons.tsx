import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { createRoutePlan } from '../../lib/guidance/plans';
import type { Route, RouteMeasurement } from '../../lib/routes';
import { listGuidancePoints } from '../../lib/routes/guidancePoints';
import { Button, ButtonRow } from '../../ui';
import { useStartGuidance } from '../guidance/useStartGuidance';
import { useRouteCard } from './useRouteCard';

/** `measurement` is null while the terrain is being read. */
type RouteButtonsProps = { route: Route; measurement: RouteMeasurement | null };

/** On a narrower screen, full-size buttons would wrap and cover the leg table. */
const MIN_WIDTH_FOR_FULL_BUTTONS = 360;

export function RouteButtons({ route, measurement }: RouteButtonsProps): ReactElement {
  const { t } = useTranslation('routes');
  const { isCreating, shareRouteCard } = useRouteCard();
  const startGuidance = useStartGuidance();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_BUTTONS;
  return (
    <ButtonRow>
      <Button
        isCompact={isNarrow}
        variant="tonal"
        icon="file-pdf-box"
        label={t('card.title')}
        isDisabled={!measurement}
        isLoading={isCreating}
        onPress={() => measurement && shareRouteCard(route, measurement)}
      />
      <Button
        isCompact={isNarrow}
        icon="navigation"
        label={t('startRoute')}
        isDisabled={!measurement}
        onPress={() =>
          measurement && startGuidance(createRoutePlan({ ...route, points: listGuidancePoints(measurement.legs) }))
        }
      />
    </ButtonRow>
  );
}
