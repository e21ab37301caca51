import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Route, RouteMeasurement } from '../../lib/routes';
import { iconSizes, spacing } from '../../theme';
import { Icon, ListRow, Row, Text } from '../../ui';
import { useFormatters } from '../units/useFormatters';
import { PathThumbnail } from './PathThumbnail';
import { useFlatMeasurement, useResolvedStops } from './useRoute';

export function RouteListItem({ route }: { route: Route }): ReactElement {
  const navigation = useNavigation();
  const measurement = useFlatMeasurement(useResolvedStops(route));
  const lines = useMemo(() => measurement.legs.map((leg) => leg.path), [measurement]);
  return (
    <ListRow
      hasChevron
      title={route.name}
      leading={<PathThumbnail lines={lines} />}
      subtitle={<RouteCaption measurement={measurement} />}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    />
  );
}

function RouteCaption({ measurement: { legs, distanceM } }: { measurement: RouteMeasurement }): ReactElement {
  const { t } = useTranslation('routes');
  const { formatDistance } = useFormatters();
  if (legs.length === 0) {
    return (
      <Row gap={spacing.xs}>
        <Icon name="alert-outline" size={iconSizes.small} color="warning" />
        <Text variant="captionStrong" color="warning">
          {t('tooShortTitle')}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <Text variant="captionStrong">
        {joinCaption(formatDistance(distanceM).text, t('legCount', { count: legs.length }))}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {t('ends', { start: legs[0].from.name, end: legs[legs.length - 1].to.name })}
      </Text>
    </>
  );
}
